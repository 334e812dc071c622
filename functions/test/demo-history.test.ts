import { totalOf } from '@cooking/core/analytics';
import { expect, it } from 'vitest';
import { demoHistory } from '../../scripts/seed/history';
import { seededCookId, seededPostId } from '../../scripts/seed/ids';
import { handleGetAnalytics } from '../src/analytics/report';
import { loadWallet } from '../src/wallet/ledger';
import { callerOf, db, makePost, makeUser, uniqueHandle, uniqueId } from './kit';

it('gives demo cooks 90 days that agree with their posts, followers and wallets', async () => {
  const handles = [uniqueHandle(), uniqueHandle()];
  const cooks = handles.map((handle, at) => ({ handle, follows: [handles[1 - at]] }));
  const posts = [...handles, ...handles].map((authorHandle) => ({ authorHandle, key: uniqueId() }));
  const [cook] = await Promise.all(handles.map((handle) => makeUser({ id: seededCookId(handle) })));
  for (const { authorHandle, key } of posts) {
    const author = { id: seededCookId(authorHandle) };
    await makePost(author, { id: seededPostId(key), visibility: 'friends' });
  }
  const now = Date.now();
  const batch = db.batch();
  for (const write of demoHistory({ cooks, posts }, now)) write(batch);
  await batch.commit();

  const { days, topPosts } = await handleGetAnalytics({ span: 90 }, callerOf(cook, now));
  expect(days.filter(({ views }) => views > 0)).toHaveLength(90);
  expect(topPosts.map(({ views, viewCount }) => views - viewCount)).toEqual([0, 0]);
  expect(totalOf(days, 'views')).toBe(topPosts[0].views + topPosts[1].views);
  expect(totalOf(days, 'followers')).toBe(1);
  const { coins, diamonds } = await loadWallet(cook.id);
  expect(diamonds).toBe(totalOf(days, 'diamonds'));
  expect(Math.min(coins, diamonds)).toBeGreaterThan(1000);
});

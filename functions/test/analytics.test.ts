import { getAnalytics, totalOf } from '@cooking/core/analytics';
import { DAY_MS, dayOf } from '@cooking/core/day';
import { listNotifications } from '@cooking/core/notification';
import { periodAt } from '@cooking/core/programme';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, expect, it } from 'vitest';
import { handleGetAnalytics } from '../src/analytics/report';
import { addToDay } from '../src/analytics/roll-ups';
import { payLastPeriod } from '../src/programme/pay';
import { followOf, settleFollow } from '../src/relation/settle';
import { callAs, callerOf, countReads, db, makePost, makeUser } from './kit';
import { entriesOf, fund, giftTo, makeCreator, makeView } from './kit/money';

let cook, post;

beforeEach(async () => {
  cook = await makeCreator();
  post = await makePost(cook);
});

const report = (span = 7) => handleGetAnalytics({ span }, callerOf(cook));

async function addViews({ id }, viewsByDay) {
  const batch = db.batch();
  for (const [day, views] of viewsByDay) {
    addToDay(batch, id, day, { views, postViews: { [`post-of-${day}`]: views } });
  }
  await batch.commit();
}

it('rolls up views, watch time and earnings, without my own views or replays', async () => {
  const [fan, other] = await Promise.all([makeUser(), makeUser()]);
  const [second, removed] = await Promise.all([makePost(cook), makePost(cook)]);
  await makeView(cook, post.id);
  for (const id of ['first', 'first', 'replay']) await makeView(fan, post.id, { id });
  for (const { id } of [post, second, removed]) await makeView(other, id);
  await db.doc(`posts/${removed.id}`).update({ status: 'removed' });
  await fund(fan, { coins: 20 });
  await giftTo(fan, { type: 'post', id: post.id }, 'pizza');

  const { days, topPosts, programme } = await callAs(cook, getAnalytics, { span: 7 });
  expect(days).toHaveLength(7);
  expect(['views', 'watchSec', 'diamonds'].map((of) => totalOf(days, of))).toEqual([4, 25, 10]);
  expect(topPosts).toMatchObject([
    { id: post.id, views: 2 },
    { id: second.id, views: 1 },
  ]);
  expect(programme).toEqual({ followers: 1, views: 4, qualifies: false, diamonds: 0 });
});

it('counts a person once in the audience, and merges groups under 5', async () => {
  const people = await Promise.all(Array.from({ length: 6 }, () => makeUser()));
  const [regular, ...others] = people;
  const daysAgo = (days) => Date.now() - days * DAY_MS;
  for (const person of others) await makeView(person, post.id, { country: 'FR' }, daysAgo(10));
  for (const days of [12, 4, 3, 2, 1, 0]) {
    await makeView(regular, post.id, { country: 'JP' }, daysAgo(days));
  }
  expect(await report(28)).toMatchObject({
    countries: [
      { name: 'FR', people: 5 },
      { name: 'others', people: 1 },
    ],
    ages: [{ name: expect.stringMatching(/^\d/), people: 6 }],
  });
  const alone = [{ name: 'others', people: 1 }];
  expect(await report(7)).toMatchObject({ countries: alone, ages: alone });
});

it('counts a follow and its end once each, however often their events come', async () => {
  const fan = await makeUser();
  const follow = followOf(fan.id, cook.id);
  async function gained() {
    await settleFollow(fan.id, cook.id);
    await settleFollow(fan.id, cook.id);
    return totalOf((await report()).days, 'followers');
  }
  await follow.set({ v: 1, followerId: fan.id, followeeId: cook.id, createdAt: Timestamp.now() });
  expect(await gained()).toBe(1);
  await follow.delete();
  expect(await gained()).toBe(0);
});

it('reads at most 120 documents for 90 days', async () => {
  const today = dayOf(Date.now());
  await addViews(
    cook,
    Array.from({ length: 120 }, (_, ago) => [today + 1 - ago, 1000]),
  );
  const { result, reads } = await countReads(() => report(90));
  expect(totalOf(result.days, 'views')).toBe(90_000);
  expect(reads).toBeLessThanOrEqual(120);
});

it('pays the programme once for a period, and only to those who meet both goals', async () => {
  const now = Date.UTC(2020, 4, 1);
  const { name, lastDay } = periodAt(now, 1);
  const run = db.doc(`programmeRuns/${name}`);
  const creators = await Promise.all([1000, 999, 1000].map((count) => makeCreator({}, count)));
  for (const [at, views] of [12_000, 12_000, 9999].entries()) {
    await addViews(creators[at], [[lastDay, views]]);
  }
  // Without its mark, a run is like one that was stopped before the end.
  await run.delete();
  await Promise.all([payLastPeriod(now), payLastPeriod(now)]);
  await run.delete();
  await payLastPeriod(now + DAY_MS);
  expect((await countReads(() => payLastPeriod(now))).reads).toBe(1);
  const paid = { kind: 'program_payout', currency: 'diamond', amount: 600 };
  expect(await Promise.all(creators.map(entriesOf))).toMatchObject([[paid], [], []]);
  const { items } = await callAs(creators[0], listNotifications, { cursor: null });
  expect(items).toMatchObject([{ kind: 'programme-paid' }]);
});

import { DAY_MS } from '@cooking/core/day';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { loadBoostedCards } from '../src/boost/delivery';
import { endDueBoosts, rejectBoost } from '../src/boost/ending';
import { sampleActiveBoosts } from '../src/boost/store';
import { handleGetFeed } from '../src/feed/get-feed';
import { eraseMoneyOf } from '../src/wallet/close';
import { localStore } from '../../dev/functions/money';
import { resendPending } from '../src/wallet/pending';
import { callerOf, db, makeBlock, makePost, makeUser, stored } from './kit';
import { entriesOf, makeOrder, makeView, redeem, testReceipt } from './kit/money';

vi.stubEnv('FUNCTIONS_EMULATOR', 'true');

let cook, viewer, post;

beforeEach(async () => {
  [cook, viewer] = await Promise.all([makeUser(), makeUser()]);
  post = await oldPost();
});

// A boost that was left running would turn up in other tests' feeds.
afterEach(() => eraseMoneyOf(cook.id, Date.now()));

const oldPost = (choices = {}) =>
  makePost(cook, { cuisine: 'italian', createdAt: Date.now() - 30 * DAY_MS, ...choices });
const remove = ({ id }) => db.doc(`posts/${id}`).update({ status: 'removed' });
const boostOf = (id) => stored(`boosts/${id}`);
const amounts = async () => (await entriesOf(cook)).map(({ amount }) => amount).sort();
const offeredTo = async (user) =>
  (await loadBoostedCards((id) => id !== post.id, callerOf(user))).map(({ id }) => id);

async function startBoost({ id: postId } = post) {
  const { id, receipt } = await makeOrder(cook, postId);
  await redeem(cook, receipt);
  return id;
}

it('starts when paid, charges once, and completes when its days are over', async () => {
  const { id, receipt } = await makeOrder(cook, post.id);
  const abandoned = await makeOrder(cook, post.id);
  expect((await boostOf(id)).state).toBe('pending_payment');
  const answers = await Promise.all([redeem(cook, receipt), redeem(cook, receipt)]);
  expect(answers).toEqual(['delivered', 'delivered']);
  await endDueBoosts(Date.now());
  expect((await boostOf(id)).state).toBe('active');
  await endDueBoosts(Date.now() + 7 * DAY_MS);
  expect((await boostOf(id)).state).toBe('completed');
  expect(await boostOf(abandoned.id)).toBeUndefined();
  expect(await amounts()).toEqual([-500]);
});

it('samples the running boosts, and leaves none out while they are few', async () => {
  const ids = [await startBoost(), await startBoost(), await startBoost()];
  for (let draw = 0; draw < 10; draw++) {
    expect(new Set((await sampleActiveBoosts(2)).map(({ id }) => id)).size).toBe(2);
    expect((await sampleActiveBoosts()).map(({ id }) => id)).toEqual(expect.arrayContaining(ids));
  }
});

it('takes an order only for my own public post', async () => {
  await expect(makeOrder(viewer, post.id)).rejects.toThrow('boost-not-mine');
  for (const choices of [{ visibility: 'followers' }, { expiresAt: Date.now() + DAY_MS }]) {
    await expect(makeOrder(cook, (await oldPost(choices)).id)).rejects.toThrow('boost-not-public');
  }
  await remove(post);
  await expect(makeOrder(cook, post.id)).rejects.toThrow('unavailable');
});

it('refunds a payment that is too small, or whose post was removed meanwhile', async () => {
  const { id, receipt } = await makeOrder(cook, post.id, 1000);
  expect(await redeem(cook, testReceipt(cook, 'boost_5', id))).toBe('refunded');
  await remove(post);
  expect(await redeem(cook, receipt)).toBe('refunded');
  expect(await redeem(cook, receipt)).toBe('refunded');
  expect((await boostOf(id)).state).toBe('rejected');
  expect(await amounts()).toEqual([-1000, -500, 1000, 500]);
});

it('stops a rejected boost at once and refunds it once, even if the store is down', async () => {
  const id = await startBoost();
  expect(await offeredTo(viewer)).toEqual([post.id]);
  vi.spyOn(localStore, 'refund').mockRejectedValueOnce(new Error('No answer'));
  await rejectBoost(id, Date.now());
  await rejectBoost(id, Date.now());
  expect(await offeredTo(viewer)).toEqual([]);
  expect(await entriesOf(cook)).toMatchObject([{ amount: 500, status: 'pending' }, {}]);
  await resendPending(Date.now() + 3 * 60_000);
  expect(await entriesOf(cook)).toMatchObject([{ amount: 500, status: 'succeeded' }, {}]);
});

it('counts each person once, and refunds a removed post only if it reached nobody', async () => {
  const unseen = await oldPost();
  const [boostId, unseenBoostId] = [await startBoost(), await startBoost(unseen)];
  await makeView(viewer, post.id, { boostId });
  await makeView(viewer, post.id, { boostId });
  await makeView(cook, post.id, { boostId });
  await makeView(viewer, unseen.id, { boostId });
  await Promise.all([remove(post), remove(unseen)]);
  await endDueBoosts(Date.now());
  expect(await boostOf(boostId)).toMatchObject({ reach: 1, state: 'completed' });
  expect(await boostOf(unseenBoostId)).toMatchObject({ reach: 0, state: 'rejected' });
  expect(await amounts()).toEqual([-500, -500, 500]);
});

it('is offered neither to its buyer, nor across a block, nor once the post is hidden', async () => {
  await startBoost();
  const [blocker, blocked] = await Promise.all([makeUser(), makeUser()]);
  await Promise.all([makeBlock(blocker, cook), makeBlock(cook, blocked)]);
  for (const user of [cook, blocker, blocked]) expect(await offeredTo(user)).toEqual([]);
  expect(await offeredTo(viewer)).toEqual([post.id]);
  await db.doc(`posts/${post.id}`).update({ visibility: 'friends' });
  expect(await offeredTo(viewer)).toEqual([]);
});

it('appears in For You once in 8 items across pages, marked, also on a repeated page', async () => {
  const posts = await Promise.all(Array.from({ length: 26 }, () => oldPost()));
  for (const boosted of posts.slice(0, 5)) await startBoost(boosted);
  const pageAt = (cursor) => handleGetFeed({ feed: 'for-you', cursor }, callerOf(viewer));
  const first = await pageAt(null);
  const second = await pageAt(first.next);
  const scroll = [...first.items, ...second.items];
  expect(scroll.flatMap(({ boostId }, place) => (boostId ? place : []))).toEqual([3, 11, 19]);
  expect(new Set(scroll.map(({ id }) => id)).size).toBe(scroll.length);
  const marks = ({ items }) => items.map(({ id, boostId }) => [id, boostId]);
  expect(marks(await pageAt(first.next))).toEqual(marks(second));
});

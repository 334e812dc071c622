import { recordView } from '@cooking/core/feed';
import { beforeEach, expect, it } from 'vitest';
import { eraseViewsOf } from '../src/account/erasing/traces';
import { naming } from '../src/account/rows';
import { rollUpsOf } from '../src/analytics/roll-ups';
import { handleRecordView } from '../src/feed/record-view';
import { loadSeenIds } from '../src/feed/seen';
import {
  callAs,
  callerOf,
  countReads,
  makeBlock,
  makePost,
  makeUser,
  stored,
  uniqueId,
} from './kit';

let author, viewer, post;

beforeEach(async () => {
  [author, viewer] = await Promise.all([makeUser(), makeUser()]);
  post = await makePost(author, { durationSec: 10 });
});

const stay = (changes = {}) => ({
  id: uniqueId(),
  postId: post.id,
  watchedSec: 10,
  completed: true,
  ...changes,
});
const watch = (user, input = stay()) => handleRecordView(input, callerOf(user));

async function tallies() {
  const { viewCount, completionCount } = await stored(`posts/${post.id}`);
  return [viewCount, completionCount];
}

it('records the watch time and completion of a stay', async () => {
  const input = stay({ watchedSec: 12.5 });
  await callAs(viewer, recordView, input);
  expect(await stored(`views/${viewer.id}_${post.id}`)).toMatchObject({
    userId: viewer.id,
    postId: post.id,
    authorId: author.id,
    watchedSec: 12.5,
    completed: true,
    replay: false,
  });
  expect(await tallies()).toEqual([1, 1]);
  expect(await loadSeenIds(viewer.id)).toEqual(new Set([post.id]));
});

it('counts one person once, through repeats and replays at the same moment', async () => {
  const repeated = stay();
  await Promise.all([repeated, repeated, stay()].map((input) => watch(viewer, input)));
  expect(await tallies()).toEqual([1, 1]);
});

it('counts a completion on a later visit, once', async () => {
  const glance = () => stay({ watchedSec: 1, completed: false });
  await watch(viewer, glance());
  expect(await tallies()).toEqual([1, 0]);
  for (const input of [stay(), glance(), stay()]) await watch(viewer, input);
  expect(await tallies()).toEqual([1, 1]);
});

it('keeps each stay once, however often it is sent, and erasing takes back its counts', async () => {
  const stays = [stay({ watchedSec: 1, completed: false }), stay(), stay({ watchedSec: 20 })];
  for (const input of [...stays, ...stays]) await watch(viewer, input);
  const kept = async () => (await naming('views', 'userId', viewer.id).get()).size;
  const { docs: days } = await rollUpsOf(author.id).get();
  expect(days.reduce((sum, day) => sum + day.get('watchSec'), 0)).toBe(31);
  expect([await kept(), await tallies()]).toEqual([3, [1, 1]]);
  await eraseViewsOf(viewer.id);
  expect([await kept(), await tallies()]).toEqual([0, [0, 0]]);
});

it('reads at most 8 documents for a view, and keeps the viewer in their first country', async () => {
  const earlier = await makePost(await makeUser());
  await watch(viewer, stay({ postId: earlier.id, country: 'FR' }));
  const { reads } = await countReads(() => watch(viewer, stay({ country: 'JP' })));
  expect(reads).toBeLessThanOrEqual(8);
  const { ageBand } = await stored(`audiences/${earlier.authorId}_${viewer.id}`);
  expect(await stored(`audiences/${author.id}_${viewer.id}`)).toMatchObject({
    country: 'FR',
    ageBand,
  });
});

it('counts many people at once exactly', async () => {
  const crowd = await Promise.all(Array.from({ length: 20 }, () => makeUser()));
  await Promise.all(crowd.map((user, index) => watch(user, stay({ completed: index < 5 }))));
  expect(await tallies()).toEqual([20, 5]);
});

it("ignores the author's own views", async () => {
  await watch(author);
  expect(await tallies()).toEqual([0, 0]);
});

it('refuses a view of what cannot be seen, or by someone without an account', async () => {
  const hidden = await makePost(author, { visibility: 'friends' });
  await expect(watch(viewer, stay({ postId: hidden.id }))).rejects.toThrow('unavailable');
  await expect(watch(viewer, stay({ postId: uniqueId() }))).rejects.toThrow('unavailable');
  await makeBlock(author, viewer);
  await expect(watch(viewer)).rejects.toThrow('unavailable');
  await expect(watch({ id: uniqueId() })).rejects.toThrow('no-account');
  expect(await tallies()).toEqual([0, 0]);
});

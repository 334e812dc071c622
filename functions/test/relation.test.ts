import { listBlocked, listFollows } from '@cooking/core/relation';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it } from 'vitest';
import { handleListBlocked, handleListFollows } from '../src/relation/lists';
import { followOf, settleBlock, settleFollow } from '../src/relation/settle';
import { loadStandings } from '../src/relation/standings';
import { withoutTriggers } from '../../scripts/seed/triggers';
import {
  allPages,
  callAs,
  callerOf,
  countReads,
  db,
  makeBlock,
  makeFollow,
  makeUser,
  stored,
  uniqueId,
} from './kit';

let ana, ben;

beforeEach(async () => {
  [ana, ben] = await Promise.all([makeUser(), makeUser()]);
});

/** As the app does it: the document alone. */
const follow = (follower, followee) =>
  followOf(follower.id, followee.id).set({
    v: 1,
    followerId: follower.id,
    followeeId: followee.id,
    createdAt: Timestamp.now(),
  });
const isFollowing = async (a, b) => (await followOf(a.id, b.id).get()).exists;

async function counts({ id }) {
  const { followerCount, followingCount } = await stored(`profiles/${id}`);
  return [followerCount, followingCount];
}

describe('through the triggers', () => {
  it('counts follows, and a block ends them both ways even if lifted at once', async () => {
    await follow(ana, ben);
    await follow(ana, ben);
    await follow(ben, ana);
    await expect.poll(() => counts(ana)).toEqual([1, 1]);
    await expect.poll(() => stored(`circles/${ana.id}`)).toMatchObject({ friendIds: [ben.id] });

    await makeBlock(ana, ben);
    await db.doc(`blocks/${ana.id}_${ben.id}`).delete();
    await expect
      .poll(() => Promise.all([ana, ben].map(counts)))
      .toEqual([
        [0, 0],
        [0, 0],
      ]);
    await expect
      .poll(() => stored(`circles/${ben.id}`))
      .toEqual({ v: 1, followeeIds: [], friendIds: [], blockedIds: [] });
  });
});

describe('the handlers', () => {
  it('count exactly when they run twice, late and in parallel', async () => {
    const fans = await Promise.all(Array.from({ length: 6 }, () => makeUser()));
    const settleAll = () =>
      Promise.all([...fans, ...fans].map((fan) => settleFollow(fan.id, ana.id)));
    await withoutTriggers(async () => {
      await Promise.all(fans.map((fan) => follow(fan, ana)));
      await followOf(fans[0].id, ana.id).delete();
      await settleAll();
      expect(await counts(ana)).toEqual([5, 0]);

      await followOf(fans[1].id, ana.id).delete();
      await settleAll();
      expect(await Promise.all([ana, ...fans.slice(0, 3)].map(counts))).toEqual([
        [4, 0],
        [0, 0],
        [0, 0],
        [0, 1],
      ]);
    });
  });

  it('correct one profile when the other is gone, without bringing it back', async () => {
    await makeFollow(ana, ben);
    await db.doc(`profiles/${ben.id}`).delete();
    await followOf(ana.id, ben.id).delete();
    await settleFollow(ana.id, ben.id);
    expect(await counts(ana)).toEqual([0, 0]);
    expect(await stored(`profiles/${ben.id}`)).toBeUndefined();
    expect(await stored(`counted/follows_${ana.id}_${ben.id}`)).toBeUndefined();
  });

  it("spare a follow made after a block was lifted, however late the block's event is", () =>
    withoutTriggers(async () => {
      await Promise.all([follow(ana, ben), follow(ben, ana)]);
      await makeBlock(ana, ben);
      const block = await db.doc(`blocks/${ana.id}_${ben.id}`).get();
      await block.ref.delete();
      await follow(ana, ben);
      await Promise.all([settleBlock(block), settleBlock(block)]);
      expect([await isFollowing(ana, ben), await isFollowing(ben, ana)]).toEqual([true, false]);
    }));
});

it('looks up many standings for the price of the ties that exist', async () => {
  const [blocker, ...strangers] = Array.from({ length: 29 }, uniqueId);
  await makeFollow(ana, ben);
  await makeBlock({ id: blocker }, ana);
  const { result: standingTo, reads } = await countReads(() =>
    loadStandings(ana.id, [ana.id, blocker, ...strangers, ben.id]),
  );
  // Two queries each for follows and blocks, and one for suspensions.
  expect(reads).toBe(5);
  expect(standingTo(ben.id)).toEqual({
    self: false,
    follows: true,
    followedBy: false,
    blocked: false,
  });
  expect([standingTo(blocker).blocked, standingTo(ana.id).self]).toEqual([true, true]);
  expect(() => standingTo(uniqueId())).toThrow('not loaded');
});

describe('lists', () => {
  const followersOf = (user, viewer, cursor = null) =>
    handleListFollows({ userId: user.id, side: 'followers', cursor }, callerOf(viewer));

  it('show each side, with whom the viewer follows', async () => {
    await makeFollow(ana, ben);
    expect(
      await callAs(ana, listFollows, { userId: ana.id, side: 'following', cursor: null }),
    ).toEqual({
      items: [
        {
          id: ben.id,
          handle: ben.handle,
          displayName: ben.displayName,
          avatarPath: null,
          followed: true,
        },
      ],
      next: null,
    });
    expect((await followersOf(ben, ben)).items).toMatchObject([{ id: ana.id, followed: false }]);
  });

  it('page newest first, with no trace of people across a block', async () => {
    const fans = await Promise.all(Array.from({ length: 34 }, () => makeUser()));
    for (const fan of [...fans].reverse()) await makeFollow(fan, ana);
    const hidden = [fans[3], fans[29]];
    await makeBlock(ben, hidden[0]);
    await makeBlock(hidden[1], ben);

    const listed = await allPages((cursor) => followersOf(ana, ben, cursor));
    expect(listed.map(({ id }) => id)).toEqual(
      fans.filter((fan) => !hidden.includes(fan)).map(({ id }) => id),
    );
    expect((await followersOf(ana, ben)).next).not.toContain(hidden[1].id);
  });

  it('are unavailable for someone who is missing or across a block', async () => {
    await makeBlock(ana, ben);
    await expect(followersOf(ana, ben)).rejects.toThrow('unavailable');
    await expect(followersOf(ben, ana)).rejects.toThrow('unavailable');
    await expect(followersOf({ id: uniqueId() }, ana)).rejects.toThrow('unavailable');
  });

  it('name the blocked to the blocker alone', async () => {
    await makeBlock(ana, ben);
    expect((await callAs(ana, listBlocked, { cursor: null })).items).toMatchObject([
      { id: ben.id },
    ]);
    expect(await handleListBlocked({ cursor: null }, callerOf(ben))).toEqual({
      items: [],
      next: null,
    });
  });
});

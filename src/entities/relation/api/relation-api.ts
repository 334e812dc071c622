import { DOCUMENT_VERSION, pairId } from '@cooking/core/contract';
import type { Person } from '@cooking/core/profile';
import type { Standing } from '@cooking/core/visibility';
import { documentExists } from '@/modules/firebase';
import { wish, type Step } from '@/modules/outbox';
import { formatHandle, translate } from '@/shared/i18n';

export const relationKeys = {
  follows: (userId: string, side: string): string[] => ['relation', side, userId],
  blocked: ['relation', 'blocked'],
};

export const FOLLOW_WISH = 'follow/';
export const BLOCK_WISH = 'block/';

/** For someone whose profile could be read, which a block would have prevented. */
export async function fetchStanding(myId: string, otherId: string): Promise<Standing> {
  if (myId === otherId) return { self: true, follows: false, followedBy: false, blocked: false };
  const [follows, followedBy] = await Promise.all([
    documentExists(`follows/${pairId(myId, otherId)}`),
    documentExists(`follows/${pairId(otherId, myId)}`),
  ]);
  return { self: false, follows, followedBy, blocked: false };
}

function pairStep(path: string, present: boolean, ids: Record<string, string>): Step {
  if (!present) return { type: 'delete', path };
  return { type: 'set', path, data: { v: DOCUMENT_VERSION, ...ids }, stamp: ['createdAt'] };
}

export function wishFollow(followerId: string, { id, handle }: Person, followed: boolean): void {
  void wish({
    key: FOLLOW_WISH + id,
    lane: `relation/${id}`,
    value: followed,
    what: translate(followed ? 'profile.followPerson' : 'profile.unfollowPerson', {
      handle: formatHandle(handle),
    }),
    steps: [
      pairStep(`follows/${pairId(followerId, id)}`, followed, { followerId, followeeId: id }),
    ],
  });
}

export function wishBlock(blockerId: string, person: Person, blocked: boolean): void {
  const { id, handle } = person;
  // The server ends the follow too; wishing it makes this device's buttons agree at once.
  if (blocked) wishFollow(blockerId, person, false);
  void wish({
    key: BLOCK_WISH + id,
    lane: `relation/${id}`,
    value: blocked,
    what: translate(blocked ? 'profile.blockPerson' : 'profile.unblockPerson', {
      handle: formatHandle(handle),
    }),
    steps: [pairStep(`blocks/${pairId(blockerId, id)}`, blocked, { blockerId, blockedId: id })],
    // A block bears on every list.
    refresh: [[]],
  });
}

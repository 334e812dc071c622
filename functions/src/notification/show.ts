import { pairId } from '@cooking/core/contract';
import { notificationRowSchema, type Notification } from '@cooking/core/notification';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { loadPostCards } from '../post/cards';
import { loadPeople } from '../relation/people';
import { loadSnapshots, parsed } from '../shared/documents';
import type { Caller } from '../shared/serve';
import { loadLatestActs } from './acts';

async function followedAmong(userIds: string[], readerId: string): Promise<string[]> {
  const idOfFollow = (userId: string): string => pairId(readerId, userId);
  const follows = await loadSnapshots('follows', userIds.map(idOfFollow));
  return userIds.filter((one) =>
    follows.some(({ id, exists }) => exists && id === idOfFollow(one)),
  );
}

/** Each row as its recipient may see it now, or null if they may not. */
export async function showRows(
  snapshots: QueryDocumentSnapshot[],
  seenAt: number,
  caller: Caller,
): Promise<(Notification | null)[]> {
  if (!snapshots[0]) return [];
  const viewing = { viewerId: caller.userId, readTime: snapshots[0].readTime };
  const rows = snapshots.flatMap((row) => parsed(notificationRowSchema, row) ?? []);
  const filled = rows.filter(({ count }) => count > 0);
  const rowIds = filled.map(({ id }) => id);
  const postIds = filled.flatMap(({ postId }) => postId ?? []);
  const [latest, posts] = await Promise.all([
    loadLatestActs(rowIds, viewing),
    loadPostCards(postIds, caller),
  ]);
  const actorIds = latest.flatMap(({ named }) => named.flatMap(({ actorId }) => actorId ?? []));
  const loneFollowerIds = latest.flatMap(({ named: [act, another] }) =>
    act?.kind === 'follow' && !another ? (act.actorId ?? []) : [],
  );
  const [people, followedIds] = await Promise.all([
    loadPeople(actorIds),
    followedAmong(loneFollowerIds, caller.userId),
  ]);

  return rows.map((row) => {
    const { named = [], unseenCount = 0 } = latest.find(({ rowId }) => rowId === row.id) ?? {};
    const acts = named.filter(({ actorId }) => actorId === null || people.has(actorId));
    const post = posts.find(({ id }) => id === row.postId);
    if (!acts[0] || (row.postId && !post)) return null;
    const { kind, actorId, commentId, comment, createdAt } = acts[0];
    return {
      ...row,
      kind,
      commentId,
      count: Math.max(acts.length, row.count - unseenCount),
      actors: acts.flatMap((act) => people.get(act.actorId ?? '') ?? []),
      followedBack: followedIds.some((id) => id === actorId),
      excerpt: comment?.text ?? post?.recipe?.title ?? post?.caption ?? '',
      commentKind: comment?.kind ?? null,
      thumbPath: post?.thumbPath ?? null,
      createdAt,
      unread: createdAt > seenAt,
    };
  });
}

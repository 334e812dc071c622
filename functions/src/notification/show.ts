import type { StoredComment } from '@cooking/core/comment';
import { idSchema, timeSchema } from '@cooking/core/contract';
import { notificationRowSchema } from '@cooking/core/notification';
import type { Notification, NotificationKind, NotificationRow } from '@cooking/core/notification';
import type { ListedPerson } from '@cooking/core/relation';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { readable } from '../comment/show';
import { loadComments } from '../comment/store';
import { loadPostCards } from '../post/cards';
import { loadListedPeople } from '../relation/people';
import { parsed } from '../shared/documents';
import type { Caller } from '../shared/serve';
import { notices } from './store';

/** A row names two people. The others stand in for any who are now across a block. */
const ACTS_READ = 5;
const MOST_ACTS_READ = 125;

const actSchema = z.object({
  rowId: idSchema,
  actorId: idSchema.nullable(),
  createdAt: timeSchema,
});

/** `actor` is null when the service itself acted, and missing for someone across a block. */
type Act = z.infer<typeof actSchema> & { actor: ListedPerson | null | undefined };

async function latestActs(rowIds: string[], viewerId: string, most = ACTS_READ): Promise<Act[]> {
  const standing = notices.where('stands', '==', true).orderBy('createdAt', 'desc').limit(most);
  const found = await Promise.all(rowIds.map((id) => standing.where('rowId', '==', id).get()));
  const records = found.flatMap(({ docs }) => docs.map((record) => actSchema.parse(record.data())));
  const actorIds = records.flatMap(({ actorId }) => actorId ?? []);
  const people = await loadListedPeople(viewerId, actorIds);
  const acts = records.map((record) => ({
    ...record,
    actor: record.actorId === null ? null : people.find((person) => person?.id === record.actorId),
  }));

  // Blocking a row's latest few people must not take the earlier ones along.
  const emptiedIds = rowIds.filter(
    (id) => acts.filter(({ rowId, actor }) => rowId === id && actor === undefined).length === most,
  );
  if (emptiedIds.length === 0 || most >= MOST_ACTS_READ) return acts;
  const further = await latestActs(emptiedIds, viewerId, most * ACTS_READ);
  return [...acts.filter(({ rowId }) => !emptiedIds.includes(rowId)), ...further];
}

/** A mention that was edited out is a plain comment to the post's author, and nothing to others. */
function kindNow(
  { kind }: NotificationRow,
  comment: StoredComment | undefined,
  readerId: string,
): NotificationKind | null {
  if (kind !== 'mention' || !comment || comment.mentions.some(({ id }) => id === readerId))
    return kind;
  return comment.creatorId === readerId ? 'comment' : null;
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
  const [acts, posts, comments] = await Promise.all([
    latestActs(rowIds, caller.userId),
    loadPostCards(postIds, caller),
    loadComments(filled.map(({ commentId }) => commentId)).then((all) => readable(all, viewing)),
  ]);

  return rows.map((row) => {
    const own = acts.filter(({ rowId }) => rowId === row.id);
    const shown = own.filter(({ actor }) => actor !== undefined);
    const post = posts.find(({ id }) => id === row.postId);
    const comment = comments.find(({ id, deleted }) => id === row.commentId && !deleted);
    const kind = kindNow(row, comment, caller.userId);
    if (!kind || !shown[0] || (row.postId && !post)) return null;
    if (row.commentId && comment?.state !== 'shown') return null;
    return {
      ...row,
      kind,
      count: Math.max(shown.length, row.count - (own.length - shown.length)),
      actors: shown.flatMap(({ actor }) => actor ?? []),
      excerpt: comment?.text ?? post?.recipe?.title ?? post?.caption ?? '',
      commentKind: comment?.kind ?? null,
      thumbPath: post?.thumbPath ?? null,
      createdAt: shown[0].createdAt,
      unread: shown[0].createdAt > seenAt,
    };
  });
}

import type { StoredComment } from '@cooking/core/comment';
import { idSchema } from '@cooking/core/contract';
import { notificationRowSchema, type NotificationKind } from '@cooking/core/notification';
import type { z } from 'zod';
import { loadBlockedIds, readable } from '../comment/show';
import { loadComments } from '../comment/store';
import type { Viewing } from '../comment/visit';
import { notices } from './store';

const ACTS_NAMED = 2;
const FURTHER = 8;
const MOST_ACTS_READ = 128;

const recordSchema = notificationRowSchema
  .pick({ kind: true, commentId: true, createdAt: true })
  .extend({ rowId: idSchema, actorId: idSchema.nullable() });
type NoticeRecord = z.infer<typeof recordSchema>;

/** `actorId` is null when the service itself acted. */
type Act = NoticeRecord & { comment: StoredComment | undefined };

type LatestActs = {
  rowId: string;
  /** Newest first. */
  named: Act[];
  /** How many of those that were read the reader may not see. */
  unseenCount: number;
};

/** A mention that was edited out is a plain comment to the post's author, and nothing to others. */
function kindNow({ kind, comment }: Act, readerId: string): NotificationKind | null {
  if (kind !== 'mention' || !comment || comment.mentions.some(({ id }) => id === readerId))
    return kind;
  return comment.creatorId === readerId ? 'comment' : null;
}

async function actsSeenAmong(records: NoticeRecord[], viewing: Viewing): Promise<Act[]> {
  const actorIds = records.map(({ actorId }) => actorId);
  const [blockedIds, comments] = await Promise.all([
    loadBlockedIds(actorIds, viewing),
    loadComments(records.map(({ commentId }) => commentId)).then((all) => readable(all, viewing)),
  ]);
  return records.flatMap((record) => {
    const comment = comments.find(({ id, deleted }) => id === record.commentId && !deleted);
    const kind = kindNow({ ...record, comment }, viewing.viewerId);
    if (!kind || blockedIds.has(record.actorId)) return [];
    return record.commentId && comment?.state !== 'shown' ? [] : { ...record, kind, comment };
  });
}

/** The latest acts of each row that its reader may see now. */
export async function loadLatestActs(
  rowIds: string[],
  viewing: Viewing,
  most = ACTS_NAMED,
): Promise<LatestActs[]> {
  if (rowIds.length === 0) return [];
  const standing = notices.where('stands', '==', true).orderBy('createdAt', 'desc').limit(most);
  const found = await Promise.all(rowIds.map((id) => standing.where('rowId', '==', id).get()));
  const records = found.flatMap(({ docs }) => docs.map((one) => recordSchema.parse(one.data())));
  const acts = await actsSeenAmong(records, viewing);

  const settled: LatestActs[] = [];
  const thinnedIds: string[] = [];
  for (const rowId of rowIds) {
    const readCount = records.filter((record) => record.rowId === rowId).length;
    const seen = acts.filter((act) => act.rowId === rowId);
    // Blocking a row's latest people must not take the earlier ones along.
    const isThinned = seen.length < ACTS_NAMED && readCount === most && most < MOST_ACTS_READ;
    const named = seen.slice(0, ACTS_NAMED);
    if (isThinned) thinnedIds.push(rowId);
    else settled.push({ rowId, named, unseenCount: readCount - seen.length });
  }
  return [...settled, ...(await loadLatestActs(thinnedIds, viewing, most * FURTHER))];
}

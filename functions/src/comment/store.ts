import { countWithReplies, listsOf, storedCommentSchema, withReply } from '@cooking/core/comment';
import type { StoredComment } from '@cooking/core/comment';
import { packDigest } from '@cooking/core/comment-words';
import { Refusal } from '@cooking/core/contract';
import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { failedWith, parsed, versioned, type Reader } from '../shared/documents';
import { db } from '../shared/firebase';
import { asOf } from '../shared/moment';
import { inTurn } from '../shared/turns';

export const comments = db.collection('comments');

/** Tells open sheets that something changed, and holds the pins. */
export function threadOf(postId: string): DocumentReference {
  return db.doc(`threads/${postId}`);
}

export function digestsOf(postId: string): CollectionReference {
  return threadOf(postId).collection('digests');
}

export function commentsIn(snapshots: readonly DocumentSnapshot[]): StoredComment[] {
  return snapshots.flatMap((snapshot) => parsed(storedCommentSchema, snapshot) ?? []);
}

export async function loadComments(
  ids: readonly (string | null)[],
  reader: Reader = db,
): Promise<StoredComment[]> {
  const references = [...new Set(ids)].flatMap((id) => (id === null ? [] : comments.doc(id)));
  return references.length > 0 ? commentsIn(await reader.getAll(...references)) : [];
}

export function commentsAsOf(
  readTime: Timestamp,
  wanted: Query | (string | null)[],
): Promise<StoredComment[]> {
  return asOf(readTime, async (moment) =>
    Array.isArray(wanted)
      ? loadComments(wanted, moment)
      : commentsIn((await moment.get(wanted)).docs),
  );
}

export function commentDocument({ id, ...fields }: StoredComment): DocumentData {
  return versioned({
    ...fields,
    lists: listsOf({ id, ...fields }),
    createdAt: Timestamp.fromMillis(fields.createdAt),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

function put(transaction: Transaction, comment: StoredComment, isNew = false): void {
  // Unlike `updatedAt`, it passes over new comments and likes, which come in floods.
  const revision = isNew ? {} : { revisedAt: FieldValue.serverTimestamp() };
  transaction.set(comments.doc(comment.id), { ...commentDocument(comment), ...revision });
  const digest = comment.deleted ? FieldValue.delete() : packDigest(comment);
  const digests = digestsOf(comment.postId).doc(String(comment.digestNumber));
  transaction.set(digests, versioned({ byId: { [comment.id]: digest } }), { merge: true });
}

export type CommentChange = {
  before: StoredComment | null;
  after: StoredComment;
  /** Of a reply, as the same transaction read it. */
  parent: StoredComment | null;
};

/** Every change to a comment goes through here, so all that derives from it commits with it. */
export function writeChange(transaction: Transaction, change: CommentChange): void {
  const { before, after, parent } = change;
  const newParent = parent && withReply(parent, before, after);
  put(transaction, after, before === null);
  if (newParent) put(transaction, newParent);

  // Even when it adds nothing, this fails the transaction if the post has been deleted.
  const added = countWithReplies(newParent ?? after) - countWithReplies(parent ?? before);
  transaction.update(db.doc(`posts/${after.postId}`), 'commentCount', FieldValue.increment(added));

  const thread = {
    changeCount: FieldValue.increment(1),
    writtenCount: FieldValue.increment(before ? 0 : 1),
    pinnedIds: after.pinnedAt ? FieldValue.arrayUnion(after.id) : FieldValue.arrayRemove(after.id),
  };
  transaction.set(threadOf(after.postId), versioned(thread), { merge: true });
}

type Family = Omit<CommentChange, 'after'>;

/** Runs a transaction that has read a comment and, if it is a reply, its top-level comment. */
export async function withFamily<Result>(
  { id, parentId }: Pick<StoredComment, 'id' | 'parentId'>,
  work: (transaction: Transaction, family: Family) => Promise<Result>,
): Promise<Result> {
  async function readAndWork(transaction: Transaction): Promise<Result> {
    const read = await loadComments([id, parentId], transaction);
    const withId = (wanted: string | null): StoredComment | null =>
      read.find((comment) => comment.id === wanted) ?? null;
    return work(transaction, { before: withId(id), parent: withId(parentId) });
  }
  try {
    return await inTurn(`comment/${parentId ?? id}`, () => db.runTransaction(readAndWork));
  } catch (error) {
    throw failedWith(error, GrpcStatus.NOT_FOUND) ? new Refusal('unavailable') : error;
  }
}

/** Shows a comment's new likes and reactions to those who have its thread open. */
export async function noteRecount(postId: string, commentId: string): Promise<void> {
  try {
    await db
      .batch()
      .update(comments.doc(commentId), 'updatedAt', FieldValue.serverTimestamp())
      .update(threadOf(postId), 'changeCount', FieldValue.increment(1))
      .commit();
  } catch (error) {
    if (!failedWith(error, GrpcStatus.NOT_FOUND)) throw error;
  }
}

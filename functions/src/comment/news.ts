import { closureFor } from '@cooking/core/comment';
import type { getThreadNews, StoredComment, ThreadNews } from '@cooking/core/comment';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { asOf } from '../shared/moment';
import type { Caller, InputOf } from '../shared/serve';
import { loadCommentSettings } from './settings';
import { showComments } from './show';
import { comments, commentsAsOf, threadOf } from './store';
import { visitPost, type Visit } from './visit';

const MOST_CHANGES = 50;

/** A write is stamped a little before it commits, and a sheet's first page is read separately. */
const OVERLAP_MS = 2000;

/** Past `MOST_CHANGES`, older likes and new comments are left out, but never an edit or removal. */
async function changedSince(since: number, { post, readTime }: Visit): Promise<StoredComment[]> {
  const from = Timestamp.fromMillis(Math.min(since, readTime.toMillis()) - OVERLAP_MS);
  const laterBy = (field: 'updatedAt' | 'revisedAt'): Query =>
    comments.where('postId', '==', post.id).where(field, '>', from).orderBy(field, 'desc');
  const latest = await commentsAsOf(readTime, laterBy('updatedAt').limit(MOST_CHANGES));
  if (latest.length < MOST_CHANGES) return latest;
  const revised = await commentsAsOf(readTime, laterBy('revisedAt'));
  return [...latest, ...revised.filter(({ id }) => !latest.some((known) => known.id === id))];
}

export async function handleGetThreadNews(
  { postId, since }: InputOf<typeof getThreadNews>,
  caller: Caller,
): Promise<ThreadNews> {
  const visit = await visitPost(postId, caller);
  const { post, standing, readTime } = visit;
  const [thread, { audience }, stored] = await Promise.all([
    asOf(readTime, (moment) => moment.get(threadOf(postId))),
    loadCommentSettings(post.authorId),
    since === null ? [] : changedSince(since, visit),
  ]);
  const changed = await showComments(stored, visit, post);
  return {
    at: readTime.toMillis(),
    changeCount: thread.get('changeCount') ?? 0,
    commentCount: post.commentCount,
    closure: closureFor(standing, post.commentsOn, audience),
    changed,
    goneIds: stored.map(({ id }) => id).filter((id) => !changed.some((shown) => shown.id === id)),
  };
}

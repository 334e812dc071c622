import { isCreatorFilter, listNames } from '@cooking/core/comment';
import type {
  getComment,
  listCommentQueue,
  listComments,
  listReplies,
  Comment,
  CommentList,
  QueuedComment,
  StoredComment,
} from '@cooking/core/comment';
import { Refusal, type Page } from '@cooking/core/contract';
import { FieldPath, Timestamp, type OrderByDirection } from 'firebase-admin/firestore';
import { loadPosts } from '../post/cards';
import { cursorParts, newestPage } from '../shared/paging';
import type { Caller, InputOf } from '../shared/serve';
import { showComments } from './show';
import { comments, commentsAsOf, commentsIn, threadOf } from './store';
import { visitPost, type Visit } from './visit';

export const PAGE_SIZE = 15;

/** Firestore keeps past versions for an hour. */
const OLDEST_MOMENT_MS = 50 * 60 * 1000;

type SortKey = 'pinnedAt' | 'score' | 'createdAt';
type Sorting = { keys: SortKey[]; direction: OrderByDirection };

const SORTINGS = {
  top: { keys: ['pinnedAt', 'score', 'createdAt'], direction: 'desc' },
  newest: { keys: ['pinnedAt', 'createdAt'], direction: 'desc' },
  oldest: { keys: ['createdAt'], direction: 'asc' },
} satisfies Record<string, Sorting>;

type Place = { moment: Timestamp; id: string } & Record<SortKey, unknown>;

function placeOf(cursor: string, now: Timestamp): Place {
  const form = /^(\d{1,10}):(\d{1,6}):(\d{1,13}):(\d{1,13}):(\d{1,13}):([A-Za-z0-9-]{1,128})$/;
  const parts = cursorParts(cursor, form);
  const [seconds = 0, micros = 0, pinnedAt, score, createdAt = 0] = parts.map(Number);
  const first = new Timestamp(seconds, micros * 1000);
  const isKept = first <= now && now.toMillis() - first.toMillis() < OLDEST_MOMENT_MS;
  const keys = { pinnedAt, score, createdAt: Timestamp.fromMillis(createdAt) };
  return { ...keys, moment: isKept ? first : now, id: parts.at(-1) ?? '' };
}

function cursorAt(moment: Timestamp, { pinnedAt, score, createdAt, id }: StoredComment): string {
  const micros = Math.floor(moment.nanoseconds / 1000);
  return [moment.seconds, micros, pinnedAt, score, createdAt, id].join(':');
}

type PageRequest = { list: CommentList; order: keyof typeof SORTINGS; cursor: string | null };

/**
 * Every page is ordered as the thread stood at the first, so likes and pins that arrive meanwhile
 * make no comment repeat or go missing. What each comment says is always current.
 */
export async function storedPage(
  { post, viewerId, readTime }: Visit,
  { list, order, cursor }: PageRequest,
  size = cursor === null ? PAGE_SIZE : 2 * PAGE_SIZE,
): Promise<Page<StoredComment>> {
  const { keys, direction }: Sorting = SORTINGS[order];
  const place = cursor === null ? null : placeOf(cursor, readTime);
  const moment = place?.moment ?? readTime;
  let query = comments
    .where('postId', '==', post.id)
    .where('lists', 'array-contains-any', listNames(list, viewerId));
  for (const key of [...keys, FieldPath.documentId()]) query = query.orderBy(key, direction);
  if (place) query = query.startAfter(...keys.map((key) => place[key]), place.id);

  const [found, thread] = await Promise.all([
    commentsAsOf(moment, query.limit(size + 1)),
    place && threadOf(post.id).get(),
  ]);
  const rows = found.slice(0, size);
  const last = found.length > size ? rows.at(-1) : undefined;
  const hasChanged = thread?.updateTime && thread.updateTime > moment;
  const ids = rows.map(({ id }) => id);
  return {
    items: hasChanged ? await commentsAsOf(readTime, ids) : rows,
    next: last ? cursorAt(moment, last) : null,
  };
}

/** Each comment followed by the creator's first answer to it. */
export async function withAnswers(rows: StoredComment[], visit: Visit): Promise<StoredComment[]> {
  const firstIds = rows.flatMap(({ answerIds }) => answerIds.slice(0, 1));
  const answers = await commentsAsOf(visit.readTime, firstIds);
  return rows.flatMap((row) => [row, ...answers.filter(({ parentId }) => parentId === row.id)]);
}

export async function handleListComments(
  { postId, filter, order, cursor }: InputOf<typeof listComments>,
  caller: Caller,
): Promise<Page<Comment>> {
  const visit = await visitPost(postId, caller);
  if (isCreatorFilter(filter) && !visit.standing.self) throw new Refusal('not-allowed');
  const { items, next } = await storedPage(visit, { list: filter, order, cursor });
  return { items: await showComments(await withAnswers(items, visit), visit, visit.post), next };
}

export async function handleListReplies(
  { postId, parentId, cursor }: InputOf<typeof listReplies>,
  caller: Caller,
): Promise<Page<Comment>> {
  const visit = await visitPost(postId, caller);
  const page = await storedPage(visit, { list: `replies:${parentId}`, order: 'oldest', cursor });
  return { ...page, items: await showComments(page.items, visit, visit.post) };
}

export async function handleGetComment(
  { postId, id }: InputOf<typeof getComment>,
  caller: Caller,
): Promise<Comment[]> {
  const visit = await visitPost(postId, caller);
  const [comment] = await commentsAsOf(visit.readTime, [id]);
  if (comment?.postId !== postId) throw new Refusal('unavailable');
  const parents = await commentsAsOf(visit.readTime, [comment.parentId]);
  const shown = await showComments([...parents, comment], visit, visit.post);
  if (shown.at(-1)?.id !== id) throw new Refusal('unavailable');
  return shown;
}

export function handleListCommentQueue(
  { queue, cursor }: InputOf<typeof listCommentQueue>,
  { userId }: Caller,
): Promise<Page<QueuedComment>> {
  const queued = comments.where('creatorId', '==', userId).where('lists', 'array-contains', queue);
  return newestPage(queued, { cursor, size: PAGE_SIZE }, async (rows) => {
    if (!rows[0]) return [];
    const stored = commentsIn(rows);
    const posts = await loadPosts(stored.map(({ postId }) => postId));
    const viewing = { viewerId: userId, readTime: rows[0].readTime };
    const shown = await showComments(stored, viewing, ...posts.values());
    return stored.map(({ id, postId }) => {
      const [comment, post] = [shown.find((other) => other.id === id), posts.get(postId)];
      return comment && post ? { ...comment, post } : null;
    });
  });
}

import { currentLine, isReadableBy, linesOf } from '@cooking/core/comment';
import type { Comment, Line, StoredComment } from '@cooking/core/comment';
import { pairId } from '@cooking/core/contract';
import type { Post } from '@cooking/core/post';
import { recipeSchema } from '@cooking/core/recipe';
import { loadTallies } from '../reaction/tallies';
import { loadPeople } from '../relation/people';
import { loadOne } from '../shared/documents';
import { db } from '../shared/firebase';
import { existingAsOf } from '../shared/moment';
import { commentsAsOf } from './store';
import type { Viewing } from './visit';

export async function loadLines({ recipe }: Post): Promise<Line[]> {
  const content = recipe && (await loadOne('recipes', recipeSchema, recipe.id));
  return content ? linesOf(content) : [];
}

export async function loadBlockedIds(
  userIds: (string | null)[],
  { viewerId, readTime }: Viewing,
): Promise<Set<string | null>> {
  // Someone who is suspended or being deleted is hidden as if across a block.
  const paths = userIds.flatMap((id) =>
    id === null || id === viewerId
      ? []
      : [`blocks/${pairId(viewerId, id)}`, `blocks/${pairId(id, viewerId)}`, `lockouts/${id}`],
  );
  const blocks = await existingAsOf(
    readTime,
    paths.map((path) => db.doc(path)),
  );
  const parties = [...blocks.values()].flatMap(({ id }) => id.split('_'));
  return new Set(parties.filter((id) => id !== viewerId));
}

/**
 * Those of the comments that the viewer may read, naming nobody across a block. A reply is as
 * readable as its top-level comment.
 */
export async function readable(all: StoredComment[], viewing: Viewing): Promise<StoredComment[]> {
  const ids = new Set<string | null>(all.map(({ id }) => id));
  const parentIds = all.map(({ parentId }) => parentId).filter((id) => !ids.has(id));
  const known = [...all, ...(await commentsAsOf(viewing.readTime, parentIds))];
  const blockedIds = await loadBlockedIds(
    [
      ...known.map(({ authorId }) => authorId),
      ...all.flatMap(({ replyToId, mentions }) => [replyToId, ...mentions.map(({ id }) => id)]),
    ],
    viewing,
  );
  const isOpen = (comment: StoredComment): boolean =>
    isReadableBy(comment, viewing.viewerId) && !blockedIds.has(comment.authorId);
  const openIds = new Set([null, ...known.filter(isOpen).map(({ id }) => id)]);
  return all
    .filter(({ id, parentId }) => openIds.has(id) && openIds.has(parentId))
    .map((comment) => ({
      ...comment,
      replyToId: blockedIds.has(comment.replyToId) ? null : comment.replyToId,
      mentions: comment.mentions.filter(({ id }) => !blockedIds.has(id)),
    }));
}

/** The readable ones among some posts' comments, in order, as the viewer sees them. */
export async function showComments(
  stored: StoredComment[],
  viewing: Viewing,
  ...posts: Post[]
): Promise<Comment[]> {
  const shown = await readable(stored, viewing);
  const pointedAt = posts.filter(({ id }) => shown.some((c) => c.postId === id && c.line));
  const targets = shown.map(({ id, postId }) => ({ postId, commentId: id }));
  const [people, tallyFor, lines] = await Promise.all([
    loadPeople(shown.flatMap((c) => [c.authorId, c.replyToId]).filter((id) => id !== null)),
    loadTallies(targets, viewing),
    Promise.all(pointedAt.map(async (post) => [post.id, await loadLines(post)] as const)),
  ]);
  const linesByPost = new Map(lines);
  return shown.map((comment) => ({
    ...comment,
    author: people.get(comment.authorId ?? '') ?? null,
    replyTo: people.get(comment.replyToId ?? '') ?? null,
    line: comment.line && currentLine(comment.line, linesByPost.get(comment.postId) ?? []),
    tally: tallyFor({ postId: comment.postId, commentId: comment.id }, comment),
  }));
}

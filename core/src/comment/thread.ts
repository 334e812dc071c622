import type { Comment } from './comment';
import { isInList, type CommentFilter } from './lists';

type Dated = { id: string; fetchedAt: number };
type Shown = Comment & Dated & { pending?: boolean };

export type ThreadRow<Item> =
  | { type: 'comment' | 'reply'; id: string; comment: Item }
  /** Ends a comment's replies. `count` is how many are still to be shown. */
  | { type: 'more'; id: string; parentId: string; count: number };

export type ThreadSources<Item extends Shown> = {
  viewerId: string;
  creatorId: string;
  /** Null for the results of a search. */
  filter: CommentFilter | null;
  listed: readonly Item[];
  linked: readonly Item[];
  /** By the viewer, since the list was fetched. */
  written: readonly Item[];
  replyPages: readonly { parentId: string; items: readonly Item[]; next: string | null }[];
  news?: { openedAt: number; changed: readonly Item[]; gone: readonly Dated[] };
  revealedIds: readonly string[];
  withOwnChanges: (comment: Item) => Item | null;
};

/** The newest word on each comment that is still there, by id. */
function latestOf<Item extends Shown>(sources: ThreadSources<Item>): Map<string, Item> {
  const { listed, linked, written, replyPages, news, withOwnChanges } = sources;
  const replies = replyPages.flatMap(({ items }) => items);
  const latest = new Map<string, Item>();
  for (const comment of [written, listed, linked, replies, news?.changed ?? []].flat()) {
    if (comment.fetchedAt >= (latest.get(comment.id)?.fetchedAt ?? 0))
      latest.set(comment.id, comment);
  }
  for (const { id, fetchedAt } of news?.gone ?? []) {
    if (fetchedAt >= (latest.get(id)?.fetchedAt ?? 0)) latest.delete(id);
  }
  for (const [id, comment] of latest) {
    const changed = withOwnChanges(comment);
    if (changed) latest.set(id, changed);
    else latest.delete(id);
  }
  return latest;
}

function belongs<Item extends Shown>(comment: Item, sources: ThreadSources<Item>): boolean {
  const { filter, viewerId, creatorId } = sources;
  if (filter === null) return !comment.deleted;
  // A question stays among the unanswered while its new answer is read.
  const placed = { ...comment, answerIds: [], authorId: comment.author?.id ?? null, creatorId };
  return isInList(placed, filter, viewerId);
}

/** Unopened, a comment shows the creator's answer, my own replies and the one that a link names. */
function repliesShown<Item extends Shown>(
  latest: Map<string, Item>,
  { linked, written, replyPages }: ThreadSources<Item>,
): Map<string, Item[]> {
  const asked = [linked, written, ...replyPages.map(({ items }) => items)].flat();
  const askedIds = new Set(asked.map(({ id }) => id));
  const completeIds = replyPages.filter(({ next }) => next === null).map((page) => page.parentId);
  const byParent = new Map<string, Item[]>();
  for (const reply of latest.values()) {
    const { id, parentId, deleted } = reply;
    if (parentId === null || deleted) continue;
    const isAnswer = latest.get(parentId)?.answerIds[0] === id;
    if (!isAnswer && !askedIds.has(id) && !completeIds.includes(parentId)) continue;
    byParent.set(parentId, [...(byParent.get(parentId) ?? []), reply]);
  }
  return byParent;
}

function oldestFirst(first: Shown, second: Shown): number {
  return Number(!!first.pending) - Number(!!second.pending) || first.createdAt - second.createdAt;
}

/**
 * Lays a thread out as one flat list. Pages keep their order; the linked comment, mine and pins go
 * before them. Others' new comments are only named, in `newIds`, until they are revealed.
 */
export function layOutThread<Item extends Shown>(
  sources: ThreadSources<Item>,
): { rows: ThreadRow<Item>[]; newIds: string[] } {
  const { filter, listed, linked, written, news, revealedIds, replyPages } = sources;
  const latest = latestOf(sources);
  const current = (ids: readonly string[]): Item[] =>
    [...new Set(ids)].flatMap((id) => latest.get(id) ?? []).filter((c) => belongs(c, sources));
  const idsOf = (comments: readonly Shown[] = []): string[] => comments.map(({ id }) => id);

  const changed = filter === null ? [] : current(idsOf(news?.changed));
  const added = filter === null ? [] : current([...idsOf(written), ...revealedIds]);
  const paged = current(idsOf(listed));
  const pins = [...paged, ...changed].filter(({ pinnedAt }) => pinnedAt > 0);
  const heads = new Set([
    ...linked.slice(0, 1).flatMap(({ id }) => latest.get(id) ?? []),
    ...added.sort(oldestFirst).reverse(),
    ...pins.sort((first, second) => second.pinnedAt - first.pinnedAt),
    ...paged,
  ]);

  const repliesByParent = repliesShown(latest, sources);
  const rows = [...heads].flatMap((comment): ThreadRow<Item>[] => {
    const { id, replyCount } = comment;
    const replies = (repliesByParent.get(id) ?? []).sort(oldestFirst);
    const counted = replies.filter(({ state, pending }) => state === 'shown' && !pending);
    const count = Math.max(0, replyCount - counted.length);
    if (comment.deleted && count + replies.length === 0) return [];
    const hasEnd = count > 0 || replyPages.some(({ parentId }) => parentId === id);
    return [
      { type: 'comment', id, comment },
      ...replies.map((reply) => ({
        type: 'reply' as const,
        id: `${id}/${reply.id}`,
        comment: reply,
      })),
      ...(hasEnd ? [{ type: 'more' as const, id: `${id}/`, parentId: id, count }] : []),
    ];
  });
  const fresh = changed.filter((c) => c.createdAt > (news?.openedAt ?? 0) && !heads.has(c));
  return { rows, newIds: idsOf(fresh) };
}

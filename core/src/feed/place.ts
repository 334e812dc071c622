import { POSTS_FETCHED_AHEAD } from './caching';

type Listed = { id: string };

/** Where a pager stands once its list has changed: on the same post, or the next if it left. */
export function placeAfterChange(
  before: readonly Listed[],
  after: readonly Listed[],
  index: number,
): number {
  const places = new Map(after.map(({ id }, place) => [id, place]));
  const passed = before.slice(0, index).flatMap(({ id }) => places.get(id) ?? []);
  return places.get(before[index]?.id ?? '') ?? (passed.at(-1) ?? -1) + 1;
}

const KEPT_FOR_OFFLINE = 40;

/** The feed to show offline: this scroll as far as it was fetched ahead, then earlier scrolls. */
export function offlineFeed<Post extends Listed>(
  scroll: readonly Post[],
  index: number,
  earlier: readonly Post[],
): Post[] {
  const reached = scroll.slice(0, index + 1 + POSTS_FETCHED_AHEAD).slice(-KEPT_FOR_OFFLINE);
  const ids = new Set(reached.map(({ id }) => id));
  return [...reached, ...earlier.filter(({ id }) => !ids.has(id))].slice(0, KEPT_FOR_OFFLINE);
}

import type { SearchDocument } from './document';
import type { Match } from './match';
import { Order, type SortKey } from './order';
import type { Outcome } from './outcomes';
import type { SearchIndex } from './search-index';

const LOWEST = 1;
const HIGHEST = -1;

function column(sign: SortKey['sign'], values: ArrayLike<number>): SortKey {
  return { values, isColumn: true, sign };
}

function own(sign: SortKey['sign'], values: Int32Array): SortKey {
  return { values, isColumn: false, sign };
}

export function contentOrder<Document extends SearchDocument>(
  { index, candidates, scores, missingCounts, loosened, accepts, query: { sort } }: Match<Document>,
  group?: 'recipes' | 'videos',
  outcome?: Outcome,
): Order<Document> {
  const { createdAt, minutes, needs, popularity, roughPopularity } = index.columns;
  const keys = loosened ? [own(HIGHEST, loosened.closeness)] : [];
  if (missingCounts) keys.push(own(LOWEST, missingCounts));
  if (sort === 'most-saved') keys.push(column(HIGHEST, popularity));
  if (sort === 'quickest') keys.push(column(LOWEST, minutes));
  if (scores && (sort === 'quickest' || sort === 'relevance')) keys.push(own(HIGHEST, scores));
  // Of two recipes that lack as much, the one that needs more uses more of the pantry.
  if (sort === 'relevance' && missingCounts) keys.push(column(HIGHEST, needs));
  if (sort === 'relevance') keys.push(column(HIGHEST, roughPopularity));
  keys.push(column(HIGHEST, createdAt));
  return new Order(index, candidates, keys, (at) => accepts(at, group, outcome));
}

/** Whatever the sort: the exact handle, then names, then those who cook most of what was asked. */
export function creatorOrder<Document extends SearchDocument>(
  index: SearchIndex<Document>,
  profileScores: ReadonlyMap<number, number>,
  dishCounts: ReadonlyMap<number, number> = new Map(),
): Order<Document> {
  const slots = Int32Array.from(new Set([...profileScores.keys(), ...dishCounts.keys()]));
  const keys = [profileScores, dishCounts].map((bySlot) =>
    own(
      HIGHEST,
      slots.map((slot) => bySlot.get(slot) ?? 0),
    ),
  );
  return new Order(index, slots, [...keys, column(HIGHEST, index.columns.roughPopularity)]);
}

import { corrected } from './correction';
import type { SearchDocument } from './document';
import { chosenFilters, removeFilter, type SearchFilter } from './filter';
import { anyDish } from './match';
import type { Allowed } from './pattern';
import { searchQuerySchema, type SearchQuery, type SearchQueryInput } from './query';
import { readChips } from './read-query';
import type { SearchIndex } from './search-index';

/** What a cook gives up soonest comes first, and what may guard their health comes last. */
const EASIEST_FIRST: SearchFilter['kind'][] = [
  'time',
  'rating',
  'hashtag',
  'cuisine',
  'creator',
  'handle',
  'with',
  'diet',
  'without',
];

/** `query` is the search without the filter, and `witnesses` show that it has results. */
type FilterToDrop<Document> = { filter: SearchFilter; query: SearchQuery; witnesses: Document[] };

/** For an empty search, a filter without which it finds something. */
export function filterToDrop<Document extends SearchDocument>(
  index: SearchIndex<Document>,
  input: SearchQueryInput,
  allowed: Allowed<Document>,
): FilterToDrop<Document> | null {
  const asked = searchQuerySchema.parse(input);
  const looser = [
    ...chosenFilters(asked).map((filter) => ({ filter, query: removeFilter(asked, filter) })),
    ...readChips(asked).map(({ filter, textWithout }) => ({
      filter,
      query: { ...asked, text: textWithout },
    })),
  ].sort((a, b) => EASIEST_FIRST.indexOf(a.filter.kind) - EASIEST_FIRST.indexOf(b.filter.kind));
  for (const { filter, query } of looser) {
    const { found, witnesses } = corrected({ index, allowed }, query);
    const dish = anyDish(found);
    if (dish) return { filter, query, witnesses: [dish, ...witnesses] };
  }
  return null;
}

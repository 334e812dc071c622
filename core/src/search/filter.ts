import { z } from 'zod';
import { cuisineIdSchema, type CuisineId } from '../cuisine';
import { dietIdSchema } from '../diet';
import { SEARCH_LIMITS, type SearchQuery } from './query';

/** Offered before the rest, wherever cuisines are chosen or browsed. */
export const COMMON_CUISINES: readonly CuisineId[] = [
  'italian',
  'mexican',
  'indian',
  'chinese',
  'japanese',
  'thai',
  'middle-eastern',
  'french',
  'spanish',
  'american',
  'african',
];

export const searchFilterSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['with', 'without', 'creator', 'handle', 'hashtag']),
    value: z.string(),
  }),
  z.object({ kind: z.literal('cuisine'), value: cuisineIdSchema }),
  z.object({ kind: z.literal('diet'), value: dietIdSchema }),
  z.object({ kind: z.enum(['time', 'rating']), value: z.number() }),
]);
export type SearchFilter = z.infer<typeof searchFilterSchema>;

/** A filter that was read from the text. */
export const searchChipSchema = z.object({
  filter: searchFilterSchema,
  text: z.string(),
  start: z.int(),
  end: z.int(),
  /** What the box holds once the chip is removed. */
  textWithout: z.string(),
});
export type SearchChip = z.infer<typeof searchChipSchema>;

/** The filters that were chosen apart from the text. The avoid list is never among them. */
export function chosenFilters(query: SearchQuery): SearchFilter[] {
  const each = <Kind extends SearchFilter['kind'], Value>(kind: Kind, values: (Value | null)[]) =>
    values.flatMap((value) => (value === null ? [] : [{ kind, value }]));
  return [
    ...each('with', query.ingredients),
    ...each('without', query.without),
    ...each('cuisine', query.cuisines),
    ...each('diet', query.diets),
    ...each('creator', query.creators),
    ...each('time', [query.maxMinutes]),
    ...each('rating', [query.minRating]),
  ];
}

export function removeFilter(query: SearchQuery, filter: SearchFilter): SearchQuery {
  const keep = <Value>(kind: SearchFilter['kind'], values: Value[]): Value[] =>
    kind === filter.kind ? values.filter((value) => value !== filter.value) : values;
  return {
    ...query,
    ingredients: keep('with', query.ingredients),
    without: keep('without', query.without),
    cuisines: keep('cuisine', query.cuisines),
    diets: keep('diet', query.diets),
    creators: keep('creator', query.creators),
    maxMinutes: filter.kind === 'time' ? null : query.maxMinutes,
    minRating: filter.kind === 'rating' ? null : query.minRating,
  };
}

export function withoutFilters(query: SearchQuery): SearchQuery {
  return { ...chosenFilters(query).reduce(removeFilter, query), ingredientMatch: 'all' };
}

/** Searches for the chip's words instead of filtering by it. */
export function undoChip(query: SearchQuery, chip: SearchChip): SearchQuery {
  return { ...query, literals: [...query.literals, chip.text].slice(-SEARCH_LIMITS.literals) };
}

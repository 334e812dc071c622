import { z } from 'zod';
import { chosenFilters } from './filter';
import { searchGroupSchema, searchQuerySchema } from './query';

const searchLinkSchema = z.object({
  query: searchQuerySchema,
  group: searchGroupSchema.nullable().default(null),
  fromPantry: z.boolean().default(false),
});

/** A search as its address holds it. The pantry and the avoid list are private, so it names neither's items. */
export type SearchLink = z.infer<typeof searchLinkSchema>;

export type SearchParams = Record<string, string | string[] | undefined>;

export const NO_SEARCH: SearchLink = searchLinkSchema.parse({ query: {} });

/** Null if any part is not valid, since leaving a filter out would show what it was to hide. */
export function readSearchLink(params: SearchParams): SearchLink | null {
  const one = (name: string): string | undefined => [params[name]].flat().join() || undefined;
  const many = (name: string): string[] | undefined => one(name)?.split(',');
  const query = {
    text: one('text'),
    literals: many('words'),
    correctTypos: one('exact') === undefined,
    ingredients: many('with'),
    ingredientMatch: one('match'),
    without: many('without'),
    cuisines: many('cuisine'),
    diets: many('diet'),
    creators: many('creator'),
    maxMinutes: one('minutes') && Number(one('minutes')),
    sort: one('sort'),
  };
  const link = { query, group: one('group'), fromPantry: one('pantry') !== undefined };
  return searchLinkSchema.safeParse(link).data ?? null;
}

/** Names every parameter, so that setting them also clears those of the search before. */
export function searchParams({
  query,
  group,
  fromPantry,
}: SearchLink): Record<string, string | undefined> {
  const list = (items: string[]): string => items.map((item) => item.replace(/,/g, ' ')).join();
  const params = {
    text: query.text,
    words: list(query.literals),
    exact: !query.correctTypos && '1',
    with: list(query.ingredients),
    match: query.ingredientMatch !== 'all' && query.ingredientMatch,
    without: list(query.without),
    cuisine: list(query.cuisines),
    diet: list(query.diets),
    creator: list(query.creators),
    minutes: query.maxMinutes?.toString(),
    pantry: fromPantry && '1',
    sort: query.sort !== 'relevance' && query.sort,
    group,
  };
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, value || undefined]),
  );
}

/** How a recent or a saved search is kept. */
export function storedSearch(link: SearchLink): string {
  const params = Object.entries(searchParams({ ...link, group: null }));
  return new URLSearchParams(
    params.flatMap(([name, value]) => (value ? [[name, value]] : [])),
  ).toString();
}

export function readStoredSearch(stored: string): SearchLink | null {
  return readSearchLink(Object.fromEntries(new URLSearchParams(stored)));
}

export function asksForAnything({ query, fromPantry }: SearchLink): boolean {
  return fromPantry || query.text !== '' || chosenFilters(query).length > 0;
}

/** New text is corrected again, and words stay literal only while they are still there. */
export function withText(link: SearchLink, typed: string): SearchLink {
  const text = typed.trim();
  if (text === link.query.text) return link;
  const literals = link.query.literals.filter((literal) => text.includes(literal));
  const query = { ...link.query, text, literals, correctTypos: true };
  return { ...link, query, group: text === '' ? null : link.group };
}

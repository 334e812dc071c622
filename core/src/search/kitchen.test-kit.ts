import { recipeDocument, type SearchableRecipe, type SearchExtras } from './analyse';
import type { SearchDocument } from './document';
import { searchQuerySchema, type SearchQueryInput } from './query';
import { search, searchAll, type SearchResult } from './search';
import { SearchIndex } from './search-index';

export const everything = (): boolean => true;

/** A recipe's document, with its title as its id. */
export function dish(
  title: string,
  lines: string[] = [],
  details: Partial<SearchableRecipe> & SearchExtras = {},
): SearchDocument {
  const recipe: SearchableRecipe = {
    id: title,
    authorId: 'ana',
    createdAt: 0,
    title,
    description: '',
    language: null,
    cuisine: null,
    diets: [],
    totalMinutes: null,
    ingredients: lines.map((text) => ({ text, heading: text.endsWith(':') })),
    ...details,
  };
  return recipeDocument(recipe, details);
}

export function titlesFound(dishes: SearchDocument[], query: SearchQueryInput | string): string[] {
  const asked = typeof query === 'string' ? { text: query } : query;
  return searchAll(new SearchIndex(dishes), asked, everything).documents.map(({ title }) => title);
}

export function searchFor(
  index: SearchIndex,
  query: SearchQueryInput,
): SearchResult<SearchDocument> {
  return search(index, searchQuerySchema.parse(query), everything);
}

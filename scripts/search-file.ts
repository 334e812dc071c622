import {
  loadDictionary,
  recipeDocument,
  reworded,
  searchAll,
  SearchIndex,
  searchQuerySchema,
  type Correction,
  type SearchQueryInput,
} from '@cooking/core/search';
import { readRecipeFile } from './recipe-file';

/** `rewording` is what the app would offer if there are no titles. */
type FileSearch = (query: SearchQueryInput) => {
  titles: string[];
  correction: Correction | null;
  rewording?: string;
};

/** Searches a file's recipes as the app would. `error` names those that could not be read. */
export async function searchFile(
  file: string,
): Promise<{ find: FileSearch; error: string | null }> {
  const { recipes, error } = await readRecipeFile(file);
  await loadDictionary();
  const index = new SearchIndex(
    recipes.map(({ content, authorName, keywords }, at) =>
      recipeDocument(
        { ...content, id: String(at), authorId: authorName, createdAt: -at },
        { labels: keywords, author: { handle: authorName, displayName: authorName } },
      ),
    ),
  );
  const find: FileSearch = (query) => {
    const allowed = (): boolean => true;
    const { documents, correction } = searchAll(index, query, allowed);
    const other =
      documents.length > 0 ? null : reworded({ index, allowed }, searchQuerySchema.parse(query));
    return { titles: documents.map(({ title }) => title), correction, rewording: other?.text };
  };
  return { find, error };
}

import {
  filterToDrop,
  findingsOf,
  loadDictionary,
  recipeDocument,
  reworded,
  searchAll,
  searchClosest,
  SearchIndex,
  searchQuerySchema,
  type Correction,
  type ExclusionFinding,
  type SearchDocument,
  type SearchQueryInput,
} from '@cooking/core/search';
import { readRecipeFile } from './recipe-file';

/** A recipe that is not among the sure results, and the way to learn why. */
export type Judged = { title: string; findings: () => ExclusionFinding[] };

/** With no titles, the app would show the `closest` and offer the `rewording`. */
type FileSearch = (query: SearchQueryInput) => {
  titles: string[];
  doubtful: Judged[];
  heldBack?: Judged;
  correction: Correction | null;
  closest: { title: string; leftOut: string[] }[];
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
    const { documents, doubtful, heldBack, exclusions, correction } = searchAll(
      index,
      query,
      allowed,
    );
    const judged = ({ id, title }: SearchDocument): Judged => {
      const recipe = recipes[Number(id)];
      return {
        title,
        findings: () =>
          recipe ? findingsOf({ ...recipe.content, tags: recipe.keywords }, exclusions) : [],
      };
    };
    const found = {
      titles: documents.map(({ title }) => title),
      doubtful: doubtful.map(judged),
      heldBack: heldBack && judged(heldBack),
      correction,
      closest: [],
    };
    if (documents.length + doubtful.length > 0 || heldBack || filterToDrop(index, query, allowed))
      return found;
    const asked = searchQuerySchema.parse(query);
    const closest = searchClosest(index, asked, allowed)
      .hits('recipes')
      .map(({ document, explain }) => ({ title: document.title, leftOut: explain().leftOut }));
    return { ...found, closest, rewording: reworded({ index, allowed }, asked)?.text };
  };
  return { find, error };
}

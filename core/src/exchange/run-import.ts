import type { ImportedRecipe } from './cookbook-item';
import type { ImportItem, RecipeImport } from './open-import';

export type ImportResult =
  | {
      status: 'added' | 'already-there';
      id: string;
      remark?: 'photo-missing' | 'some-photos-missing' | 'photo-still-missing';
      /** Whether it went to the Removed shelf, where it had been. */
      removed?: boolean;
      /** What was added to a recipe that was there, and where the cook's own stayed. */
      merged?: string[];
      kept?: string[];
    }
  | { status: 'failed'; code: string };

export type ReportLine = ImportResult & {
  name: string;
  /** The id that it had in an archive of this app. */
  formerId: string | null;
};

export type ImportTarget = {
  batchSize: number;
  /** Its id in the cookbook, if it is known to be there with all that the file says of it. */
  idOf: (recipe: ImportedRecipe) => Promise<string | null>;
  /** Answers for each recipe in order, and never adds one twice. */
  add: (recipes: ImportedRecipe[]) => Promise<ImportResult[]>;
  /** Awaited between recipes: let the screen draw, or throw to cancel. */
  pause: () => Promise<void>;
};

async function reportOn(items: ImportItem[], target: ImportTarget): Promise<ReportLine[]> {
  const knownIds = await Promise.all(items.map(({ recipe }) => recipe && target.idOf(recipe)));
  const fresh = items.flatMap(({ recipe }, at) => (recipe && !knownIds[at] ? recipe : []));
  const results = fresh.length > 0 ? [...(await target.add(fresh))] : [];
  return items.map(({ recipe, problem }, at) => {
    if (!recipe) return { ...problem, status: 'failed', formerId: null };
    const id = knownIds[at];
    const result: ImportResult | undefined = id ? { status: 'already-there', id } : results.shift();
    if (!result) throw new Error('The cookbook did not answer for every recipe.');
    return { ...result, name: recipe.title, formerId: recipe.recipeId };
  });
}

/**
 * Adds what is new, and yields a line of the report for every item, a batch at a time. To resume
 * after it has thrown, give the number of lines so far as `from`.
 */
export async function* runImport(
  source: RecipeImport,
  target: ImportTarget,
  from = 0,
): AsyncGenerator<ReportLine[]> {
  const batch: ImportItem[] = [];
  for await (const item of source.items(from)) {
    await target.pause();
    if (batch.push(item) === target.batchSize) yield await reportOn(batch.splice(0), target);
  }
  if (batch.length > 0) yield await reportOn(batch, target);
}

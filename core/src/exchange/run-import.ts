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

export type ReadyBatch<Result> = {
  /** Answers for each in order, and never adds a recipe twice. */
  add: () => Promise<Result[]>;
  /** Called instead of `add` if the import stops first. */
  drop: () => void;
};

export type ImportTarget = {
  batchSize: number;
  /** Its id in the cookbook, if it is known to be there with all that the file says of it. */
  idOf: (recipe: ImportedRecipe) => Promise<string | null>;
  /** Does what can be done while the batch before is being added, such as uploading photos. */
  prepare: (recipes: ImportedRecipe[]) => Promise<ReadyBatch<ImportResult>>;
  /** Awaited between recipes: let the screen draw, or throw to cancel. */
  pause: () => Promise<void>;
};

function reportOn(
  items: ImportItem[],
  knownIds: (string | null)[],
  answers: ImportResult[],
): ReportLine[] {
  const results = [...answers];
  return items.map(({ recipe, problem }, at) => {
    if (!recipe) return { ...problem, status: 'failed', formerId: null };
    const id = knownIds[at];
    const result: ImportResult | undefined = id ? { status: 'already-there', id } : results.shift();
    if (!result) throw new Error('The cookbook did not answer for every recipe.');
    return { ...result, name: recipe.title, formerId: recipe.recipeId };
  });
}

async function prepare(items: ImportItem[], target: ImportTarget): Promise<ReadyBatch<ReportLine>> {
  const knownIds = await Promise.all(items.map(({ recipe }) => recipe && target.idOf(recipe)));
  const fresh = items.flatMap(({ recipe }, at) => (recipe && !knownIds[at] ? recipe : []));
  const ready = fresh.length > 0 ? await target.prepare(fresh) : null;
  return {
    add: async () => reportOn(items, knownIds, (await ready?.add()) ?? []),
    drop: () => ready?.drop(),
  };
}

async function* readyBatches(
  items: AsyncIterable<ImportItem>,
  target: ImportTarget,
): AsyncGenerator<ReadyBatch<ReportLine>, undefined> {
  const batch: ImportItem[] = [];
  for await (const item of items) {
    await target.pause();
    if (batch.push(item) === target.batchSize) yield await prepare(batch.splice(0), target);
  }
  if (batch.length > 0) yield await prepare(batch, target);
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
  const batches = readyBatches(source.items(from), target);
  let next = batches.next();
  try {
    for (let batch = (await next).value; batch; batch = (await next).value) {
      await target.pause();
      next = batches.next();
      // Its failure is thrown in its turn, after this batch has been reported.
      next.catch(() => undefined);
      yield await batch.add();
    }
  } finally {
    next.then(({ value }) => value?.drop()).catch(() => undefined);
  }
}

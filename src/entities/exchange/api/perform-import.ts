import { COOKBOOK_LIMITS, importedId } from '@cooking/core/cookbook';
import type { ImportedRecipe, ImportResult, ReadyBatch, ReportLine } from '@cooking/core/exchange';
import { type RecipeContent, withPhotos } from '@cooking/core/recipe';
import { addImported, findInCookbook, restoreShelves, syncCookbookOf } from '@/entities/cookbook';
import { loadEngine, openJob, pausing } from './engine';
import type { ImportJob } from './import-job';
import { releasePhoto, type Uploaded, uploadPhotos } from './import-photos';

function withUploaded(content: RecipeContent, photos: Uploaded[] = []): RecipeContent {
  const stepIds = photos.map(({ stepId }) => stepId);
  return withPhotos(
    content,
    photos.map(({ path }) => path),
    stepIds,
  );
}

type Batch = {
  recipes: ImportedRecipe[];
  known: Awaited<ReturnType<typeof findInCookbook>>[];
  paths: Map<ImportedRecipe, Uploaded[]>;
};

async function addBatch(uid: string, { recipes, known, paths }: Batch): Promise<ImportResult[]> {
  const outcomes = await addImported(
    uid,
    recipes.map((recipe) => ({
      ...recipe,
      content: recipe.content && withUploaded(recipe.content, paths.get(recipe)),
    })),
  );
  return recipes.flatMap((recipe, at): ImportResult | [] => {
    const [answer, uploaded = []] = [outcomes[at], paths.get(recipe)];
    if (!answer) return [];
    if (answer.outcome === 'refused') {
      uploaded.forEach(releasePhoto);
      return { status: 'failed', code: answer.code };
    }
    const { outcome: status, ...facts } = answer;
    const isNewCopy =
      status === 'added' && !known[at] && answer.id === importedId(uid, recipe.fingerprint);
    if (!isNewCopy && !answer.merged?.includes('photos')) uploaded.forEach(releasePhoto);
    const result = {
      status,
      ...facts,
      ...(status === 'added' && recipe.removed && { removed: true }),
    };
    if (recipe.photos.length === uploaded.length) return result;
    if (known[at]?.takesPhotos) return { ...result, remark: 'photo-still-missing' };
    if (!isNewCopy) return result;
    return { ...result, remark: uploaded.length > 0 ? 'some-photos-missing' : 'photo-missing' };
  });
}

async function prepareBatch(
  uid: string,
  recipes: ImportedRecipe[],
  signal: AbortSignal,
): Promise<ReadyBatch<ImportResult>> {
  const known = await Promise.all(
    recipes.map((one) => findInCookbook(uid, one, one.photos.length)),
  );
  const wantingPhotos = recipes.filter((_, at) => known[at]?.takesPhotos ?? true);
  const paths = await uploadPhotos(uid, wantingPhotos, signal);
  return {
    add: () => addBatch(uid, { recipes, known, paths }),
    drop: () => [...paths.values()].flat().forEach(releasePhoto),
  };
}

type Run = {
  job: ImportJob;
  /** The lines of an earlier run, after which this one starts. */
  report: readonly ReportLine[];
  signal: AbortSignal;
  onLines: (lines: ReportLine[], from: number) => Promise<void>;
};

export async function performImport(
  uid: string,
  { job, report, signal, onLines }: Run,
): Promise<void> {
  const [{ runImport }, source] = await Promise.all([
    loadEngine(),
    openJob(job, signal),
    syncCookbookOf(uid),
  ]);
  await restoreShelves(uid, { collections: source.collections, savedVideos: [] });
  const target = {
    batchSize: COOKBOOK_LIMITS.importBatch,
    idOf: async (recipe: ImportedRecipe) => {
      const known = await findInCookbook(uid, recipe, recipe.photos.length);
      return known && !known.differs && !known.restores ? known.id : null;
    },
    prepare: (recipes: ImportedRecipe[]) => prepareBatch(uid, recipes, signal),
    pause: pausing(signal),
  };
  const all = [...report];
  for await (const lines of runImport(source, target, all.length)) {
    await onLines(lines, all.length);
    all.push(...lines);
  }
  await target.pause();
  const newIds = all.flatMap((line) =>
    line.formerId && 'id' in line ? [[line.formerId, line.id] as const] : [],
  );
  await restoreShelves(uid, source, new Map(newIds));
  await syncCookbookOf(uid);
}

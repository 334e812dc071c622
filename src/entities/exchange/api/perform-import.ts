import { COOKBOOK_LIMITS, importedId } from '@cooking/core/cookbook';
import type { ImportedRecipe, ImportResult, ReportLine } from '@cooking/core/exchange';
import { removeMedia } from '@cooking/core/media';
import { RECIPE_LIMITS, type RecipeContent, withPhotos } from '@cooking/core/recipe';
import { addImported, findInCookbook, restoreShelves, syncCookbookOf } from '@/entities/cookbook';
import { callStep, wish } from '@/modules/outbox';
import { loadEngine, openJob, pausing } from './engine';
import type { ImportJob } from './import-job';
import { importPhoto } from './import-photo';

const PHOTOS_AT_ONCE = 6;

/** The server keeps the file if a recipe turns out to show it. */
function releasePhoto({ path }: Uploaded): void {
  void wish({ key: `import-photo/${path}`, value: null, steps: [callStep(removeMedia, { path })] });
}

type Uploaded = { path: string; stepId?: string };

async function uploadPhotos(
  uid: string,
  recipes: ImportedRecipe[],
  signal: AbortSignal,
): Promise<Map<ImportedRecipe, Uploaded[]>> {
  const pause = pausing(signal);
  const paths = new Map<ImportedRecipe, Uploaded[]>();
  const waiting = [...recipes];
  const uploaders = Array.from({ length: PHOTOS_AT_ONCE }, async () => {
    for (let recipe = waiting.shift(); recipe; recipe = waiting.shift()) {
      const uploaded: Uploaded[] = [];
      paths.set(recipe, uploaded);
      for (const photo of recipe.photos.slice(0, 1 + RECIPE_LIMITS.morePhotos)) {
        const path = await importPhoto(uid, photo, signal);
        if (path) uploaded.push({ path, stepId: photo.stepId });
        await pause();
      }
    }
  });
  const failure = (await Promise.allSettled(uploaders)).find((end) => end.status === 'rejected');
  if (!failure) return paths;
  [...paths.values()].flat().forEach(releasePhoto);
  throw failure.reason;
}

function withUploaded(content: RecipeContent, photos: Uploaded[] = []): RecipeContent {
  const stepIds = photos.map(({ stepId }) => stepId);
  return withPhotos(
    content,
    photos.map(({ path }) => path),
    stepIds,
  );
}

async function addBatch(
  uid: string,
  recipes: ImportedRecipe[],
  signal: AbortSignal,
): Promise<ImportResult[]> {
  const known = await Promise.all(
    recipes.map((one) => findInCookbook(uid, one, one.photos.length)),
  );
  const wantingPhotos = recipes.filter((_, at) => known[at]?.takesPhotos ?? true);
  const paths = await uploadPhotos(uid, wantingPhotos, signal);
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
    add: (recipes: ImportedRecipe[]) => addBatch(uid, recipes, signal),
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

import { keepingLatest, readDocument } from './archive/archive';
import { type ByteSource, readWhole } from './archive/byte-source';
import { type Place, surveyArchive } from './archive/survey';
import { isZip } from './archive/zip';
import type { ImportedRecipe, ReadRecipe, Shelves } from './cookbook-item';
import { documentOfBytes, type Found } from './formats/document';
import { foreignKindOf, SIGNATURE_BYTES } from './formats/foreign-files';
import { importedPhotos } from './imported-photos';
import { ENGLISH_IMPORT_LABELS, type ImportLabels } from './labels';
import {
  IMPORT_LIMITS,
  type ImportProblem,
  mayHoldRecipes,
  orRefuse,
  problemOf,
  refusal,
  requireImportableSize,
} from './problem';

export type ImportItem =
  { recipe: ImportedRecipe; problem: null } | { recipe: null; problem: ImportProblem };

export type RecipeImport = Shelves & {
  /** How many items there are, counting those that will turn out unreadable. */
  total: number;
  /** The files of an archive and the rows of a table that give no recipe, the doubtful first. */
  leftOut: ImportProblem[];
  /** The same items in the same order each time. To cancel, stop iterating; to resume, give `from`. */
  items: (from?: number) => AsyncGenerator<ImportItem>;
};

export type ImportFile = ByteSource & {
  /** A format is told from the contents. The name settles doubts, and titles a Cooklang recipe. */
  name: string;
  /** Where it was fetched from, if it was. */
  address?: string;
  /** The `Content-Type` that it came with, which may name its encoding. */
  contentType?: string;
};

export type ImportOptions = {
  labels?: ImportLabels;
  /** Awaited between entries while they are counted: let the screen draw, or throw to cancel. */
  pause?: () => Promise<void>;
};

type Pending = { name: string; place?: Place; find: () => Promise<Found | undefined> };
type Contents = {
  pending: (Pending | ImportProblem)[];
  leftOut: ImportProblem[];
  shelves?: Shelves;
};
type Pause = NonNullable<ImportOptions['pause']>;

async function contentsOfDocument(file: ImportFile, pause: Pause): Promise<Contents> {
  const { name, address, contentType, size } = file;
  // A scanned cookbook is refused as a PDF, not for its size.
  const foreign = foreignKindOf(await file.read(0, Math.min(size, SIGNATURE_BYTES)), name);
  if (foreign) throw refusal(foreign);
  const origin = { name, address, contentType, pause };
  const { recipes, others = [], shelves } = await documentOfBytes(await readWhole(file), origin);
  return {
    shelves,
    pending: recipes.map((found) => ({ name, find: async () => found })),
    leftOut: others.map((other) => ({ code: 'no-recipe', name: other })),
  };
}

async function contentsOfArchive(zip: ImportFile, pause: Pause): Promise<Contents> {
  const { places, ...facts } = await surveyArchive(zip, pause);
  const documentAt = keepingLatest(readDocument);
  const pendingAt = (place: Place): Pending => ({
    place,
    name: place.entry.path,
    find: async () => (await documentAt(place.archive, place.entry)).recipes[place.position],
  });
  return { ...facts, pending: places.map((place) => ('code' in place ? place : pendingAt(place))) };
}

async function namingRefusals<T>(name: string, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    const problem = problemOf(error, name);
    throw refusal(problem.code, problem.name);
  }
}

async function read(pending: Pending, labels: ImportLabels): Promise<ReadRecipe> {
  const found = await pending.find();
  if (!found) throw refusal('no-recipe');
  return namingRefusals(found.title, async () => orRefuse('damaged', () => found.read(labels)));
}

async function itemOf(pending: Pending | ImportProblem, labels: ImportLabels): Promise<ImportItem> {
  if ('code' in pending) return { recipe: null, problem: pending };
  try {
    const recipe = await read(pending, labels);
    const reread = async (): Promise<ReadRecipe['photos']> => (await read(pending, labels)).photos;
    const photos = importedPhotos(recipe.photos, reread, pending.place);
    return { recipe: { ...recipe, photos }, problem: null };
  } catch (error) {
    return { recipe: null, problem: problemOf(error, pending.name) };
  }
}

function contentsOfFile(file: ImportFile, pause: Pause): Promise<Contents> {
  return namingRefusals(file.name, async () => {
    requireImportableSize(file);
    const contents = await ((await isZip(file)) ? contentsOfArchive : contentsOfDocument)(
      file,
      pause,
    );
    if (contents.pending.length > IMPORT_LIMITS.recipes) throw refusal('too-many-recipes');
    if (contents.shelves || contents.pending.some((one) => 'find' in one)) return contents;
    const cause = contents.pending[0] ?? contents.leftOut.find(mayHoldRecipes);
    throw cause && 'code' in cause ? refusal(cause.code, cause.name) : refusal('no-recipe');
  });
}

/** Finds and counts the files' recipes. Throws a refusal if nothing can be imported. */
export async function openImport(
  files: readonly ImportFile[],
  { labels = ENGLISH_IMPORT_LABELS, pause = async () => undefined }: ImportOptions = {},
): Promise<RecipeImport> {
  const all: Contents[] = [];
  const refusals: unknown[] = [];
  let total = 0;
  for (const file of files) {
    const contents = await contentsOfFile(file, pause).catch((error: unknown) => {
      refusals.push(error);
      return { pending: [problemOf(error, file.name)], leftOut: [] };
    });
    await pause();
    all.push(contents);
    total += contents.pending.length;
    if (total > IMPORT_LIMITS.recipes) throw refusal('too-many-recipes', file.name);
  }
  if (refusals.length === files.length) throw refusals[0] ?? refusal('no-recipe');

  const pending = all.flatMap((contents) => contents.pending);
  const leftOut = all.flatMap((contents) => contents.leftOut);
  return {
    total,
    leftOut: leftOut.sort((a, b) => Number(mayHoldRecipes(b)) - Number(mayHoldRecipes(a))),
    collections: all.flatMap(({ shelves }) => shelves?.collections ?? []),
    savedVideos: all.flatMap(({ shelves }) => shelves?.savedVideos ?? []),
    async *items(from = 0) {
      for (const next of pending.slice(from)) yield await itemOf(next, labels);
    },
  };
}

import { keepingLatest, readDocument } from './archive/archive';
import { type ByteSource, readWhole } from './archive/byte-source';
import { type Place, surveyArchive } from './archive/survey';
import { isZip } from './archive/zip';
import type { ImportedRecipe, ReadRecipe, Shelves } from './cookbook-item';
import { documentOfBytes, type Found, type RecipeDocument } from './formats/document';
import { importedPhotos } from './imported-photos';
import { ENGLISH_IMPORT_LABELS, type ImportLabels } from './labels';
import {
  IMPORT_LIMITS,
  type ImportProblem,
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
  /** The same items in the same order each time. To cancel, stop iterating; to resume, give `from`. */
  items: (from?: number) => AsyncGenerator<ImportItem>;
};

export type ImportFile = ByteSource & {
  /** Used only to report on it: a format is told from the contents. */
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
type Contents = { pending: (Pending | ImportProblem)[]; shelves?: Shelves };

function contentsOfDocument({ recipes, shelves }: RecipeDocument, name: string): Contents {
  return {
    shelves,
    pending: recipes.map((found) => ({ name, find: async () => found })),
  };
}

async function contentsOfArchive(zip: ByteSource, options: ImportOptions): Promise<Contents> {
  const { places, ...facts } = await surveyArchive(zip, options.pause ?? (async () => undefined));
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

function contentsOfFile(file: ImportFile, options: ImportOptions): Promise<Contents> {
  return namingRefusals(file.name, async () => {
    requireImportableSize(file);
    const contents = (await isZip(file))
      ? await contentsOfArchive(file, options)
      : contentsOfDocument(
          documentOfBytes(await readWhole(file), file.address, file.contentType),
          file.name,
        );
    if (contents.pending.length > IMPORT_LIMITS.recipes) throw refusal('too-many-recipes');
    if (contents.shelves || contents.pending.some((one) => 'find' in one)) return contents;
    const [cause] = contents.pending;
    throw cause && 'code' in cause ? refusal(cause.code, cause.name) : refusal('no-recipe');
  });
}

/** Finds and counts the files' recipes. Throws a refusal if nothing can be imported. */
export async function openImport(
  files: readonly ImportFile[],
  options: ImportOptions = {},
): Promise<RecipeImport> {
  const all: Contents[] = [];
  const refusals: unknown[] = [];
  let total = 0;
  for (const file of files) {
    const contents = await contentsOfFile(file, options).catch((error: unknown) => {
      refusals.push(error);
      return { pending: [problemOf(error, file.name)] };
    });
    await options.pause?.();
    all.push(contents);
    total += contents.pending.length;
    if (total > IMPORT_LIMITS.recipes) throw refusal('too-many-recipes', file.name);
  }
  if (refusals.length === files.length) throw refusals[0] ?? refusal('no-recipe');

  const pending = all.flatMap((contents) => contents.pending);
  return {
    total,
    collections: all.flatMap(({ shelves }) => shelves?.collections ?? []),
    savedVideos: all.flatMap(({ shelves }) => shelves?.savedVideos ?? []),
    async *items(from = 0) {
      for (const next of pending.slice(from))
        yield await itemOf(next, options.labels ?? ENGLISH_IMPORT_LABELS);
    },
  };
}

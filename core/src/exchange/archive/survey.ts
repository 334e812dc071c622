import type { Shelves } from '../cookbook-item';
import { documentOfBytes } from '../formats/document';
import { isPhotoName } from '../photo';
import { IMPORT_LIMITS, type ImportProblem, problemOf, refusal } from '../problem';
import { type Archive, type EntryReader, keepingLatest, openArchive } from './archive';
import { type ByteSource, readWhole } from './byte-source';
import { gzipSize } from './inflate';
import { isZip, type ZipEntry } from './zip';

/** Where a recipe lies: its file, its position there, and whether it has the file to itself. */
export type Place = { archive: Archive; entry: ZipEntry; position: number; alone: boolean };

export type Survey = {
  places: (Place | ImportProblem)[];
  shelves?: Shelves;
};

const ONE_RECIPE_FILE = /\.paprikarecipe$|(?:^|\/)(?:recipe\.json|\d+\.zip)$/i;
const DATA_FILE = /\.(?:json|jsonld|html?|zip|gz|paprikarecipes)$/i;
const TEXT_FILE = /(?:^|\/)(?!readme|licen[cs]e)[^/]*\.(?:txt|md)$/i;
const ENDS_THE_IMPORT = [
  'archive-too-large',
  'too-many-recipes',
  'newer-version',
  'mealie-backup',
  'encrypted',
];

/** Counts an archive's recipes and notes where each is, keeping none of them. */
export async function surveyArchive(zip: ByteSource, pause: () => Promise<void>): Promise<Survey> {
  const survey: Survey = { places: [] };
  const openers = Array.from({ length: IMPORT_LIMITS.nesting }, () =>
    keepingLatest((archive, entry) => archive.open(entry)),
  );
  let unpackedBytes = 0;

  function spend(bytes: number): void {
    unpackedBytes += Math.min(bytes, IMPORT_LIMITS.entryBytes);
    if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) throw refusal('archive-too-large');
  }

  function add(place: Place | ImportProblem): void {
    if (survey.places.push(place) > IMPORT_LIMITS.recipes) throw refusal('too-many-recipes');
  }

  async function visitEntry(
    archive: Archive,
    entry: ZipEntry,
    open: EntryReader<ByteSource>,
    depth: number,
  ): Promise<void> {
    // These hold their photos, and so nearly all of the archive: they are counted unopened.
    if (/\.paprikarecipe$/i.test(entry.path))
      return add({ archive, entry, position: 0, alone: true });
    if (isPhotoName(entry.path) && entry.size <= IMPORT_LIMITS.entryBytes) return;

    await pause();
    const file = await open(archive, entry);
    if (await isZip(file)) return visitZip(open.bind(null, archive, entry), depth + 1);
    const bytes = await readWhole(file);
    spend(gzipSize(bytes) ?? 0);
    const { recipes, shelves } = documentOfBytes(bytes);
    survey.shelves ??= shelves;
    if (recipes.length === 0 && ONE_RECIPE_FILE.test(entry.path)) throw refusal('no-recipe');
    for (const [position, { isPlainText }] of recipes.entries()) {
      if (!isPlainText || TEXT_FILE.test(entry.path))
        add({ archive, entry, position, alone: recipes.length === 1 });
    }
  }

  async function visitZip(source: () => Promise<ByteSource>, depth: number): Promise<void> {
    const open = openers[depth];
    if (!open) throw refusal('nested-too-deep');
    const archive = await openArchive(source);
    const evident = archive.entries.filter(({ path }) => ONE_RECIPE_FILE.test(path));
    if (evident.length > IMPORT_LIMITS.recipes) throw refusal('too-many-recipes');
    for (const entry of archive.entries) spend(entry.size);

    for (const entry of archive.entries) {
      try {
        await visitEntry(archive, entry, open, depth);
      } catch (error) {
        const problem = problemOf(error, entry.path);
        if (ENDS_THE_IMPORT.includes(problem.code)) throw error;
        const tooLarge = problem.code === 'entry-too-large';
        if (tooLarge) spend(Math.max(0, IMPORT_LIMITS.entryBytes - entry.size));
        // Other files, such as a PDF beside a recipe, were never meant to be recipes.
        if (tooLarge || DATA_FILE.test(entry.path) || TEXT_FILE.test(entry.path)) add(problem);
      }
    }
  }

  await visitZip(async () => zip, 0);
  return survey;
}

import type { Shelves } from '../cookbook-item';
import { foreignKindOfZip } from '../formats/foreign-files';
import { isPhotoName } from '../photo';
import { IMPORT_LIMITS, type ImportProblem, problemOf, refusal } from '../problem';
import {
  type Archive,
  documentOfEntry,
  type EntryReader,
  keepingLatest,
  openArchive,
} from './archive';
import { isThumbnail, photoNamesIn } from './archive-photos';
import { type ByteSource, readWhole } from './byte-source';
import { gzipSize } from './inflate';
import { isZip, type ZipEntry } from './zip';

/** Where a recipe lies: its file, its position there, and whether it has the file to itself. */
export type Place = { archive: Archive; entry: ZipEntry; position: number; alone: boolean };

export type Survey = {
  /** A problem here stands for a recipe that cannot be read. */
  places: (Place | ImportProblem)[];
  leftOut: ImportProblem[];
  shelves?: Shelves;
};

/** These hold their photos, and so nearly all of the archive: they are counted unopened. */
const SELF_CONTAINED_FILE = /\.(?:paprikarecipe|melarecipe|crumb)$/i;
const ONE_RECIPE_FILE = /\.(?:paprikarecipe|melarecipe|crumb)$|(?:^|\/)(?:recipe\.json|\d+\.zip)$/i;
const TEXT_FILE = /\.(?:txt|text|md|markdown)$/i;
/** What comes with a collection of recipes, and holds none. */
const HOUSEKEEPING_FILE = new RegExp(
  [
    String.raw`(?:^|/)_config\.ya?ml$`,
    String.raw`(?:^|/)(?:categories|tags|status|calendar|shopping\w*|settings|package(?:-lock)?|manifest|search)\.json$`,
    String.raw`(?:^|/)(?:\.git\w*|\.obsidian|node_modules)/`,
    String.raw`\.(?:s?css|js|svg|ico|conf|dtd|woff2?|ttf|eot|lock|toml)$`,
  ].join('|'),
  'i',
);
const TEMPLATE_FILE =
  /(?:^|\/)(?:_layouts|_includes|_?templates|archetypes)\/|(?:^|[/\s_-])template\.\w+$/i;
/** Mealie keeps a recipe's attachments here, and the recipe names them. */
const ATTACHMENT = /(?:^|\/)assets\/[^/]+\.pdf$/i;
const ENDS_THE_IMPORT = [
  'archive-too-large',
  'too-many-recipes',
  'newer-version',
  'mealie-backup',
  'encrypted',
];
const UNREADABLE = [
  'damaged',
  'entry-too-large',
  'nested-too-deep',
  'unsupported-compression',
  'recipe-too-long',
];

/** Counts an archive's recipes and notes where each is, keeping none of them. */
export async function surveyArchive(
  zip: ByteSource & { name: string },
  pause: () => Promise<void>,
): Promise<Survey> {
  const survey: Survey = { places: [], leftOut: [] };
  const openers = Array.from({ length: IMPORT_LIMITS.nesting }, () =>
    keepingLatest((archive, entry) => archive.open(entry)),
  );
  const usedPhotos = new Set<ZipEntry | string>();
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
    const { path } = entry;
    if (SELF_CONTAINED_FILE.test(path)) return add({ archive, entry, position: 0, alone: true });
    if (isPhotoName(path) && entry.size <= IMPORT_LIMITS.entryBytes) return;
    if (HOUSEKEEPING_FILE.test(path) || ATTACHMENT.test(path)) throw refusal('no-recipe');
    if (TEMPLATE_FILE.test(path)) throw refusal('template');

    await pause();
    const file = await open(archive, entry);
    if (await isZip(file)) return visitZip(open.bind(null, archive, entry), path, depth + 1);
    const bytes = await readWhole(file);
    spend(gzipSize(bytes) ?? 0);
    const {
      recipes,
      others = [],
      shelves,
      text = '',
    } = await documentOfEntry(archive, entry, bytes);
    survey.shelves ??= shelves;
    const isOtherText = recipes[0]?.isPlainText && !TEXT_FILE.test(path);
    if (!shelves && (recipes.length === 0 || isOtherText)) throw refusal('no-recipe');

    const alone = recipes.length === 1;
    for (const position of recipes.keys()) add({ archive, entry, position, alone });
    for (const name of others) survey.leftOut.push({ code: 'no-recipe', name });
    for (const name of photoNamesIn(text)) usedPhotos.add(name);
    if (alone) for (const photo of archive.photos.beside(path)) usedPhotos.add(photo);
  }

  async function visitZip(
    source: () => Promise<ByteSource>,
    name: string,
    depth: number,
  ): Promise<void> {
    const open = openers[depth];
    if (!open) throw refusal('nested-too-deep');
    const archive = await openArchive(source, pause);
    const paths = archive.entries.map(({ path }) => path);
    const foreign = foreignKindOfZip(paths, name);
    if (foreign) throw refusal(foreign);
    const evident = paths.filter((path) => ONE_RECIPE_FILE.test(path));
    if (evident.length > IMPORT_LIMITS.recipes) throw refusal('too-many-recipes');
    for (const entry of archive.entries) spend(entry.size);

    for (const entry of archive.entries) {
      try {
        await visitEntry(archive, entry, open, depth);
      } catch (error) {
        const problem = problemOf(error, entry.path);
        if (ENDS_THE_IMPORT.includes(problem.code)) throw error;
        if (problem.code === 'entry-too-large')
          spend(Math.max(0, IMPORT_LIMITS.entryBytes - entry.size));
        const isText = TEXT_FILE.test(entry.path) && problem.code === 'not-utf8-text';
        if (isText || UNREADABLE.includes(problem.code) || ONE_RECIPE_FILE.test(entry.path))
          add(problem);
        else survey.leftOut.push(problem);
      }
    }

    for (const photo of archive.entries) {
      if (!isPhotoName(photo.path) || isThumbnail(photo) || photo.size > IMPORT_LIMITS.entryBytes)
        continue;
      const isUsed = usedPhotos.has(photo) || usedPhotos.has(photoNamesIn(photo.path).at(-1) ?? '');
      if (!isUsed) survey.leftOut.push({ code: 'unused-photo', name: photo.path });
    }
  }

  await visitZip(async () => zip, zip.name, 0);
  return survey;
}

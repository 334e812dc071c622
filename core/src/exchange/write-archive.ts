import { deflateSync, strToU8, Zip, ZipPassThrough } from 'fflate';
import { photoStepsOf, withPhotos } from '../recipe';
import { DEFLATED } from './archive/zip';
import type { CookbookItem, Shelves } from './cookbook-item';
import { ARCHIVE_VERSION, OWN_KEY } from './formats/own-archive';
import type { Photo } from './photo';
import { IMPORT_LIMITS } from './problem';
import { schemaOrgOf } from './write-schema-org';

export type ArchiveWriter = {
  /** The main photo comes first. */
  add: (item: CookbookItem, photos: readonly Photo[]) => void;
  /** Whether one more recipe could take it past what an import accepts. */
  isFull: () => boolean;
  end: () => void;
};

/** A zip keeps every file's object to its end, so this one has no compressor's state on it. */
class WholeDeflatedFile extends ZipPassThrough {
  override compression = DEFLATED;

  protected override process(whole: Uint8Array): void {
    this.ondata(null, deflateSync(whole), true);
  }
}

/** Numbered, and of letters and digits alone, so that no title can clash or leave the folder. */
function folderName(number: number, title: string): string {
  const words =
    [...title]
      .slice(0, 50)
      .join('')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [number, ...words].join('-');
}

/** Hands each recipe's bytes to `write` as it is added, and keeps none of them. */
export function startArchive(shelves: Shelves, write: (chunk: Uint8Array) => void): ArchiveWriter {
  let size = 0;
  let count = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    size += chunk.length;
    write(chunk);
  });

  function addFile(file: ZipPassThrough, bytes: Uint8Array): void {
    zip.add(file);
    file.push(bytes, true);
  }

  function addJson(path: string, open: object, own: object): void {
    const record = { ...open, [OWN_KEY]: { version: ARCHIVE_VERSION, ...own } };
    addFile(new WholeDeflatedFile(path), strToU8(JSON.stringify(record, null, 2)));
  }

  function add(item: CookbookItem, photos: readonly Photo[]): void {
    const name = folderName(++count, item.title);
    if (!item.content) return addJson(`placeholders/${name}.json`, {}, { item });
    // A folder of recipe.json and full.jpg is Nextcloud Cookbook's layout, which others import.
    const names = photos.map(
      ({ extension }, at) => `${at ? `photo-${at + 1}` : 'full'}.${extension}`,
    );
    const image = names.length > 1 ? names : names[0];
    const folder = `${item.removed ? 'removed' : 'recipes'}/${name}`;
    const content = withPhotos(item.content, []);
    const steps = photoStepsOf(item.content);
    // With a photo out of reach, it is not known which of the others is which.
    const photoSteps = steps.some(Boolean) && steps.length === photos.length ? steps : undefined;
    addJson(
      `${folder}/recipe.json`,
      { ...schemaOrgOf(content, item), image },
      { item: { ...item, content }, photoSteps },
    );
    photos.forEach(({ bytes }, at) => addFile(new ZipPassThrough(`${folder}/${names[at]}`), bytes));
  }

  addJson('cookbook.json', {}, { shelves });
  return {
    add,
    isFull: () =>
      count >= IMPORT_LIMITS.recipes ||
      size > IMPORT_LIMITS.archiveBytes - IMPORT_LIMITS.entryBytes,
    end: () => zip.end(),
  };
}

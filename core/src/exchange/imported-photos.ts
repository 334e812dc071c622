import { readWhole } from './archive/byte-source';
import type { Place } from './archive/survey';
import type { ZipEntry } from './archive/zip';
import type { DraftPhoto } from './draft';
import { type ImportedPhoto, photoOf, photoOfBase64 } from './photo';
import { isWebAddress } from './plain-text';
import { refusal } from './problem';

type Reread = () => Promise<DraftPhoto[]>;

/** One that the recipe names and that did not come with it, so that the report says so. */
const MISSING: ImportedPhoto = { kind: 'file', load: () => Promise.reject(refusal('damaged')) };

/** Reads the recipe again when asked, so that holding on to a recipe holds none of its bytes. */
function embeddedPhoto(reread: Reread, index: number): ImportedPhoto {
  return {
    kind: 'file',
    async load() {
      const photo = (await reread())[index];
      if (!photo || !('base64' in photo)) throw refusal('damaged');
      return photoOfBase64(photo.base64);
    },
  };
}

function archivedPhoto({ archive }: Place, entry: ZipEntry): ImportedPhoto {
  return { kind: 'file', load: async () => photoOf(await readWhole(await archive.open(entry))) };
}

/** The photos that came with a recipe or, where none did, their web addresses. */
export function importedPhotos(
  photos: DraftPhoto[],
  reread: Reread,
  place?: Place,
): ImportedPhoto[] {
  const entries = new Set<ZipEntry>();
  const files: ImportedPhoto[] = [];
  const links: ImportedPhoto[] = [];
  const missing: ImportedPhoto[] = [];
  photos.forEach((photo, index) => {
    const { stepId } = photo;
    if ('base64' in photo) return void files.push({ ...embeddedPhoto(reread, index), stepId });
    const entry = place?.archive.photos.named(place.entry.path, photo.reference);
    if (!place || !entry) {
      if (isWebAddress(photo.reference)) links.push({ kind: 'link', url: photo.reference, stepId });
      else missing.push(MISSING);
    } else if (!entries.has(entry)) {
      entries.add(entry);
      files.push({ ...archivedPhoto(place, entry), stepId });
    }
  });

  // Mealie and Nextcloud keep the main photo beside the recipe, which names another or none.
  const lacksMain = place?.alone && files.every(({ stepId }) => stepId);
  const beside = lacksMain ? place.archive.photos.beside(place.entry.path) : [];
  const unnamed = beside.flatMap((entry) =>
    place && !entries.has(entry) ? archivedPhoto(place, entry) : [],
  );
  if (unnamed.length + files.length === 0) return links.length > 0 ? links : missing;
  const ofSteps = links.filter(({ stepId }) => stepId);
  return [...unnamed, ...files, ...ofSteps, ...(unnamed.length > 0 ? [] : missing)];
}

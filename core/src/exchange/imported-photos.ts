import { readWhole } from './archive/byte-source';
import type { Place } from './archive/survey';
import type { DraftPhoto } from './draft';
import { type ImportedPhoto, photoOf, photoOfBase64 } from './photo';
import { isWebAddress } from './plain-text';
import { refusal } from './problem';

type Reread = () => Promise<DraftPhoto[]>;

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

function archivedPhotos({ archive, entry, alone }: Place, references: string[]): ImportedPhoto[] {
  const named = references.flatMap(
    (reference) => archive.photos.named(entry.path, reference) ?? [],
  );
  return (named.length > 0 || !alone ? named : archive.photos.beside(entry.path)).map((photo) => ({
    kind: 'file',
    load: async () => photoOf(await readWhole(await archive.open(photo))),
  }));
}

/** The photos that came with a recipe or, where none did, their web addresses. */
export function importedPhotos(
  photos: DraftPhoto[],
  reread: Reread,
  place?: Place,
): ImportedPhoto[] {
  const references = photos.flatMap((photo) => ('reference' in photo ? photo.reference : []));
  const files = [
    ...photos.flatMap((photo, index) => ('base64' in photo ? embeddedPhoto(reread, index) : [])),
    ...(place ? archivedPhotos(place, references) : []),
  ];
  if (files.length > 0) return files;
  return references.filter(isWebAddress).map((url) => ({ kind: 'link', url }));
}

import { onlineManager } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import { deviceTable, type DeviceTable, type Row } from '@/modules/device-store';
import { deviceMediaStore, sharedMediaUrl } from '@/modules/media-store';
import { useOutbox } from '@/modules/outbox';
import { useCookbookStore } from './cookbook-store';

// An image cache may be emptied and holds only what was scrolled past, so the cookbook keeps files.

const AT_ONCE = 4;

const listOf = (uid: string): DeviceTable<string> => deviceTable(uid, 'cookbook-pictures.v1');

/** In the account's own folder, which signing out erases. */
export function keptPathOf(uid: string, path: string): string {
  return `${uid}/kept-${path.replace('/', '-')}`;
}

export async function readKeptPictures(uid: string): Promise<Set<string>> {
  return new Set(await listOf(uid).readAll());
}

async function record(uid: string, rows: Row<string | null>[], closed: AbortSignal): Promise<void> {
  if (rows.length === 0 || closed.aborted) return;
  const keptPictures = new Set(useCookbookStore.getState().keptPictures);
  for (const [path, kept] of rows) {
    if (kept) keptPictures.add(path);
    else keptPictures.delete(path);
  }
  useCookbookStore.setState({ keptPictures });
  await listOf(uid).write(rows);
}

/** Null when the file is out of reach. */
export async function downloadPicture(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
  try {
    const response = await fetch(sharedMediaUrl(path));
    return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
  } catch {
    return null;
  }
}

/** Fetches the pictures that the device lacks, and removes those that nothing shows any more. */
export async function keepPictures(uid: string, closed: AbortSignal): Promise<void> {
  if (closed.aborted) return;
  const { items, keptPictures } = useCookbookStore.getState();
  const wanted = new Set<string>();
  for (const { saved, own, face } of items.values()) {
    if ((saved || own) && face?.picturePath) wanted.add(face.picturePath);
  }
  const unwanted = [...keptPictures].filter((path) => !wanted.has(path));
  await record(
    uid,
    unwanted.map((path) => [path, null]),
    closed,
  );
  for (const path of unwanted) await deviceMediaStore.remove(keptPathOf(uid, path));

  const { uploads } = useOutbox.getState();
  const missing = [...wanted].filter((path) => !keptPictures.has(path) && !uploads.has(path));
  for (const paths of chunk(missing, AT_ONCE)) {
    if (closed.aborted || !onlineManager.isOnline()) return;
    const rows = paths.map(async (path): Promise<Row<string>[]> => {
      const bytes = await downloadPicture(path);
      if (!bytes || closed.aborted) return [];
      await deviceMediaStore.put(keptPathOf(uid, path), { bytes });
      return [[path, path]];
    });
    await record(uid, (await Promise.all(rows)).flat(), closed);
  }
}

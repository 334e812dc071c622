import { Refusal } from '@cooking/core/contract';
import type { ImportItem } from '@cooking/core/exchange';
import { findInCookbook } from '@/entities/cookbook';
import type { PickedFile } from '@/modules/files';
import { deviceMediaStore, type MediaFile } from '@/modules/media-store';
import { fetchBytes } from '@/modules/web-fetch';
import { translate } from '@/shared/i18n';
import { loadEngine, openJob, pausing } from './engine';
import { storeJob, type ImportJob } from './import-job';

const PREVIEWED = 50;
const LONGEST_SHARED_LINK = 500;

export type ImportInput = { files: PickedFile[] } | { address: string } | { text: string };

export type PreviewItem = ImportItem & { id: string; known: 'already-there' | 'will-merge' | null };
export type ImportPreview = { job: ImportJob; total: number; items: PreviewItem[] };

type Arrival = { name: string; address?: string; contentType?: string; contents: MediaFile };

async function arrivalsOf(input: ImportInput, signal: AbortSignal): Promise<Arrival[]> {
  const { IMPORT_LIMITS, requireImportableSize, webAddressIn } = await loadEngine();
  if ('files' in input) {
    input.files.forEach(requireImportableSize);
    return input.files.map(({ name, uri }) => ({ name, contents: { uri } }));
  }
  const typed = ('text' in input ? input.text : input.address).trim();
  const mayBeLink =
    'address' in input || (typed.length < LONGEST_SHARED_LINK && !/[\n{<]/.test(typed));
  const address = mayBeLink ? webAddressIn(typed) : null;
  if (address) {
    const { bytes, contentType } = await fetchBytes(address, {
      mostBytes: IMPORT_LIMITS.entryBytes,
      signal,
    });
    return [{ name: address, address, contentType, contents: { bytes } }];
  }
  if ('address' in input) throw new Refusal<string>('not-an-address');
  return [
    {
      name: translate('exchange.textLabel'),
      contentType: 'text/plain; charset=utf-8',
      contents: { bytes: new TextEncoder().encode(typed) },
    },
  ];
}

/** Copies the input to where the app can find it again, and reads its first recipes. */
export async function prepareImport(
  uid: string,
  input: ImportInput,
  signal: AbortSignal,
): Promise<ImportPreview> {
  const pause = pausing(signal);
  const copies = (await arrivalsOf(input, signal)).map((arrival, index) => ({
    ...arrival,
    path: `${uid}/import-${index}`,
  }));
  const job = { files: copies.map(({ contents, ...file }) => file), total: null };
  await pause();
  await storeJob(uid, job);
  for (const { path, contents } of copies) {
    await deviceMediaStore.put(path, contents);
    await pause();
  }

  const source = await openJob(job, signal);
  const items: PreviewItem[] = [];
  for await (const item of source.items()) {
    await pause();
    const { recipe } = item;
    const found = recipe && (await findInCookbook(uid, recipe, recipe.photos.length));
    const known =
      found && !found.restores ? (found.differs ? 'will-merge' : 'already-there') : null;
    if (items.push({ ...item, known, id: String(items.length) }) === PREVIEWED) break;
  }
  return { job: { ...job, leftOut: source.leftOut }, total: source.total, items };
}

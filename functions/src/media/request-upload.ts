import { Refusal } from '@cooking/core/contract';
import {
  mediaOwnerId,
  mediaTypeOf,
  MEGABYTE,
  type MediaRefusalCode,
  type requestUpload,
  type requestUploads,
} from '@cooking/core/media';
import { requireAccount } from '../account/accounts';
import type { Caller, InputOf } from '../shared/serve';
import { chargeUpload, chargeUploads } from './allowance';
import { mediaStore } from './configured-store';
import { ABANDONED_AFTER_MS, looseFile, looseUntil } from './loose-files';
import type { Upload, UploadTarget } from './store';

function requireAllowed({ path, bytes }: Upload, { userId }: Caller): void {
  if (mediaOwnerId(path) !== userId) throw new Refusal('not-allowed');
  const { maxBytes } = mediaTypeOf(path);
  if (bytes > maxBytes) {
    throw new Refusal<MediaRefusalCode>('file-too-large', { megabytes: maxBytes / MEGABYTE });
  }
}

export async function handleRequestUpload(
  { forPost, ...upload }: InputOf<typeof requestUpload>,
  caller: Caller,
): Promise<UploadTarget> {
  requireAllowed(upload, caller);
  await requireAccount(caller.userId);
  await chargeUpload(upload, caller);
  if (forPost) {
    await looseFile(upload.path).set(looseUntil(upload.path, caller.now + ABANDONED_AFTER_MS));
  }
  return mediaStore().uploadTarget(upload, caller);
}

export async function handleRequestUploads(
  { uploads }: InputOf<typeof requestUploads>,
  caller: Caller,
): Promise<UploadTarget[]> {
  for (const upload of uploads) requireAllowed(upload, caller);
  await requireAccount(caller.userId);
  await chargeUploads(uploads, caller);
  const store = mediaStore();
  return Promise.all(uploads.map((upload) => store.uploadTarget(upload, caller)));
}

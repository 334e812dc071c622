import { Refusal } from '@cooking/core/contract';
import {
  mediaOwnerId,
  mediaTypeOf,
  MEGABYTE,
  type MediaRefusalCode,
  type requestUpload,
} from '@cooking/core/media';
import { requireAccount } from '../account/accounts';
import type { Caller, InputOf } from '../shared/serve';
import { chargeUpload } from './allowance';
import { mediaStore } from './configured-store';
import { ABANDONED_AFTER_MS, looseFile, looseUntil } from './loose-files';
import type { UploadTarget } from './store';

export async function handleRequestUpload(
  { forPost, ...upload }: InputOf<typeof requestUpload>,
  caller: Caller,
): Promise<UploadTarget> {
  if (mediaOwnerId(upload.path) !== caller.userId) throw new Refusal('not-allowed');
  const { maxBytes } = mediaTypeOf(upload.path);
  if (upload.bytes > maxBytes) {
    throw new Refusal<MediaRefusalCode>('file-too-large', { megabytes: maxBytes / MEGABYTE });
  }
  await requireAccount(caller.userId);
  await chargeUpload(upload, caller);
  if (forPost) {
    await looseFile(upload.path).set(looseUntil(upload.path, caller.now + ABANDONED_AFTER_MS));
  }
  return mediaStore().uploadTarget(upload, caller);
}

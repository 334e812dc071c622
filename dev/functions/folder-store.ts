import { idSchema } from '@cooking/core/contract';
import { mediaTypeOf } from '@cooking/core/media';
import { randomUUID } from 'node:crypto';
import { link, mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from '../../functions/src/media/store';
import { requireLocal } from './local';
import { issueTicket, TICKET_HEADER } from './tickets';

function failedWith(error: unknown, code: string): boolean {
  return (error as NodeJS.ErrnoException).code === code;
}

export function mediaFolder(): string {
  const folder = process.env.MEDIA_FOLDER;
  if (!folder) throw new Error('No media store is set up: MEDIA_FOLDER names no folder.');
  return folder;
}

/** Keeps files in a folder, which the `media` function serves. */
export function folderStore(folder: string): MediaStore {
  return {
    async uploadTarget(upload, { host, now }) {
      // A deployed function's disk is its memory, so files sent there would be lost.
      requireLocal();
      return {
        url: `http://${host}/${process.env.GCLOUD_PROJECT}/us-central1/media/${upload.path}`,
        headers: {
          'content-type': mediaTypeOf(upload.path).contentType,
          [TICKET_HEADER]: issueTicket(upload, now),
        },
      };
    },

    async put(path, content) {
      const file = join(folder, path);
      const unfinished = `${file}.${randomUUID()}.part`;
      await mkdir(dirname(file), { recursive: true });
      try {
        await writeFile(unfinished, content);
        // A link appears whole, and unlike a rename it never replaces a file.
        await link(unfinished, file);
        return true;
      } catch (error) {
        if (!failedWith(error, 'EEXIST')) throw error;
        return (await readFile(file)).equals(content);
      } finally {
        await rm(unfinished, { force: true });
      }
    },

    async sizeOf(path) {
      try {
        return (await stat(join(folder, path))).size;
      } catch (error) {
        if (failedWith(error, 'ENOENT')) return null;
        throw error;
      }
    },

    remove: (path) => rm(join(folder, path), { force: true }),

    removeAllOf: (ownerId) =>
      rm(join(folder, idSchema.parse(ownerId)), { recursive: true, force: true }),
  };
}

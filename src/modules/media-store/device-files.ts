import { Refusal } from '@cooking/core/contract';
import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceFiles } from './types';

// The system may empty the cache folder, where pickers and the camera leave their files.
function fileAt(path: string): File {
  return new File(Paths.document, 'media', path);
}

function removeIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFiles: DeviceFiles = {
  write: async (path, source) => {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    if ('bytes' in source) return file.write(source.bytes);
    const original = new File(source.uri);
    if (!original.exists) throw new Refusal<string>('file-missing');
    if (source.spare) await original.move(file, { overwrite: true });
    else await original.copy(file, { overwrite: true });
  },
  urlOf: async (path) => (fileAt(path).exists ? fileAt(path).uri : null),
  remove: async (path) => removeIfThere(fileAt(path)),
  removeFolder: async (name) => removeIfThere(new Directory(Paths.document, 'media', name)),
  sizeOf: async (uri) => new File(uri).size,
  download: async (url) =>
    (await File.downloadFileAsync(url, Paths.cache, { idempotent: true })).uri,
  upload: async (uri, { url, headers }, onProgress, signal) => {
    const { status } = await new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    return status;
  },
};

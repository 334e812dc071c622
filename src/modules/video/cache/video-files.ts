import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import once from 'lodash/once';
import type { VideoFiles } from './types';

// The system may empty the cache folder at any time, so nothing in it is taken for granted.
function folder(name = 'videos.v1'): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

// Android writes straight to the target, so a download moves into the cache only when whole.
const ARRIVING = 'arriving-videos';
const dropLeftovers = once(() => folder(ARRIVING).delete());

function discard(file: File): void {
  if (file.exists) file.delete();
}

export const videoFiles: VideoFiles = {
  list: async () =>
    folder()
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, bytes: file.size, usedAt: file.lastModified ?? 0 })),
  open: async (name) => {
    const file = new File(folder(), name);
    return file.exists ? { source: file.uri } : null;
  },
  has: async (name) => new File(folder(), name).exists,
  download: async (url, name, signal) => {
    dropLeftovers();
    try {
      const file = await File.downloadFileAsync(url, new File(folder(ARRIVING), name), { signal });
      await file.move(new File(folder(), name));
      return file.size;
    } finally {
      discard(new File(folder(ARRIVING), name));
    }
  },
  remove: async (name) => discard(new File(folder(), name)),
  removePictures: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
};

import { File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './types';

function withHandle<Result>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export const files: Files = {
  open: async (uri) => {
    const file = new File(uri);
    return {
      size: file.size,
      read: async (offset, length) =>
        withHandle(file, FileMode.ReadOnly, (handle) => {
          handle.offset = offset;
          return handle.readBytes(length);
        }),
    };
  },
  createTemporary: (name) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    return {
      append: (bytes) => withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes)),
      finish: () => file.uri,
    };
  },
  removeTemporary: (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  handOver: (uri, name) => shareAsync(uri, { dialogTitle: name }),
};

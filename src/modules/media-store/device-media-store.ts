import { isRefusal, Refusal } from '@cooking/core/contract';
import { reportFault } from '@/modules/crash-reports';
import { deviceFiles } from './device-files';
import type { MediaStore } from './types';

type DeviceMediaStore = MediaStore & {
  removeAllOf: (uid: string) => Promise<void>;
};

export const bytesAt = deviceFiles.sizeOf;

/** Holds drafts and queued uploads. Nobody else can see these files. */
export const deviceMediaStore: DeviceMediaStore = {
  put: async (path, file, onProgress) => {
    await deviceFiles.write(path, file).catch((error: unknown) => {
      if (isRefusal(error)) throw error;
      reportFault(error);
      throw new Refusal<string>('storage-full');
    });
    onProgress?.(1);
  },
  getUrl: async (path) => {
    const url = await deviceFiles.urlOf(path);
    if (url === null) throw new Refusal<string>('file-missing');
    return url;
  },
  remove: deviceFiles.remove,
  removeAllOf: deviceFiles.removeFolder,
};

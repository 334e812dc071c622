import { Refusal } from '@cooking/core/contract';
import { deviceMediaStore as original } from '@/modules/media-store/device-media-store';

export { bytesAt } from '@/modules/media-store/device-media-store';

let failuresOrdered = 0;

// A test, or a developer at the console, calls `failNextPuts(2)`.
Object.assign(globalThis, { failNextPuts: (times: number) => (failuresOrdered = times) });

export const deviceMediaStore: typeof original = {
  ...original,
  put: async (...args) => {
    if (failuresOrdered === 0) return original.put(...args);
    failuresOrdered -= 1;
    throw new Refusal<string>('storage-full');
  },
};

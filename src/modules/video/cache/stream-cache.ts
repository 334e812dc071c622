import { VIDEO_CACHE_BYTES } from '@cooking/core/feed';
import { clearVideoCacheAsync, getCurrentVideoCacheSize, setVideoCacheSizeAsync } from 'expo-video';
import type { StreamCache } from './types';

const limitBytes = VIDEO_CACHE_BYTES / 2;

// It can be set only before the first player exists.
const bounded = setVideoCacheSizeAsync(limitBytes).catch(console.warn);

export const streamCache: StreamCache | null = {
  limitBytes,
  sourceFor: (uri) => bounded.then(() => ({ uri, useCaching: true })),
  bytes: getCurrentVideoCacheSize,
  clear: clearVideoCacheAsync,
};

import type { StreamCache } from './types';

// A page can neither bound nor empty the browser's cache, so a watched video is copied out of it.
export const streamCache: StreamCache | null = null;

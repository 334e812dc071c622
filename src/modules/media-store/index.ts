export * from './device-media-store';
export * from './shared-media-store';
export type { MediaFile, MediaStore } from './types';

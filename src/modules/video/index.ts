export {
  clearVideoCache,
  eraseCachedMedia,
  forgetVideo,
  storeAhead,
  videoCacheBytes,
} from './cache/video-cache';
export { setMuted, useMuted } from './sound-store';
export type { Video, VideoOptions, VideoPart } from './types';
export * from './use-in-view';
export * from './use-video';
export * from './video-surface';

export * from './ffmpeg';
export * from './music';
export * from './pixels';
export * from './plan';
export * from './tempo';

export * from './ffmpeg';
export * from './music';
export * from './pixels';
export * from './plan';

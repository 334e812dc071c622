export * from './comments-button';
export * from './comments-host';
export { openComments } from './sheet-store';
export * from './use-commented-video';

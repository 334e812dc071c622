export * from './line-notes';
export * from './thread-preview';
export * from './write-buttons';

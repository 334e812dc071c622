export * from './hooks/use-draft-photo';
export * from './hooks/use-media-url';

export * from './hooks/use-media-url';

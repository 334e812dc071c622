export * from './api/share-api';
export * from './hooks/use-preview';

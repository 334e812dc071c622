export * from './share-buttons';
export * from './share-sheet';

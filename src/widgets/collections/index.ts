export * from './collection-form';
export * from './collection-picker';
export * from './collection-row';
export * from './organise-sheet';
export * from './use-collection-summaries';

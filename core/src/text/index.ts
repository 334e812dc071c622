export * from './direction';
export * from './fold';
export * from './length';
export * from './slices';

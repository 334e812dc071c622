export * from './direction';
export * from './fold';
export * from './length';

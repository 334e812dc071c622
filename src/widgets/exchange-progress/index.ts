export * from './import-card';
export * from './progress';

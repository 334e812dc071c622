export * from './save-button';
export * from './save-rail-button';

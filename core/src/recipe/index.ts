export * from './contracts';
export * from './recipe';

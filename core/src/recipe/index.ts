export * from './conflict';
export * from './contracts';
export * from './recipe';

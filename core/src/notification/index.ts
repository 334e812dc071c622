export * from './contracts';
export * from './kinds';
export * from './notice';

export * from './change';
export * from './entry';
export * from './listing';
export * from './ticks';

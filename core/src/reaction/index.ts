export * from './contracts';
export * from './reaction';
export * from './tally';

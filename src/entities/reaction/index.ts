export * from './hooks/use-lists';
export * from './hooks/use-tally';

export * from './hooks/use-search';

export * from './hooks/use-cookbook-search';

export * from './hooks/use-cookbook-search';
export * from './hooks/use-saved-findings';

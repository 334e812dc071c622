export { outdateResults } from './api/search-api';
export * from './hooks/use-search';

export { searchListKeys } from './api/search-lists-api';
export * from './hooks/use-search-lists';

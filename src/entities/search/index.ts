export { findCreator } from './api/find-creator';
export { outdateResults } from './api/search-api';
export * from './hooks/use-search';

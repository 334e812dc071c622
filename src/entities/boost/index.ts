export * from './hooks/use-boosts';
export { refreshBoosts } from './api/boost-api';

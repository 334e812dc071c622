export { fetchStanding, FOLLOW_WISH } from './api/relation-api';
export * from './hooks/use-block';
export * from './hooks/use-follow';

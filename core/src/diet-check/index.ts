export * from './authors-diets';
export { dietsClaimed } from './claims';
export * from './exclusion';
export * from './judge';
export type { Evidence, Place } from './mention';
export * from './read-dish';

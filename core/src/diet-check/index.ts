export * from './avoided-food';
export { dietsClaimed } from './claims';
export * from './diets';
export * from './exclusion';
export { linesToCheck, readRecipeFoods, type DietFinding, type RecipeFoods } from './finding';
export * from './judge';
export type { Evidence, Place } from './mention';
export * from './read-dish';
export { DIET_SUBJECTS, type DietSubject } from './subjects';

export { findFoods, foodNamed, type FoodMatch } from './find-foods';
export * from './groups';
export * from './read-line';
export * from './relations';
export * from './traits';
export * from './vocabulary';

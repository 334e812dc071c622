export * from './dishes';
export { findFoods, foodNamed, type FoodMatch } from './find-foods';
export * from './groups';
export {
  ingredientFoods,
  isEquipment,
  readLineFoods,
  type LineFood,
  type LineFoods,
} from './read-line';
export { readProseFoods, type ProseFood } from './read-prose';
export * from './relations';
export { wordsKnown } from './tokens';
export * from './traits';
export * from './vocabulary';

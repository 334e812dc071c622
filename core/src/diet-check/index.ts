export * from './avoided-food';
export * from './diets';
export {
  linesToCheck,
  readRecipeFoods,
  type CheckedLine,
  type DietFinding,
  type RecipeFoods,
  type Verdict,
} from './finding';
export { DIET_SUBJECTS, type DietSubject } from './subjects';

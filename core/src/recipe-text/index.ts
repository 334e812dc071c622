export { type Caption, isFoldedCaption, unfoldCaption } from './caption';
export { findDurations, readMinutes } from './durations';
export { guessLanguage } from './guess-language';
export { withoutOwnNumber } from './lines';
export {
  headingText,
  listInLine,
  looksLikeHeading,
  readIngredientList,
  readStepList,
} from './lists';
export {
  findRecipeTexts,
  findRecipeTextsInSteps,
  readRecipeText,
  type RecipeInText,
} from './read-recipe-text';
export { readSectionTitle, type Section } from './sections';
export { laterRecipeStarts } from './several-recipes';
export { timeAsTyped, typedMinutesSchema, typedTimerSchema } from './typed-times';
export { readYield, scaleYieldText, yieldAmount } from './yield';

export { sectionsOf, withColon } from './sections';
export { sheetPage } from './page';
export { type RecipeSheet, recipeSheet, type SheetWords } from './sheet';
export { sheetText } from './text';

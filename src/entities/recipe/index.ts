export { RECIPE_WISH, wishRecipeDeleted } from './api/recipe-api';
export * from './hooks/use-recipe';

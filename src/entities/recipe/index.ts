export { fetchRecipe, RECIPE_WISH, recipeKeys, wishRecipeDeleted } from './api/recipe-api';
export * from './hooks/use-recipe';

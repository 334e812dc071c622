export {
  fetchRecipe,
  RECIPE_WISH,
  recipeKeys,
  wishRecipeDeleted,
  type RecipeSave,
} from './api/recipe-api';
export * from './hooks/use-recipe';

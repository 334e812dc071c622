import { useKeptRecipe } from '@/entities/cookbook';
import { useRecipe, type RecipeQuery } from '@/entities/recipe';

/** A recipe from the server or, at once and offline, from the cookbook on this device. */
export function useOpenRecipe(id: string): RecipeQuery {
  return useRecipe(id, useKeptRecipe(id));
}

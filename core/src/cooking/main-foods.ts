import { foodById, ingredientFoods, type FoodId } from '../food';
import type { RecipeContent } from '../recipe';

const MOST_FOODS = 8;

/** The first foods of a recipe that are not in every kitchen: those worth searching by. */
export function mainFoods({
  ingredients,
  language,
}: Pick<RecipeContent, 'ingredients' | 'language'>): FoodId[] {
  const foods = ingredients.flatMap(({ heading, text }) =>
    heading ? [] : ingredientFoods(text, language).slice(0, 1),
  );
  return [...new Set(foods)].filter((id) => !foodById(id)?.staple).slice(0, MOST_FOODS);
}

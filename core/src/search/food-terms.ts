import { allFoods, foodLineage, foodSources, type FoodId } from '../food';
import { remembered } from '../food/lazy';
import { SIGN } from './terms';

/** Documents hold only the foods that they name, so the query side walks down to those. */
function inverseOf(widen: (id: FoodId) => readonly FoodId[]): (id: FoodId) => string[] {
  let table: Map<FoodId, string[]> | undefined;
  return (id) => {
    if (!table) {
      table = new Map(allFoods().map((food) => [food.id, []]));
      for (const food of allFoods()) {
        for (const wider of widen(food.id)) table.get(wider)?.push(SIGN.food + food.id);
      }
    }
    return table.get(id) ?? [];
  };
}

/** The food and its kinds: mushroom, shiitake, porcini. Empty if there is no such food. */
export const kindTerms = inverseOf(foodLineage);

/** Those, and all that is made from them. */
const productTerms = inverseOf(foodSources);

/** What is made from the food and called after it: coconut milk, but not mayonnaise for egg. */
export const namesakeTerms = remembered((id: FoodId) =>
  productTerms(id).filter(
    (term) => term.startsWith(`${SIGN.food}${id}-`) && !kindTerms(id).includes(term),
  ),
);

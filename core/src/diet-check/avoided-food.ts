import {
  foodMayHold,
  foodSources,
  foodTraits,
  isKindOf,
  traitSet,
  type FoodId,
  type LineFood,
  type TraitSet,
} from '../food';
import type { Language } from '../language';
import {
  findingFor,
  readRecipeFoods,
  type CheckedLine,
  type DietFinding,
  type RecipeFoods,
} from './finding';

/** The same three verdicts for any food that someone avoids, with its kinds and products. */
export function foodFinding(recipe: RecipeFoods, avoided: FoodId): DietFinding {
  const { certain } = foodTraits(avoided);
  const gluten = traitSet(['gluten']);
  // Vegan butter holds no butter and gluten-free pasta no wheat, but that pasta is still pasta.
  const isRuledOut = ({ id }: LineFood, freeOf: TraitSet): boolean =>
    freeOf !== 0 && (certain & freeOf & (isKindOf(id, avoided) ? ~gluten : ~0)) !== 0;
  return findingFor(
    recipe,
    (food) =>
      foodSources(food.id).includes(avoided) && !isRuledOut(food, food.freeOf | food.perhapsFreeOf),
    (food) => {
      // Nothing says what a substitute is made of: vegan cheese may be cashews or coconut.
      const isSubstitute = food.certain !== foodTraits(food.id).certain;
      return (isSubstitute || foodMayHold(food.id, avoided)) && !isRuledOut(food, food.freeOf);
    },
  );
}

export function checkFood(
  ingredients: readonly CheckedLine[],
  avoided: FoodId,
  language?: Language | null,
): DietFinding {
  return foodFinding(readRecipeFoods(ingredients, language), avoided);
}

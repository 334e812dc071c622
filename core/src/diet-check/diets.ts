import { CHECKED_DIET_IDS, type CheckedDietId, type DietId } from '../diet';
import type { AllergenId } from '../food';
import type { Language } from '../language';
import {
  findingFor,
  readRecipeFoods,
  type CheckedLine,
  type DietFinding,
  type RecipeFoods,
} from './finding';
import { judge } from './judge';
import { readDish, type Dish } from './read-dish';
import { DIET_SUBJECTS, traitsRuledOut, type DietSubject } from './subjects';

export type DietContradiction = { diet: DietId; lines: number[] };

/** For halal, kosher and keto only "contains" means anything: the rest is the author's claim. */
export function dietFinding(recipe: RecipeFoods, subject: DietId | AllergenId): DietFinding {
  const ruledOut = traitsRuledOut(subject);
  return findingFor(
    recipe,
    (food) => (food.certain & ruledOut) !== 0,
    (food) => (food.possible & ruledOut) !== 0,
  );
}

export function checkDiet(
  ingredients: readonly CheckedLine[],
  subject: DietSubject,
  language?: Language | null,
): DietFinding {
  return dietFinding(readRecipeFoods(ingredients, language), subject);
}

/** Every checked diet and allergen, from one reading of the lines. */
export function checkAllDiets(
  ingredients: readonly CheckedLine[],
  language?: Language | null,
): Record<DietSubject, DietFinding> {
  const recipe = readRecipeFoods(ingredients, language);
  const findings = DIET_SUBJECTS.map((subject) => [subject, dietFinding(recipe, subject)]);
  return Object.fromEntries(findings) as Record<DietSubject, DietFinding>;
}

/** The diets against which nothing was found. */
export function suggestDiets(dish: Dish): CheckedDietId[] {
  const reading = readDish(dish);
  return CHECKED_DIET_IDS.filter(
    (value) => judge(reading, { kind: 'diet', value }).verdict === 'none-found',
  );
}

/** The claimed diets that an ingredient line plainly contradicts. A doubt contradicts nothing. */
export function contradictedDiets(
  ingredients: readonly CheckedLine[],
  diets: readonly DietId[],
  language?: Language | null,
): DietContradiction[] {
  if (diets.length === 0) return [];
  const reading = readDish({ ingredients, diets, language });
  return diets.flatMap((diet) => {
    const { verdict, evidence } = judge(reading, { kind: 'diet', value: diet });
    return verdict === 'contains' ? [{ diet, lines: evidence.map(({ index }) => index) }] : [];
  });
}

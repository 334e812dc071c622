import { CHECKED_DIET_IDS, type CheckedDietId, type DietId } from '../diet';
import type { Language } from '../language';
import { judge } from './judge';
import { readDish, type CheckedLine, type Dish } from './read-dish';

export type DietContradiction = { diet: DietId; lines: number[] };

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

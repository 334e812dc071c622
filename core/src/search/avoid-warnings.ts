import type { DietId } from '../diet';
import {
  dietFinding,
  foodFinding,
  readRecipeFoods,
  type CheckedLine,
  type DietFinding,
} from '../diet-check';
import type { AllergenId } from '../food';
import type { Language } from '../language';
import type { AvoidList } from '../search-lists';
import { isSameWord } from './inflection';
import { foodMeant } from './ingredient-pattern';
import { allergenNamed } from './lexicon';
import { withFoodsMeant } from './near-words';
import { meaningfulWords } from './words';

export type AvoidWarning = DietFinding &
  (
    | { kind: 'food'; value: string }
    | { kind: 'allergen'; value: AllergenId }
    | { kind: 'diet'; value: DietId }
  );

/** What a recipe has, or may have, of an avoid list: for warnings outside search. */
export function avoidWarnings(
  recipe: { lines: readonly CheckedLine[]; language: Language | null },
  avoid: AvoidList,
  language: Language,
): AvoidWarning[] {
  const read = readRecipeFoods(recipe.lines, recipe.language);
  const byName = (name: string): DietFinding => {
    const allergen = allergenNamed(name);
    if (allergen) return dietFinding(read, allergen);
    const wanted = meaningfulWords(name);
    const lines = read.flatMap(({ line }) => {
      const words = meaningfulWords(recipe.lines[line]?.text ?? '');
      return wanted.length > 0 &&
        wanted.every((word) => words.some((other) => isSameWord(word, other, language)))
        ? [line]
        : [];
    });
    return { verdict: lines.length > 0 ? 'contains' : 'none-found', lines };
  };
  return [
    ...avoid.allergens.map((value): AvoidWarning => ({
      kind: 'allergen',
      value,
      ...dietFinding(read, value),
    })),
    ...withFoodsMeant(avoid.foods, language).map((value): AvoidWarning => {
      const food = foodMeant(value, language);
      return { kind: 'food', value, ...(food ? foodFinding(read, food) : byName(value)) };
    }),
    ...avoid.diets.map((value): AvoidWarning => ({
      kind: 'diet',
      value,
      ...dietFinding(read, value),
    })),
  ].filter(({ verdict }) => verdict !== 'none-found');
}

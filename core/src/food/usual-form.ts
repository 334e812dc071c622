import { foodNameTree } from './lexicon';
import type { Mention } from './neighbours';
import { longestPhrase } from './phrase-tree';
import { keyAt, type Token } from './tokens';
import type { FoodId } from './vocabulary';
import { OR, USUAL_FORMS } from './words';

/** Foods whose word other foods borrow: almond milk, flax egg, harina de arroz. */
export const IMITATED: ReadonlySet<FoodId> = new Set(
  'milk cream butter yogurt cheese egg flour pasta noodle ground-meat sausage burger'.split(' '),
);

/** Whether one side of an "or" names no food of its own: "oat milk or whole", "soy milk or 2%". */
export function offersUsualForm(tokens: readonly Token[], foods: readonly Mention[]): boolean {
  const [first, last] = [foods[0]?.first ?? 0, foods.at(-1)?.last ?? Infinity];
  return tokens.some(({ word }, index) => {
    if (!OR.has(word.key)) return false;
    if (index < first) return USUAL_FORMS.has(keyAt(tokens, index - 1));
    return (
      index > last && (index === tokens.length - 1 || USUAL_FORMS.has(keyAt(tokens, index + 1)))
    );
  });
}

/** The milk of "almond milk". */
export function imitatedFoods(tokens: readonly Token[], { first, last }: Mention): FoodId[] {
  return tokens
    .slice(first, last + 1)
    .flatMap((token) => longestPhrase(foodNameTree(), [token], 0)?.entries ?? [])
    .flatMap(({ id }) => (IMITATED.has(id) ? id : []));
}

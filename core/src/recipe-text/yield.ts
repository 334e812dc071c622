import {
  findAmounts,
  keyAt,
  measuresFood,
  parseIngredient,
  showIngredient,
  tokenize,
  wordSet,
  type Amount,
  type Token,
} from '../ingredient';
import type { Language } from '../language';
import { RECIPE_LIMITS, type RecipeContent } from '../recipe';
import { fitsLength } from '../text';
import { DINERS } from '../words';

export type RecipeYield = Pick<RecipeContent, 'servings' | 'yieldText'>;

const LEAD_INS = wordSet(
  'yield yields makes feeds for para rinde pour donne يكفي تكفي ل عدد الحصص الاشخاص',
);
const HEDGES = wordSet(
  'or to as about approx generously depending hearty large small generous big main side o ou environ',
);
const TWO_DINERS = /^ل?(?:شخص|فرد|حصت)(?:ين|ان)$/;

function firstAmount(tokens: readonly Token[]): Amount | undefined {
  // In "a batch for a family of four", "a" counts nothing.
  return findAmounts(tokens).find(
    ({ first, unit }) =>
      measuresFood(unit) && (unit !== null || !/^an?$/.test(keyAt(tokens, first))),
  );
}

function clipped(text: string): string {
  const limit = RECIPE_LIMITS.yieldText;
  return fitsLength(text, limit)
    ? text
    : `${[...text.slice(0, limit * 2)].slice(0, limit - 1).join('')}…`;
}

/** "4" is four servings; "Serves 4–6" is four, with its text; "24 biscuits" is only its text. */
export function readYield(text: string): RecipeYield {
  const yieldText = clipped(text.trim());
  const tokens = tokenize(yieldText);
  if (tokens.some(({ key }) => TWO_DINERS.test(key))) return { servings: 2, yieldText: null };
  const amount = firstAmount(tokens);
  if (!amount)
    return { servings: null, yieldText: /[\p{L}1-9]/u.test(yieldText) ? yieldText : null };

  const noun = tokens.slice(amount.next).find(({ key }) => !HEDGES.has(key));
  const saysServes = tokens
    .slice(0, amount.first)
    .some(({ key }) => key === 'serves' || key === 'feeds');
  const countsDiners =
    amount.unit === null && (noun?.kind !== 'word' || DINERS.has(noun.key) || saysServes);
  if (!countsDiners || !Number.isInteger(amount.qty) || amount.qty > RECIPE_LIMITS.servings) {
    return { servings: null, yieldText };
  }
  const saysMore = tokens.some(
    ({ key }, index) =>
      index !== amount.first && !DINERS.has(key) && !LEAD_INS.has(key) && !/^[.:]$/.test(key),
  );
  return { servings: amount.qty, yieldText: saysMore ? yieldText : null };
}

/** The number in a yield: 4 for four servings, 24 for "24 biscuits" or "2 dozen". */
export function yieldAmount({ servings, yieldText }: RecipeYield): number | null {
  if (servings !== null) return servings;
  const amount = firstAmount(tokenize(yieldText ?? ''));
  return amount ? amount.qty * (amount.unit === 'dozen' ? 12 : 1) : null;
}

/** "Makes 1 loaf" doubled is "Makes 2 loaves". A yield with no number stays as it is. */
export function scaleYieldText(
  yieldText: string,
  times: number,
  language: Language | null = null,
): string {
  const tokens = tokenize(yieldText);
  const amount = firstAmount(tokens);
  if (!amount) return yieldText;
  const start = tokens[amount.first]?.start;
  const counted = parseIngredient(yieldText.slice(start), language);
  return yieldText.slice(0, start) + showIngredient(counted, { times }).text;
}

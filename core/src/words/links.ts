import { wordSet } from './word-set';

// The four languages are pooled, since a French line may stand in an English recipe.

export const AND = wordSet('and & y e et و');
export const OR = wordSet('or o u ou او');
export const OF = wordSet('of de del d du');
export const WITHOUT = wordSet('without sin sans بدون دون بلا');

/** What stands between the two ends of a range: "2 to 3", "5 ou 6". */
export const RANGE_LINKS = wordSet('- ~ to a hasta الي', OR);

/** For a regular expression: any one of these words, which hold no special character. */
export function anyWordOf(...sets: ReadonlySet<string>[]): string {
  return `(?:${sets.flatMap((set) => [...set]).join('|')})`;
}

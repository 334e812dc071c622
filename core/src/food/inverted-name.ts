import { IN } from './language-set';
import { foodNameTree, isFood } from './lexicon';
import type { Mention } from './neighbours';
import { longestPhrase } from './phrase-tree';
import { gapBefore, type Token } from './tokens';
import type { FoodId } from './vocabulary';

/**
 * "Chocolate, white" and "milk (almond)" as one name. Where the words could be two foods instead,
 * `misread` holds the one that would then be missed.
 */
export function withInvertedName(
  text: string,
  tokens: readonly Token[],
  foods: Mention[],
): { foods: Mention[]; misread: FoodId[] } {
  const asTheyAre = { foods, misread: [] };
  const [noun, second, third] = foods;
  const first = (noun?.last ?? Infinity) + 1;
  if (!noun || third || !/^[,(]$/.test(gapBefore(text, tokens, first))) return asTheyAre;
  let last = first;
  while (tokens[last + 1]?.joined) last++;
  const adjectives = tokens.slice(first, last + 1);
  // A plural is an item of a list: "milk, almonds".
  if (!adjectives[0] || adjectives.some(({ word }) => word.forms.length > 1)) return asTheyAre;
  if (second && second.last > last) return asTheyAre;

  const words = [...adjectives, ...tokens.slice(noun.first, first)];
  const match = longestPhrase(
    foodNameTree(),
    words.map(({ word }) => ({ word, joined: true })),
    0,
  );
  const name = match?.entries.find(({ id, language }) => isFood(id) && language & IN.en);
  if (!name || match?.last !== words.length - 1) return asTheyAre;
  return {
    foods: [{ id: name.id, first: noun.first, last }],
    misread: second ? [noun.id, second.id] : [],
  };
}

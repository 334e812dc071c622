import { lazy } from './lazy';
import type { Word } from './lexicon';
import type { FoodId } from './vocabulary';
import { phraseKeys } from './word-forms';
import { PARTS } from './words';

const wholesByPart = lazy(() => {
  const wholes = new Map<string, FoodId[]>();
  for (const { of, words } of PARTS)
    for (const key of phraseKeys(words)) wholes.set(key, [...(wholes.get(key) ?? []), ...of]);
  return wholes;
});

/** Whether a word is a part of one of these kinds of food, as "thigh" is of meat. */
export function isPartOf(word: Word, kinds: ReadonlySet<FoodId>): boolean {
  return word.forms.some(({ key }) =>
    wholesByPart()
      .get(key)
      ?.some((kind) => kinds.has(kind)),
  );
}

export function isPart({ forms }: Word): boolean {
  return forms.some(({ key }) => wholesByPart().has(key));
}

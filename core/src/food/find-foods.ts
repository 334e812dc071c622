import type { Language } from '../language';
import { findMentions } from './mentions';
import { tokenise } from './tokens';
import type { FoodId } from './vocabulary';

export type FoodMatch = { id: FoodId; start: number; end: number };

/**
 * Every food named in a line, step, title or query, in order, with offsets into the text. That
 * includes the egg of "egg-free"; `ingredientFoods` gives only what a line puts in the dish.
 */
export function findFoods(text: string, language?: Language | null): FoodMatch[] {
  const tokens = tokenise(text);
  return findMentions(text, tokens, language).foods.map(({ id, first, last }) => ({
    id,
    start: tokens[first]?.start ?? 0,
    end: tokens[last]?.end ?? 0,
  }));
}

/** The food whose name is the whole text. */
export function foodNamed(text: string, language?: Language | null): FoodId | null {
  const name = text.trim();
  const [match] = findFoods(name, language);
  if (match) return match.start === 0 && match.end === name.length ? match.id : null;
  // Asked for as a food, "pan" is bread even to someone who reads English.
  return language ? foodNamed(name) : null;
}

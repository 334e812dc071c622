import type { CheckedLine, DishReading } from '../diet-check';
import type { Language } from '../language';
import type { SearchDocument } from './document';
import { needsByLine } from './needs';
import { LAST_PLACE, PLACE, SIGN, signed } from './terms';
import { meaningfulWords } from './words';

const MOST_NEEDS = LAST_PLACE - PLACE.ingredient;

/** The terms of each ingredient, with those that a pantry must cover first. */
export function ingredientPlaces(
  lines: readonly CheckedLine[],
  read: DishReading['lines'],
  language: Language | null,
): Pick<SearchDocument, 'needs' | 'otherNeeds'> & { places: string[][] } {
  const otherNeeds = new Map<string, string[]>();
  const foodNeeds = new Map<string, string[]>();
  const rest: string[][] = [];

  for (const { line, foods, needs } of needsByLine(lines, read, language)) {
    const words = meaningfulWords(lines[line]?.text ?? '').filter((word) => !/^\d/.test(word));
    for (const need of needs) {
      const terms = [...signed(SIGN.food, need.foods), ...words];
      const table = need.name === null ? foodNeeds : otherNeeds;
      const key = need.name ?? need.foods.join();
      if (need.required && key && !table.has(key)) table.set(key, terms);
      else rest.push(terms);
    }
    // A search finds every food that the line names, also those that would not do in a pantry.
    const isNamedOnly = (id: string): boolean => !needs.some((need) => need.foods.includes(id));
    if (foods.some(isNamedOnly)) rest.push([...signed(SIGN.food, foods), ...words]);
  }

  return {
    places: [...otherNeeds.values(), ...foodNeeds.values(), ...rest],
    needs: read.length > 0 ? Math.min(otherNeeds.size + foodNeeds.size, MOST_NEEDS) : null,
    ...(otherNeeds.size > 0 && { otherNeeds: [...otherNeeds.keys()] }),
  };
}

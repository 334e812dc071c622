import type { CheckedLine, RecipeFoods } from '../diet-check';
import { findFoods, foodById, type FoodId } from '../food';
import { isOptional, parseIngredient } from '../ingredient';
import type { Language } from '../language';
import { fold } from '../text';
import type { SearchDocument } from './document';
import { LAST_PLACE, PLACE, SIGN, signed } from './terms';
import { meaningfulWords } from './words';

// Matched against the folded text between two foods.
const EITHER = /(?:^|[\s,(/])(?:or|o|u|ou|او)\s|^\s*\/\s*$/;
const BOTH = /^[\s,،]*(?:and|y|e|et|و|&|\+)(?:\s|$)|^\s*[,،][\s\d]*$/;
const MOST_NEEDS = LAST_PLACE - PLACE.ingredient;

/** What a line calls for, each as its alternatives. The oil of "tuna in olive oil" is not. */
function choicesOf(text: string, foods: FoodId[], language: Language | null): FoodId[][] {
  if (foods.length < 2) return [foods];
  const listed: FoodId[] = [];
  let offersChoice = false;
  let previousEnd: number | undefined;
  for (const { id, start, end } of findFoods(text, language)) {
    if (!foods.includes(id)) continue;
    const gap = previousEnd === undefined ? ',' : fold(text.slice(previousEnd, start));
    const isJoinedAnd = gap.trim() === '' && text.startsWith('و', start);
    offersChoice ||= EITHER.test(gap);
    if (EITHER.test(gap) || BOTH.test(gap) || isJoinedAnd) listed.push(id);
    previousEnd = end;
  }
  return offersChoice ? [listed] : listed.map((id) => [id]);
}

function optionalLines(lines: readonly CheckedLine[]): boolean[] {
  let underOptionalHeading = false;
  return lines.map(({ text, heading }) => {
    if (heading) underOptionalHeading = isOptional(text);
    return underOptionalHeading || isOptional(text);
  });
}

/** The terms of each ingredient, with those that a pantry must cover first. */
export function ingredientPlaces(
  lines: readonly CheckedLine[],
  read: RecipeFoods,
  language: Language | null,
): Pick<SearchDocument, 'needs' | 'otherNeeds'> & { places: string[][] } {
  const optional = optionalLines(lines);
  const otherNeeds = new Map<string, string[]>();
  const foodNeeds = new Map<string, string[]>();
  const rest: string[][] = [];
  const place = (needs: Map<string, string[]>, key: string | null, terms: string[]): void => {
    if (key && !needs.has(key)) needs.set(key, terms);
    else rest.push(terms);
  };

  for (const { line, foods: found } of read) {
    const text = lines[line]?.text ?? '';
    const words = meaningfulWords(text).filter((word) => !/^\d/.test(word));
    const foods = [...new Set(found.map(({ id }) => id))];
    if (foods.length === 0) {
      const isNeeded = !optional[line] && words.length > 0;
      place(otherNeeds, isNeeded ? parseIngredient(text, language).name : null, words);
      continue;
    }
    const choices = choicesOf(text, foods, language);
    for (const choice of choices) {
      const isNeeded = !optional[line] && !choice.some((id) => foodById(id)?.staple);
      place(foodNeeds, isNeeded ? choice.join() : null, [...signed(SIGN.food, choice), ...words]);
    }
    const mentioned = foods.filter((id) => !choices.some((choice) => choice.includes(id)));
    if (mentioned.length > 0) rest.push(signed(SIGN.food, mentioned));
  }

  return {
    places: [...otherNeeds.values(), ...foodNeeds.values(), ...rest],
    needs: read.length > 0 ? Math.min(otherNeeds.size + foodNeeds.size, MOST_NEEDS) : null,
    ...(otherNeeds.size > 0 && { otherNeeds: [...otherNeeds.keys()] }),
  };
}

import { findFoods, foodById, type FoodMatch } from '../food';
import {
  findAmounts,
  isMeasure,
  isTouch,
  keyAt,
  measuresFood,
  spanOf,
  tokenize,
  unitAt,
  unitDimension,
} from '../ingredient';
import type { Amount, Token } from '../ingredient';
import type { Language } from '../language';
import { fold } from '../text';
import {
  AFTER_A_BARE_COUNT,
  AT_A_TIME,
  BEFORE_THE_FOOD,
  DIVIDING,
  EQUIPMENT,
  FOOD_PARTS,
  INTO,
  NO_PIECE,
  NOT_A_COUNT_AFTER,
  NOT_FOOD,
  OF_THE,
  ONE_PIECE,
  PER_PIECE,
  PORTIONS,
  TAKING,
} from './step-words';

export type StepAmounts = {
  /** Each an amount with its food, which scales like an ingredient line. */
  scalable: { start: number; end: number }[];
  /** Whether some other amount may be one of food. */
  hasUnclear: boolean;
};

type Step = { text: string; tokens: Token[]; amounts: Amount[]; foods: FoodMatch[] };
type Sentence = { perPiece: boolean; divides: boolean };
/** A number is where the amount's food ends in the text. */
type Reading = number | 'unclear' | 'no-food';

const LONGEST_GAP = 12;
const FEWEST_DEGREES = 50;
const COUNTED_FOODS = /^(?:egg|bay)|(?:cube|breast|thigh)$/;
const MEASURED_BY_LENGTH = /^(?:ginger|galangal|turmeric|cinnamon|lemongrass|kombu|cucumber)/;
const ROUGH_COUNTS = /^(?:couple|dozen|docena|douzaine|dizaine)$/;

function isMeasured({ unit }: Amount): boolean {
  return measuresFood(unit) && unitDimension(unit) !== 'count';
}

/** The food that starts at or after a token, looking past "of the" and a bracket. */
function foodFrom({ tokens, foods }: Step, index: number): FoodMatch | undefined {
  const depth = tokens[index - 1]?.depth ?? 0;
  for (const token of tokens.slice(index, index + LONGEST_GAP)) {
    if (token.depth > depth) continue;
    const food = foods.find(({ start, end }) => start <= token.start && token.start < end);
    if (food || !BEFORE_THE_FOOD.has(token.key)) return food;
  }
  return undefined;
}

function isAtATime(tokens: readonly Token[], index: number): boolean {
  return AT_A_TIME.test(`${keyAt(tokens, index)} ${keyAt(tokens, index + 1)}`);
}

function speaksOfOnePiece(step: Step, index: number): boolean {
  const { tokens, amounts } = step;
  if (!PER_PIECE.has(keyAt(tokens, index)) || isAtATime(tokens, index)) return false;
  const after = index + (keyAt(tokens, index + 1) === '-' ? 2 : 1);
  if (NO_PIECE.has(keyAt(tokens, after))) return false;
  // "Every 5 minutes", but not "for every 100 g".
  const counted = amounts.find(({ first }) => first === after);
  if (counted) return measuresFood(counted.unit);
  // "¼ tsp each of salt and pepper" is so much of each food.
  const followsAmount = amounts.some(({ next }) => next === index);
  return !(keyAt(tokens, index) === 'each' && followsAmount && foodFrom(step, index));
}

/** For each token, what its sentence is about. */
function sentencesOf(step: Step): Sentence[] {
  const { tokens } = step;
  let sentence: Sentence = { perPiece: false, divides: false };
  return tokens.map(({ key }, index) => {
    const own = sentence;
    own.perPiece ||= speaksOfOnePiece(step, index);
    own.divides ||= DIVIDING.has(key);
    // The point of "2 tbsp. oil" ends no sentence.
    if (/^[.!?؟]$/.test(key) && !/^[\p{Ll}(]/u.test(tokens[index + 1]?.text ?? '')) {
      sentence = { perPiece: false, divides: false };
    }
    return own;
  });
}

/** In "500 ml stock, a ladle at a time", the ladle sets the pace and the 500 ml do not. */
function setsPace({ tokens, amounts }: Step, { next }: Amount): boolean {
  for (let index = next; index < next + LONGEST_GAP; index += 1) {
    if (isAtATime(tokens, index)) return true;
    const startsAnother = amounts.some(({ first }) => first === index) && !isAtATime(tokens, index);
    if (startsAnother || /^(?:[,;(.]|little|bit|poco|peu)$/.test(keyAt(tokens, index))) break;
  }
  return false;
}

/** Where the measured thing ends, past the "sticks" of "cinnamon sticks". Null for a "muffin tin". */
function thingEnd(tokens: readonly Token[], food: FoodMatch): number | null {
  const index = tokens.findIndex(({ start }) => start >= food.end);
  if (EQUIPMENT.test(keyAt(tokens, index))) return null;
  const part = unitAt(tokens, index);
  const isPart = part?.spelling.language === 'en' && FOOD_PARTS.has(part.spelling.unit ?? '');
  return isPart ? spanOf(tokens, index, part.next).end : food.end;
}

/** "An egg" is one of something that is counted, and "a sauce" is not. */
function isCountable(food: FoodMatch | undefined): boolean {
  const group = foodById(food?.id ?? '')?.group;
  return group === 'vegetables' || group === 'fruit' || COUNTED_FOODS.test(food?.id ?? '');
}

/** "Use 3 for the top" and "set aside two" count a food that was named before. */
function isBareCount({ tokens }: Step, { first, next, qty, unitMatch }: Amount): boolean {
  if (unitMatch || qty < 1 || qty >= FEWEST_DEGREES || !TAKING.has(keyAt(tokens, first - 1)))
    return false;
  const after = keyAt(tokens, next);
  return /^[.,;!]?$/.test(after) || AFTER_A_BARE_COUNT.has(after);
}

/** "A 2-inch piece of ginger", but neither a cut nor the depth of "1 inch of water". */
function isLengthOfFood(step: Step, { first, next, unit }: Amount): boolean {
  const { tokens } = step;
  if (unit !== 'length' || keyAt(tokens, first - 1) === 'into') return false;
  const piece = [next, next + 1, next + 2].find((at) => ONE_PIECE.has(keyAt(tokens, at)));
  if (piece !== undefined && foodFrom(step, piece + 1)) return true;
  return MEASURED_BY_LENGTH.test(foodFrom(step, next)?.id ?? '');
}

function isNoAmountOfFood(step: Step, amount: Amount, food: FoodMatch | undefined): boolean {
  const { tokens } = step;
  const { first, numberNext, next, qty, unit, unitMatch } = amount;
  const isWord = tokens[first]?.kind !== 'number';
  const isOne = isWord && (amount.qtyMax ?? qty) === 1;
  if (isOne && (isTouch(unit) || (setsPace(step, amount) && !isMeasured(amount)))) return true;
  if (isBareCount(step, amount) && !setsPace(step, amount)) return false;
  // A 900 g tin is for baking in, but a 400 g tin of tomatoes and 2 bowls of rice are food.
  const holdsFood = EQUIPMENT.test(keyAt(tokens, next)) && !!foodFrom(step, next + 1);
  if (holdsFood && (!isOne || isMeasured(amount))) return false;
  if (isMeasured(amount)) return !food && EQUIPMENT.test(keyAt(tokens, next));
  if (unitMatch) return isOne && !food && first < numberNext;
  // "Half the flour" and "1/3 of the cheese" are shares, which hold at any size.
  const isPartOfOne = /^(?:an?|un[ae]?)$/.test(keyAt(tokens, next - 1));
  const isShare = OF_THE.has(keyAt(tokens, numberNext)) || (isWord && !food);
  if (qty < 1 && isShare && !isPartOfOne) return true;
  const isCounted = isCountable(food) || (!!food && keyAt(tokens, first) === 'one');
  if (isOne) return !isCounted || OF_THE.has(keyAt(tokens, next));
  if (food) return qty >= FEWEST_DEGREES && NOT_A_COUNT_AFTER.has(keyAt(tokens, first - 1));
  if (qty >= FEWEST_DEGREES || NOT_A_COUNT_AFTER.has(keyAt(tokens, first - 1))) return true;
  // "The eggs (3)", "the eggs (about 3)"
  if (tokens[next]?.kind !== 'word') return tokens[first]?.depth === 0 || first < 2;
  return [next, next + Number(BEFORE_THE_FOOD.has(keyAt(tokens, next)))].some((at) => {
    const key = keyAt(tokens, at);
    return (
      NOT_FOOD.has(key) ||
      EQUIPMENT.test(key) ||
      !measuresFood(unitAt(tokens, at)?.spelling.unit ?? null)
    );
  });
}

function readAmount(step: Step, amount: Amount, sentence: Sentence | undefined): Reading {
  const { text, tokens } = step;
  const { first, numberNext, next, qty, unit, unitMatch } = amount;
  const food = foodFrom(step, next);
  const end = food ? thingEnd(tokens, food) : undefined;
  if (end === null || isNoAmountOfFood(step, amount, food)) return 'no-food';
  if (!isMeasured(amount) && INTO.has(keyAt(tokens, first - 1))) {
    const isCut = keyAt(tokens, first - 1) !== 'in' || (unit !== null && !food);
    if (isCut) return sentence?.divides || (food && !unit) ? 'unclear' : 'no-food';
  }
  if (sentence?.perPiece || setsPace(step, amount)) return 'unclear';
  // Arabic counts a food with its own noun: "٣ بيضات".
  if (unitMatch && unit === null) return qty > 1 ? spanOf(tokens, first, next).end : 'unclear';
  if (!food || end === undefined) return 'unclear';
  // "1/2 onion" may be half of one or half of them all, and "an egg" any one of the eggs.
  const isLoose =
    !isMeasured(amount) && (tokens[first]?.kind === 'number' ? !unit && qty < 1 : qty < 2);
  const isShare = !unit && OF_THE.has(keyAt(tokens, numberNext));
  const isPortion =
    PORTIONS.has(unit ?? '') || PORTIONS.has(fold(text.slice(food.start, food.end)));
  return isLoose || isShare || isPortion || keyAt(tokens, first - 1) === 'using' ? 'unclear' : end;
}

/** Joins amounts that are one: "100 g / 4 oz", "2 tbsp plus 1 tsp". */
function joined(tokens: readonly Token[], amounts: readonly Amount[]): Amount[] {
  const result: Amount[] = [];
  for (const amount of amounts) {
    const last = result[result.length - 1];
    const link = last && amount.first === last.next + 1 ? keyAt(tokens, last.next) : '';
    if (last && /^(?:[/|+x]|or|plus)$/.test(link)) last.next = amount.next;
    else result.push({ ...amount });
  }
  return result;
}

/** "2/3 cloves of garlic" and "a couple of eggs" say how much, though no number can be read. */
function hasUnreadAmount(step: Step): boolean {
  const { tokens, amounts } = step;
  return tokens.some(({ kind, key }, index) => {
    const isNumber =
      kind === 'number' && !amounts.some(({ first, next }) => first <= index && index < next);
    // "The remaining cup of water"
    const bare = /^(?:remaining|another|other|last)$/.test(key) ? unitAt(tokens, index + 1) : null;
    if (bare) return isMeasure(bare.spelling.unit) && foodFrom(step, bare.next) !== undefined;
    if (!isNumber && !ROUGH_COUNTS.test(key)) return false;
    const unit = unitAt(tokens, index + 1);
    if (unit) return measuresFood(unit.spelling.unit);
    return tokens[index + 1]?.kind === 'word' && foodFrom(step, index + 1) !== undefined;
  });
}

/** Sorts a step's numbers. Times, temperatures, sizes and shares are neither scalable nor unclear. */
export function stepAmounts(text: string, language: Language | null): StepAmounts {
  const tokens = tokenize(text);
  const amounts = findAmounts(tokens, language);
  const step = { text, tokens, amounts, foods: findFoods(text, language) };
  const sentences = sentencesOf(step);
  const scalable: StepAmounts['scalable'] = [];
  let hasUnclear = hasUnreadAmount(step) || amounts.some((amount) => isLengthOfFood(step, amount));
  for (const amount of joined(
    tokens,
    amounts.filter(({ unit }) => measuresFood(unit)),
  )) {
    const { start } = spanOf(tokens, amount.first, amount.next);
    if (start < (scalable.at(-1)?.end ?? 0)) continue;
    const reading = readAmount(step, amount, sentences[amount.first]);
    if (typeof reading === 'number') scalable.push({ start, end: reading });
    else hasUnclear ||= reading === 'unclear';
  }
  return { scalable, hasUnclear };
}

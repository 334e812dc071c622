import { findFoods, type FoodMatch } from '../food';
import {
  findAmounts,
  keepNumbersInOrder,
  keyAt,
  measuresFood,
  parseIngredient,
  showIngredient,
  spanOf,
  tokenize,
  unitAt,
  unitDimension,
  wordSet,
} from '../ingredient';
import type { Amount, ShowOptions, TextPart, Token } from '../ingredient';
import { directionOf, fold } from '../text';
import { HOME_PREPARATIONS, OF, PLAIN_SIZES } from '../words';

export type ShownStep = {
  text: string;
  parts: TextPart[];
  /** Whether an amount stayed as typed because it is unclear what it measures. */
  notScaled: boolean;
};

const LONGEST_GAP = 12;
const OF_THE = wordSet('the your des la le les el los las من', OF);
const BEFORE_THE_FOOD = wordSet(
  `. ' - l more remaining reserved extra additional cool hot whole crushed minced shredded ground`,
  OF_THE,
  PLAIN_SIZES,
  HOME_PREPARATIONS,
);
// "2 tbsp of oil for each batch" stays the same however many batches there are.
const PER_PIECE = wordSet(`
  each every per apiece ratio batch batches repeat cada por tanda repetir repite chaque chacun
  chacune par repeter repetez كل لكل بكل`);
const ONE_AT_A_TIME = /^(?:a time|one time|la vez|la fois)$/;
const NOT_A_COUNT_AFTER = wordSet('into in en using step mark paso etape thermostat الي الخطوه');
// Steps share these out, so "1 slice of ham" is mostly for one sandwich.
const PORTIONS = wordSet('slice piece strip sheet ball scoop batter dough masa pate');

const FOOD_PARTS = wordSet('clove stick stalk sprig leaf wedge slice strip cube');
const EQUIPMENT =
  /^(?:tin|pan|cup|case|liner|mou?ld|tray|dish|scoop|tub|jar|cutter|bowl|glass)(?:e?s)?$/;

function isMeasured({ unit }: Amount): boolean {
  return measuresFood(unit) && unitDimension(unit) !== 'count';
}

/** For each token, whether its sentence speaks of one piece, batch or addition out of many. */
function perPieceTokens(tokens: readonly Token[]): boolean[] {
  const marks = tokens.map(() => false);
  let first = 0;
  let perPiece = false;
  tokens.forEach(({ key }, index) => {
    const following = tokens[index + 1];
    perPiece ||= PER_PIECE.has(key) || ONE_AT_A_TIME.test(`${key} ${following?.key}`);
    // The point of "2 tbsp. oil" ends no sentence.
    if (following && (!/^[.!?؟]$/.test(key) || /^[\p{Ll}(]/u.test(following.text))) return;
    marks.fill(perPiece, first, index + 1);
    first = index + 1;
    perPiece = false;
  });
  return marks;
}

/** "Half the flour" and "1/3 of the cheese" are shares, which hold at any size. */
function isCount(tokens: readonly Token[], { first, numberNext, qty, unit }: Amount): boolean {
  if (NOT_A_COUNT_AFTER.has(keyAt(tokens, first - 1))) return false;
  // "Beat an egg" counts nothing.
  if (tokens[first]?.kind !== 'number') return qty >= 2;
  return (
    unit !== null || (Number.isInteger(qty) ? qty < 50 : !OF_THE.has(keyAt(tokens, numberNext)))
  );
}

/** Where the measured thing ends, past the "sticks" of "cinnamon sticks". Null for a "muffin tin". */
function thingEnd(tokens: readonly Token[], food: FoodMatch): number | null {
  const index = tokens.findIndex(({ start }) => start >= food.end);
  if (EQUIPMENT.test(keyAt(tokens, index))) return null;
  const part = unitAt(tokens, index);
  const isPart = part?.spelling.language === 'en' && FOOD_PARTS.has(part.spelling.unit ?? '');
  return isPart ? spanOf(tokens, index, part.next).end : food.end;
}

/** The food that an amount stands before, looking past "of the" and a bracket. */
function measuredFood(
  tokens: readonly Token[],
  { first, next }: Amount,
  foods: readonly FoodMatch[],
): FoodMatch | undefined {
  const depth = tokens[first]?.depth ?? 0;
  for (const token of tokens.slice(next, next + LONGEST_GAP)) {
    if (token.depth > depth) continue;
    const food = foods.find(({ start, end }) => start <= token.start && token.start < end);
    if (food || !BEFORE_THE_FOOD.has(token.key)) return food;
  }
  return undefined;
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

/** A step's text with its amounts of food scaled. Times, temperatures and sizes never change. */
export function showStep(text: string, options: ShowOptions = {}): ShownStep {
  const { times = 1, language = null } = options;
  const tokens = tokenize(text);
  const amounts = findAmounts(tokens, language).filter(({ unit }) => measuresFood(unit));
  const foods = amounts.length > 0 ? findFoods(text, language) : [];
  const perPiece = perPieceTokens(tokens);
  const rightToLeft = directionOf(text) === 'rtl';
  const parts: TextPart[] = [];
  let done = 0;
  let notScaled = false;
  const keepUpTo = (end: number): void => {
    const words = text.slice(done, end);
    if (words) parts.push({ text: rightToLeft ? keepNumbersInOrder(words) : words, amount: false });
  };

  for (const amount of joined(tokens, amounts)) {
    const { start } = spanOf(tokens, amount.first, amount.next);
    if (start < done || perPiece[amount.first]) continue;
    if (!isMeasured(amount) && !isCount(tokens, amount)) continue;
    const food = measuredFood(tokens, amount, foods);
    if (!food) {
      // "4 juicy tomatoes"
      const beyond = tokens[amount.next]?.kind === 'word' && tokens[amount.next + 1]?.start;
      const mayCountFood = foods.some((other) => other.start === beyond);
      notScaled ||= times !== 1 && (isMeasured(amount) || mayCountFood);
      continue;
    }
    const end = thingEnd(tokens, food);
    if (end === null) continue;
    const named = fold(text.slice(food.start, food.end));
    // "1/2 onion" may be half of one, or half of them all.
    const mayBeShare = amount.unit === null && amount.qty < 1;
    if (mayBeShare || PORTIONS.has(amount.unit ?? '') || PORTIONS.has(named)) {
      notScaled ||= times !== 1;
      continue;
    }
    keepUpTo(start);
    const shown = showIngredient(parseIngredient(text.slice(start, end), language), options);
    parts.push(...shown.parts);
    done = end;
  }
  keepUpTo(text.length);
  return { text: parts.map((part) => part.text).join(''), parts, notScaled };
}

import { numericQuantity } from 'numeric-quantity';
import { isJoined, keyAt, type Token } from './tokens';
import { AND, ARTICLES, isArabic } from './words';

export type NumberMatch = { value: number; next: number };

// prettier-ignore
const NUMBER_WORDS = new Map(([
  [1 / 4, 'quarter quarters cuarto cuartos quart quarts ربع ارباع'],
  [1 / 3, 'third thirds tercio tercios tiers ثلث'],
  [1 / 2, 'half medio media mitad demi demie moitie نصف نص'],
  [2 / 3, 'ثلثا ثلثي ثلثين ثلثان'],
  [1, 'a an one un una uno une واحد واحده'],
  [2, 'two dos deux اثنان اثنين اثنتان اثنتين'],
  [3, 'three tres trois ثلاث ثلاثه'],
  [4, 'four cuatro quatre اربع اربعه'],
  [5, 'five cinco cinq خمس خمسه'],
  [6, 'six seis ست سته'],
  [7, 'seven siete sept سبع سبعه'],
  [8, 'eight ocho huit ثمان ثماني ثمانيه'],
  [9, 'nine nueve neuf تسع تسعه'],
  [10, 'ten diez dix عشر عشره'],
  [11, 'eleven onze'],
  [12, 'twelve doce douze'],
  [15, 'fifteen quinze'],
  [16, 'sixteen dieciseis'],
  [18, 'eighteen dieciocho'],
  [20, 'twenty veinte vingt عشرون عشرين'],
  [25, 'veinticinco'],
  [30, 'thirty treinta trente ثلاثون ثلاثين'],
  [40, 'forty cuarenta quarante اربعون اربعين'],
  [50, 'fifty cincuenta cinquante خمسون خمسين'],
  [60, 'sixty sesenta soixante ستون ستين'],
  [70, 'seventy setenta سبعون سبعين'],
  [80, 'eighty ochenta ثمانون ثمانين'],
  [90, 'ninety noventa تسعون تسعين'],
  [100, 'hundred cien ciento cent cents ميه مايه'],
  [200, 'doscientos ميتا ميتي ميتين مايتا مايتي'],
  [300, 'trescientos'],
  [400, 'cuatrocientos'],
  [500, 'quinientos'],
] as const).flatMap(([value, words]) => words.split(' ').map((word) => [word, value as number] as const)));

const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(?:[.,٬'’\s]\d{3})+$/;
/** Nobody measures nine tenths of a clove: "9/10" is nine or ten. */
const EITHER_COUNT = /^(?:5\/6|6\/7|8\/9|9\/10)$/;
/** Typed so that it looks right in right-to-left text: "2/1 كوب" is half a cup. */
const REVERSED_FRACTION = /^(?:[2348]\/1|3\/2|4\/3)$/;
const REMEMBERED_NUMBERS = 2000;
const LARGEST = 1_000_000;
/** Some sites print a third as 0.33333334326744. */
const LONGEST = 24;

/** Null for what only looks like a number: "00" flour, an "80/20" mince, a date. */
function readDigits(key: string): number | null {
  if (/^0\d/.test(key) || EITHER_COUNT.test(key)) return null;
  const fraction = /^(?:(\d+)\D+)?(\d+) ?\/ ?(\d+)/.exec(key);
  if (fraction) {
    const [above, below] = [Number(fraction[2]), Number(fraction[3])];
    const isProper = above > 0 && above < below && above <= 9;
    return isProper ? Number(fraction[1] ?? 0) + above / below : null;
  }
  const plain = GROUPED_THOUSANDS.test(key)
    ? key.replace(/\D/g, '')
    : key.replace(/ ?[.,٫'’] ?/, '.').replace(/[\s+-]+|(?=[¹²³⁴-⁹])/, ' ');
  const value = Number(plain) || numericQuantity(plain, { round: false });
  return value > 0 && value < LARGEST ? value : null;
}

const values = new Map<string, number | null>();

/** Recipes repeat a few hundred numbers, so each is read once. */
function digitsValue(key: string): number | null {
  let value = values.get(key);
  if (value === undefined) {
    if (values.size >= REMEMBERED_NUMBERS) values.clear();
    values.set(key, (value = readDigits(key)));
  }
  return value;
}

/** The French quarter is an English measure. */
function isEnglishQuart(tokens: readonly Token[], index: number): boolean {
  return (
    /^quarts?$/.test(keyAt(tokens, index)) &&
    !/^(?:un|trois|et|-)$/.test(keyAt(tokens, index - 1)) &&
    !/^de?$/.test(keyAt(tokens, index + 1))
  );
}

function wordAt(tokens: readonly Token[], index: number): NumberMatch | null {
  const at = keyAt(tokens, index) === '-' && isJoined(tokens, index) ? index + 1 : index;
  // The Spanish fifteen is an English fruit.
  const fifteen = keyAt(tokens, at) === 'quince' && keyAt(tokens, at + 1) === 'minutos';
  const value = fifteen ? 15 : NUMBER_WORDS.get(keyAt(tokens, at));
  return value === undefined || isEnglishQuart(tokens, at) ? null : { value, next: at + 1 };
}

function withTens(tokens: readonly Token[], hundreds: NumberMatch): NumberMatch {
  const at = hundreds.next + Number(AND.has(keyAt(tokens, hundreds.next)));
  const rest = (wordAt(tokens, at)?.value ?? 100) < 100 ? wordsAt(tokens, at) : null;
  return rest && rest.value > 1 ? { ...rest, value: hundreds.value + rest.value } : hundreds;
}

/** "two", "three quarters", "un demi", "twenty-five", "خمس وعشرون". */
function wordsAt(tokens: readonly Token[], index: number): NumberMatch | null {
  const first = wordAt(tokens, index);
  if (!first || first.value < 1) return first;
  const linked = AND.has(keyAt(tokens, first.next));
  const second = wordAt(tokens, first.next + Number(linked));
  if (!second || ARTICLES.has(keyAt(tokens, second.next - 1))) return first;
  if (first.value >= 100) return withTens(tokens, first);
  if (second.value === 100 && !linked)
    return withTens(tokens, { ...second, value: first.value * 100 });
  if (second.value < 1) return linked ? first : { ...second, value: first.value * second.value };
  const [low, high] = [Math.min(first.value, second.value), Math.max(first.value, second.value)];
  const isSum =
    low < 10 && high % 10 === 0 && !(linked && high === 10) && !ARTICLES.has(keyAt(tokens, index));
  return isSum ? { ...second, value: low + high } : first;
}

export function mayStartNumber({ kind, key }: Token): boolean {
  return kind === 'number' || NUMBER_WORDS.has(key) || key === 'quince';
}

function simpleNumberAt(tokens: readonly Token[], index: number): NumberMatch | null {
  const token = tokens[index];
  if (token?.kind === 'word') return wordsAt(tokens, index);
  if (token?.kind !== 'number' || token.key.length > LONGEST) return null;
  const isReversed = isArabic(keyAt(tokens, index + 1)) && REVERSED_FRACTION.test(token.key);
  const value = digitsValue(isReversed ? [...token.key].reverse().join('') : token.key);
  return value === null ? null : { value, next: index + 1 };
}

/** "and a half", "y medio", "and 1/2", "ونصف". */
export function addedFractionAt(tokens: readonly Token[], index: number): NumberMatch | null {
  const fraction = AND.has(keyAt(tokens, index)) ? simpleNumberAt(tokens, index + 1) : null;
  return fraction && fraction.value < 1 ? fraction : null;
}

export function numberAt(tokens: readonly Token[], index: number): NumberMatch | null {
  const whole = simpleNumberAt(tokens, index);
  if (!whole || !Number.isInteger(whole.value)) return whole;
  const fraction = addedFractionAt(tokens, whole.next);
  return fraction ? { value: whole.value + fraction.value, next: fraction.next } : whole;
}

/** "1,250" is over a thousand in grams, but one and a quarter in kilograms. */
export function asDecimal(value: number, key: string): number {
  return value >= 1000 && /^\d+[.,'’]\d{3}$/.test(key) ? value / 1000 : value;
}

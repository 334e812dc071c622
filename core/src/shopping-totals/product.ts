import { findFoods, foodById, foodName, foodNames, type Food } from '../food';
import {
  isMeasure,
  isTouch,
  keyAt,
  type ParsedIngredient,
  spanOf,
  tokenize,
  unitAt,
} from '../ingredient';
import { LANGUAGES, type Language } from '../language';
import { fold } from '../text';
import { AND, OF, OR, PLAIN_SIZES } from '../words';
import {
  CANNED,
  CUT,
  DRIED,
  FRESH,
  GROUND,
  PREPARATION,
  PURPOSE,
  SAME_NAMES,
  SAME_PRODUCT,
} from './product-words';

/** Lines with one key are the same thing in a shop. In doubt, they get two. */
export type Product = {
  key: string;
  name: string;
  /** Without the sizes and knife work, on which the lines of one item may differ. */
  plainName: string;
  /** What follows the name and tells which product is meant: "dark", "cooked". */
  remarks: string[];
};

/** Herbs that nobody takes for dried unless a line says so. */
const SOLD_FRESH = new Set(['parsley', 'cilantro', 'chives', 'lemongrass']);
/** As often a powder as not. */
const ALSO_A_POWDER = /^(?:ginger|turmeric|chilli|red-pepper|bell-pepper)$/;
const SOLD_BY_STRENGTH = /sherry|wine|cider|curry|powder|salsa|sauce|cheddar|tofu|^oat/;
/** A large one of these is another packet, while a large egg or onion stands in for a small one. */
const SOLD_BY_SIZE = /^(?:shrimp|scallop|conchiglie|pasta|marshmallow)$|tortilla$/;
/** These count a form in which the food is sold: stock cubes, cinnamon sticks, cheese slices. */
const FORMS = new Set(['cube', 'stick', 'slice', 'sheet', 'ball', 'bar', 'rack', 'ear']);
const CUT_AT_HOME = /^(?:butter|celery|bread|bacon|lemon|lime|onion|tomato|ginger|cucumber)$/;

function singular(word: string): string {
  return word
    .replace(/^chil(?:e|l?i|ly)(?:e?s)?$/, 'chili')
    .replace(/^ال(?=..)/, '')
    .replace(/(..)ies$/, '$1y')
    .replace(/([al])ves$/, '$1f')
    .replace(/(o|[cs]h)es$|(..[^s])s$/, '$1$2');
}

function wordsOf(text: string): string[] {
  return fold(text).match(/[\p{L}\p{M}\p{N}%]+/gu) ?? [];
}

function usualWord(word: string): string {
  if (CANNED.has(word)) return 'canned';
  return FRESH.has(word) ? 'fresh' : singular(word);
}

function phraseOf(text: string): string {
  return wordsOf(text.replace(/['’]s\b/g, ''))
    .map(singular)
    .join(' ');
}

/** A food under its usual name in any language is the same product as under its English one. */
function inEnglish(text: string, id: string, isWholeName: boolean): string {
  const typed = phraseOf(text);
  const isUsual = LANGUAGES.some((language) => {
    const usual = phraseOf(foodName(id, language));
    return typed === usual || (language === 'es' && typed === `${usual}e`);
  });
  // Brandy's usual name in French is cognac, which in English is a narrower thing.
  const isEnglish = foodNames(id, 'en').some((name) => phraseOf(name) === typed);
  const name = isUsual && !isEnglish ? phraseOf(foodName(id, 'en')) : typed;
  // "Red pepper" and "peppers" are no black pepper.
  return isWholeName && fold(text) !== 'peppers' ? (SAME_NAMES.get(name) ?? name) : name;
}

function isProduce(food: Food | undefined): boolean {
  return food?.group === 'vegetables' || food?.group === 'fruit';
}

function isSize(word: string): boolean {
  return PLAIN_SIZES.has(word) && !/^(?:sized|packed|heaped|level)$/.test(word);
}

/** Whether a word beside this food's name leaves the product as it is. */
function changesNothing(word: string, food: Food | undefined): boolean {
  // Medium sherry and medium salsa are strengths, not sizes.
  if (word === 'medium' && SOLD_BY_STRENGTH.test(food?.id ?? '')) return false;
  if (isSize(word) && SOLD_BY_SIZE.test(food?.id ?? '')) return false;
  if (SAME_PRODUCT.has(word)) return true;
  if (!food) return false;
  const { id, group } = food;
  if (FRESH.has(word)) return (isProduce(food) && !ALSO_A_POWDER.test(id)) || SOLD_FRESH.has(id);
  if (word === 'leaves') return group === 'herbs' && !id.endsWith('-leaf');
  if (GROUND.has(word)) return id === 'black-pepper';
  if (!CUT.has(word) || /tomato|pepper|chilli|pineapple|coconut/.test(id)) return false;
  return (
    isProduce(food) || group === 'herbs' || (group === 'dairy' && /^(?:grat|rall|rape)/.test(word))
  );
}

/** What the unit tells: a tin of tomatoes is not three tomatoes. */
function formOf({ original, unit, qty }: ParsedIngredient, food: Food | undefined): string[] {
  if (!food) return [];
  const { id, group } = food;
  const isPreserved = unit === 'can' || unit === 'jar';
  if (isPreserved && (isProduce(food) || ['pulses', 'seafood', 'meat'].includes(group))) {
    return ['canned'];
  }
  if (unit && FORMS.has(unit) && !CUT_AT_HOME.test(id)) return [unit];
  const isCounted = unit ? !isMeasure(unit) && !isTouch(unit) && unit !== 'spoon' : qty !== null;
  if (group === 'spices') return isCounted ? ['counted'] : [];
  const words = wordsOf(original);
  if (words.some((word) => DRIED.has(word)) || id.endsWith('-leaf')) return [];
  const looksFresh =
    isCounted || words.some((word) => FRESH.has(word) || (CUT.has(word) && word !== 'crushed'));
  // A teaspoon of garlic or parsley may come from a jar.
  if (SOLD_FRESH.has(id) || id === 'garlic' || id === 'onion')
    return unit === 'tsp' && !looksFresh ? ['spooned'] : [];
  return looksFresh && (group === 'herbs' || ALSO_A_POWDER.test(id)) ? ['fresh'] : [];
}

/** Whether a remark only says how much, what for, or what the cook does: "2 cm", "finely chopped". */
function isForTheCook(remark: string, food: Food | undefined): boolean {
  const tokens = tokenize(remark);
  const [first] = tokens;
  // "Beef, minced" is bought so.
  if (food?.group === 'meat' && /\b(?:minced|picad[ao]|hachee?)\b|مفروم/.test(fold(remark))) {
    return false;
  }
  if (
    /^(?:plus|or|and) (?:a little |some )?(?:more|extra(?![- ]virgin)|less|to taste|as needed)\b/i.test(
      remark,
    )
  ) {
    return true;
  }
  if (PURPOSE.has(first?.key ?? '') && !/\b(?:or|o|ou|use)\b|او/.test(fold(remark))) return true;
  return tokens.every(({ kind, key }, at) => {
    if (kind !== 'word') return key !== '%' && key !== '00';
    const followsNumber = tokens[at - 1]?.kind === 'number';
    return (
      (PREPARATION.has(key) && !(isSize(key) && tokens.length === 1)) ||
      changesNothing(key, food) ||
      (followsNumber && unitAt(tokens, at))
    );
  });
}

/** The name's words, and the last word of its food, since milk chocolate is not chocolate milk. */
function readName(
  name: string,
  language: Language | null,
): { words: string[]; head: string; food?: Food } {
  const matches = findFoods(name, language);
  const food = foodById(matches.at(-1)?.id ?? '');
  const telling = (text: string): string[] =>
    wordsOf(text)
      .filter((word) => !changesNothing(word, food))
      .map(usualWord);
  const around = [0, ...matches.map(({ end }) => end)].flatMap((from, at) =>
    telling(name.slice(from, matches[at]?.start)),
  );
  const isWholeName =
    matches.length === 1 && around.every((word) => word === 'canned' || word === 'fresh');
  const named = matches.flatMap(({ id, start, end }) =>
    inEnglish(name.slice(start, end), id, isWholeName).split(' '),
  );
  const words = [...named, ...around];
  return { words, head: (named.length > 0 ? named : words).at(-1) ?? fold(name), food };
}

function plain(name: string, food: Food | undefined): string {
  const words = name.split(' ');
  const telling = words.map(
    (word) => !wordsOf(word).every((part) => AND.has(part) || changesNothing(part, food)),
  );
  const kept = words.slice(telling.indexOf(true), telling.lastIndexOf(true) + 1);
  // "Fresh or frozen peas"
  return kept[0] === undefined || OR.has(fold(kept[0])) ? name : kept.join(' ');
}

/** The size of a can whose weight is not given, as typed: "large tin", "lata grande", "(small)". */
function canSizeOf({ original, unit, packSize, name, note, layout }: ParsedIngredient): string[] {
  if ((unit !== 'can' && unit !== 'jar') || packSize) return [];
  if (isSize(fold(note))) return [note];
  const { tokens } = layout;
  const can = tokens.findIndex((_, at) => unitAt(tokens, at)?.spelling.unit === unit);
  const size = [can - 1, can + 1].find((at) => {
    const word = keyAt(tokens, at);
    return isSize(word) && (OF.has(keyAt(tokens, at + 1)) || !wordsOf(name).includes(word));
  });
  if (can < 0 || size === undefined) return [];
  const { start, end } = spanOf(tokens, Math.min(can, size), Math.max(can, size) + 1);
  return [original.slice(start, end)];
}

export function productOf(parsed: ParsedIngredient, language: Language | null): Product {
  const { original, name, note } = parsed;
  const { words, head, food } = readName(name, language);
  const canSize = canSizeOf(parsed);
  const noted = note.split(/[,;،] |\. /).filter((remark) => remark && !isForTheCook(remark, food));
  const remarks = [...new Set([...canSize, ...noted])];
  const more = noted
    .flatMap(wordsOf)
    .filter((word) => !SAME_PRODUCT.has(word) || (isSize(word) && !changesNothing(word, food)));
  const told = [...more, ...canSize.flatMap(wordsOf).filter(isSize)].map(usualWord);
  const key = `${[...new Set([...words, ...told, ...formOf(parsed, food)])].sort().join(' ')}/${head}`;
  const withRemarks = (text: string): string => {
    if (remarks.length === 0 || original.includes(`${name},`)) return [text, ...remarks].join(', ');
    return `${text} (${remarks.join(', ')})`;
  };
  const plainName = withRemarks(plain(name, food));
  return { key, remarks, name: canSize.length > 0 ? plainName : withRemarks(name), plainName };
}

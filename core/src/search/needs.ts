// What a cook must have for each ingredient line.
import type { CheckedLine, DishReading } from '../diet-check';
import { findFoods, foodById, foodTraits, isKindOf } from '../food';
import type { FoodGroup, FoodId, FoodMatch, LineFood } from '../food';
import { isOptional, parseIngredient } from '../ingredient';
import type { Language } from '../language';
import { fold } from '../text';
import { AND, anyWordOf, OR } from '../words';
import { CLASSES } from './owning';
import { meaningfulWords } from './words';

export type Need = {
  /** Any of these will do. */
  foods: FoodId[];
  /** The author's words, for what no one food of the vocabulary names: "beef liver". */
  name: string | null;
  /** False for a staple, equipment, and whatever is optional. */
  required: boolean;
};

// Matched against the folded text between two foods.
const ORS = anyWordOf(OR);
const EITHER = new RegExp(`(?:^|[\\s,(/])(?:${ORS})\\s|^\\s*/\\s*$`);
const BOTH = new RegExp(`^[\\s,،]*(?:${anyWordOf(AND)}|\\+)(?:\\s|$)|^\\s*[,،][\\s\\d]*$`);
const ONE_NAME = /^(?:[\s-]{0,2}|\s(?:de |d'|of ))$/;

/** Brackets give examples, "liver (chicken or beef)", unless they start with an offer. */
const ASIDE = new RegExp(`\\((?!\\s*(?:${ORS}|أو)\\s)[^)]*\\)?`, 'gi');

// What is made from a food, or cut from it and sold apart.
const PRODUCT_AFTER =
  /^[\s-](?:powder|pur[eé]e|paste|extract|essence|concentrate|mix|juice|spread|bisque|jus|bones?|carcass(?:es)?|feet|ears?|heads|necks?|cheeks?|hearts|gizzards?|giblets|skins|fat|blood|dripping|flowers|blossoms)\b(?!-)/i;
const PRODUCT_BEFORE =
  /(?:^|\s)(?:(?:pur[eé]e?|poudre|extrait|extracto|esencia|concentré|concentrado|os|huesos?|carcass?[ae]s?|pieds?|patas?|orejas?|oreilles?|joues?|carrilleras?|gésiers?|mollejas?|graisse|grasa|sang|sangre|fleurs?|flor(?:es)?) (?:de |d['’])|(?:مسحوق|بودر[ةه]|معجون|خلاص[ةه]|عظام|قوانص|[أا]رجل|دهن) )$/i;

/** Foods that stand side by side and name one thing: "beef liver", "hígado de ternera". */
type Phrase = { mentions: FoodMatch[]; start: number; end: number };

/** The phrases that a line lists. The oil of "tuna in olive oil" is not one. */
function listedPhrases(
  text: string,
  mentions: FoodMatch[],
): { phrases: Phrase[]; either: boolean } {
  const phrases: Phrase[] = [];
  let either = false;
  let previous: FoodMatch | undefined;
  for (const mention of mentions) {
    const { start, end } = mention;
    const gap = previous ? fold(text.slice(previous.end, start)) : ',';
    const isJoinedAnd = gap.trim() === '' && text.startsWith('و', start);
    const last = phrases.at(-1);
    either ||= EITHER.test(gap);
    // The two stocks of "chicken or beef stock" overlap.
    const overlaps = previous !== undefined && start < previous.end;
    if (overlaps || isJoinedAnd || EITHER.test(gap) || BOTH.test(gap)) {
      either ||= overlaps;
      phrases.push({ mentions: [mention], start, end });
    } else if (last && last.end === previous?.end && ONE_NAME.test(gap)) {
      last.mentions.push(mention);
      last.end = end;
    }
    previous = mention;
  }
  return { phrases, either };
}

const SAME_AS: Partial<Record<FoodId, FoodId>> = { noodle: 'pasta', seasoning: 'spice' };

/** "Ricotta cheese" and "fusilli noodles" say one food twice. */
function saysSameFood(narrow: FoodId, wide: FoodId): boolean {
  return isKindOf(narrow, wide) || isKindOf(narrow, SAME_AS[wide] ?? wide);
}

/** Cinnamon powder is cinnamon, and cocoa powder is cocoa. */
const SOLD_AS_PRODUCTS: readonly FoodGroup[] = ['spices', 'herbs', 'baking', 'drinks'];

function readPhrase(
  text: string,
  { mentions, start, end }: Phrase,
  language: Language | null,
): Omit<Need, 'required'> {
  const ids = mentions.map(({ id }) => id);
  const written = text.slice(start, end);
  const only = ids.find((id) => ids.every((other) => saysSameFood(id, other)));
  if (only) {
    const before = PRODUCT_BEFORE.exec(text.slice(0, start))?.[0] ?? '';
    const after = PRODUCT_AFTER.exec(text.slice(end))?.[0] ?? '';
    const isPlain =
      before + after === '' || SOLD_AS_PRODUCTS.some((group) => group === foodById(only)?.group);
    return isPlain
      ? { foods: [only], name: null }
      : { foods: [], name: (before + written + after).trim() };
  }
  const head = ids.at(/\sd(?:e |['’])/i.test(written) || language === 'ar' ? 0 : -1) ?? '';
  if (head === 'water') return { foods: [head], name: null };
  return { foods: CLASSES.has(head) || foodById(head)?.staple ? [] : [head], name: written };
}

/** Having butter is not having vegan butter. */
function isFreeFromVersion({ id, freeOf }: LineFood): boolean {
  return (freeOf & foodTraits(id).certain) !== 0;
}

/** What one line calls for, given the foods that it puts in the dish. */
export function needsOfLine(
  text: string,
  found: readonly LineFood[],
  language: Language | null,
): Need[] {
  const wholeName = (): string => parseIngredient(text, language).name;
  if (found.length === 0) {
    const required = meaningfulWords(text).some((word) => !/^\d/.test(word));
    return [{ foods: [], name: wholeName(), required }];
  }
  const named = findFoods(text, language).filter(({ id }) => found.some((one) => one.id === id));
  const bare = text.replace(ASIDE, (aside) => ' '.repeat(aside.length));
  const outside = named.filter(({ start }) => bare[start] === text[start]);
  const mentions = outside.length > 0 ? outside : named;
  // A misspelt food is read, but has no place in the text.
  if (mentions.length === 0) {
    return [needOf(found.slice(0, 1).map(({ id }) => id))];
  }
  const isOrdinary = (id: FoodId): boolean =>
    found.some((food) => food.id === id && !isFreeFromVersion(food));
  const { phrases, either } = listedPhrases(outside.length > 0 ? bare : text, mentions);
  const groups = either ? [phrases] : phrases.map((phrase) => [phrase]);
  return groups.map((group) => {
    const readings = group.map((phrase) => readPhrase(text, phrase, language));
    const foods = [...new Set(readings.flatMap((reading) => reading.foods))].filter(isOrdinary);
    const [first] = readings;
    const isFreeFrom = first?.foods.some((id) => !isOrdinary(id));
    return needOf(foods, isFreeFrom ? wholeName() : first?.name);
  });
}

function needOf(foods: FoodId[], name: string | null = null): Need {
  return { foods, name, required: !foods.some((id) => foodById(id)?.staple) };
}

function optionalLines(lines: readonly CheckedLine[]): boolean[] {
  let underOptionalHeading = false;
  return lines.map(({ text, heading }) => {
    if (heading) underOptionalHeading = isOptional(text);
    return underOptionalHeading || isOptional(text);
  });
}

export type LineNeeds = { line: number; foods: FoodId[]; needs: Need[] };

export function needsByLine(
  lines: readonly CheckedLine[],
  read: DishReading['lines'],
  language: Language | null,
): LineNeeds[] {
  const optional = optionalLines(lines);
  return read.map(({ line, text, foods, equipment }) => {
    const needs = needsOfLine(text, foods, language);
    const isSpared = equipment || optional[line];
    return {
      line,
      foods: [...new Set(foods.map(({ id }) => id))],
      needs: isSpared ? needs.map((need) => ({ ...need, required: false })) : needs,
    };
  });
}

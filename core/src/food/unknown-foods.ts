import type { Language } from '../language';
import { languageJudge, type LanguageJudge } from './choose-name';
import { isDish } from './dishes';
import { IN } from './language-set';
import type { Mention } from './neighbours';
import { isPartOf } from './parts';
import { foodLineage, foodTraits, isKindOf } from './relations';
import { byToken, gapBefore, keyAt, type Span, type Token } from './tokens';
import type { FoodId } from './vocabulary';
import {
  AND,
  ARTICLES,
  CARRIERS,
  CHATTER,
  DEFINITE,
  FOOD_UNLESS_AFTER,
  FOOD_UNLESS_BEFORE,
  FORMS,
  HEADING_WORDS,
  HIDING,
  INTO,
  LINKS,
  OF,
  OR,
  PLAIN_MIXTURES,
  PURPOSE,
  READY_FORMS,
  WITH,
} from './words';

/** How many words may lie between an adjective and its food, or "into" and its shape. */
const REACH = 5;
/** A longer stretch without a food is a remark, not a name. */
const LONGEST_NAME = 4;
const MOST_WEIGHED = 30;
const DESCRIBES = /..(?:ed|ly|ing|ish|less|ful|able|est|ad[oa]s?|id[oa]s?|ment|mente)$|[éÉ]e?s?$/;
const NOTE = /^\W*(?:notes?|tips?|see|you|we|this|these|the following|make sure|be sure|nota)\b/i;
const NUT_EMOJI = /^(?:🥜|🌰)/u;

/** The words between two commas or links. `link` is the word or mark that brings it. */
type Item = Span & { link: string; isAside: boolean; foods: Mention[] };

type Line = {
  text: string;
  tokens: readonly Token[];
  foods: readonly Mention[];
  /** The food whose name each word is part of. */
  foodAt: readonly (Mention | null)[];
  judge: LanguageJudge;
};

function itemsOf({ text, tokens, foods, foodAt }: Line): Item[] {
  const items: Item[] = [];
  let depth = 0;
  let isFootnote = false;
  tokens.forEach(({ word }, at) => {
    const gap = gapBefore(text, tokens, at);
    for (const mark of gap)
      depth = Math.max(0, depth + +'(['.includes(mark) - +')]'.includes(mark));
    // After its food, a line's further sentences and footnotes are asides too.
    isFootnote ||=
      /[*–—]|^-$|^\)?\.$/.test(gap) && !tokens[at]?.joined && at > (foods[0]?.last ?? Infinity);
    const isInName = (foodAt[at]?.first ?? at) < at;
    const linkWord = LINKS.has(word.key) ? word.key : word.linked ? 'و' : '';
    const mark = /[,،;:()[\]+*–—]|(?<!\d)[/.](?!\d)|^-$/.exec(gap)?.[0] ?? '';
    const isMark = mark !== '' && !(mark === '-' && tokens[at]?.joined);
    const last = items.at(-1);
    if (last && (isInName || !(linkWord || isMark))) last.last = at;
    else
      items.push({
        first: at,
        last: at,
        link: linkWord || mark,
        isAside: depth > 0 || isFootnote,
        foods: [],
      });
    const food = foodAt[at];
    if (food?.first === at) items.at(-1)?.foods.push(food);
  });
  return items;
}

function leadsToFood({ tokens, foodAt }: Line, index: number): boolean {
  for (let next = index + 1; next <= index + REACH && tokens[next]?.joined; next++) {
    if (foodAt[next]) return true;
    if (LINKS.has(keyAt(tokens, next))) return false;
  }
  return false;
}

function isShape(tokens: readonly Token[], index: number): boolean {
  for (let before = index - 1; before >= index - REACH; before--) {
    const key = keyAt(tokens, before);
    if (INTO.has(key)) return true;
    if (key !== 'to' && LINKS.has(key)) return false;
  }
  return false;
}

function followsNoun(tokens: readonly Token[], index: number): boolean {
  const before = keyAt(tokens, index - 1);
  return !!tokens[index]?.joined && !LINKS.has(before) && !ARTICLES.has(before);
}

function isHarmless(line: Line, token: Token, index: number): boolean {
  const { word } = token;
  // Only a French line may take "rape" for grated and not for monkfish.
  if (word.isName && !(word.harmlessIn & line.judge(token))) return false;
  if (FOOD_UNLESS_AFTER.has(word.key)) return followsNoun(line.tokens, index);
  if (!FOOD_UNLESS_BEFORE.has(word.key)) return word.harmlessIn !== 0;
  return isShape(line.tokens, index) || leadsToFood(line, index);
}

function isCapitalised({ text, tokens }: Line, index: number): boolean {
  return /^\p{Lu}/u.test(text.slice(tokens[index]?.start, tokens[index]?.end));
}

function isPlain(id: FoodId): boolean {
  return isKindOf(id, 'cheese') || foodTraits(id).possible === 0;
}

function isOwnForm(key: string, id: FoodId): boolean {
  return (
    !/^(?:crumble|ball|bar|crust)s?$/.test(key) ||
    ['cheese', 'chocolate', 'biscuit', 'cracker', 'melon'].some((kind) => isKindOf(id, kind))
  );
}

/** Beside a food, only the noun of the phrase and the maker of a flour or oil can be another. */
function standsForFoodBeside(line: Line, item: Item, token: Token, index: number): boolean {
  const { tokens, text } = line;
  const { word } = token;
  const before = item.foods.filter(({ last }) => last < index).at(-1);
  const after = item.foods.find(({ first }) => first > index);
  // A cornbread mix has the doubts of cornbread, and no others.
  if (before && isDish(before.id) && READY_FORMS.has(word.key)) return false;
  if (HIDING.has(word.key) || NUT_EMOJI.test(text.slice(token.start))) return true;
  if (DESCRIBES.test(word.spelling) || !/^\p{L}/u.test(word.key)) return false;
  const isCarrier = ({ first, last }: Mention): boolean =>
    first === last && !!tokens[first]?.word.forms.some(({ key }) => CARRIERS.has(key));
  const isBrand = isCapitalised(line, index) && !(before && isCapitalised(line, before.first));
  if (isBrand || /['’]s$/.test(word.spelling)) return false;

  const languages = line.judge(token);
  const follows = before?.last === index - 1 && token.joined;
  if (languages & IN.en) {
    if (PLAIN_MIXTURES.has(word.key)) return before ? !isPlain(before.id) : !after;
    // An apple crumble is a dish, but feta crumbles are feta.
    if (FORMS.has(word.key.replace(/s$/, '')) && before && isOwnForm(word.key, before.id))
      return false;
    if (after ? after.first === index + 1 && isCarrier(after) : follows) return true;
  }
  if (languages === IN.en) return false;
  const joiner = languages === IN.ar ? 0 : 1;
  const isJoinedBy = (at: number): boolean => joiner === 0 || OF.has(keyAt(tokens, at));
  if (!before) return after?.first === index + 1 + joiner && isJoinedBy(index + 1);
  return before.last === index - 1 - joiner && isJoinedBy(index - 1) && isCarrier(before);
}

/** "Besan (chickpea flour)" explains itself. */
function isGlossed(next?: Item): boolean {
  const [food] = next?.foods ?? [];
  return !!next?.isAside && !LINKS.has(next.link) && food?.last === next.last;
}

/** "Vidalia or other onions", "crisp, cold celery": the word is a kind of the food that follows. */
function sharesNoun({ tokens }: Line, next?: Item): boolean {
  const [food] = next?.foods ?? [];
  if (!next || !food || next.isAside || !(OR.has(next.link) || next.link === ',')) return false;
  const isDescribed = food.last > next.first + (next.link === ',' ? 0 : 1);
  const isOther = keyAt(tokens, next.first + 1) === 'other';
  return (
    isOther ||
    (isDescribed && !CARRIERS.has(keyAt(tokens, food.last)) && !!tokens[food.first]?.joined)
  );
}

/** An item with no food in it: the line's subject, a further food, or a remark. */
function standsForFoodAlone(line: Line, items: Item[], item: Item, index: number): boolean {
  const { tokens } = line;
  const place = items.indexOf(item);
  const describes = DESCRIBES.test(tokens[index]?.word.spelling ?? '');
  const earlier = items.slice(0, place).filter(({ isAside }) => !isAside);
  if (!earlier.some(({ foods }) => foods.length > 0)) {
    const next = items[place + 1];
    const firstFood = items.findIndex(({ foods }) => foods.length > 0);
    // A label, "Extras (see note): brandy", or an abbreviation, "St. Agur cheese".
    const isLabel = items.slice(place + 1, firstFood + 1).some(({ link }) => link === ':');
    const isBrand = isCapitalised(line, index) && /^(?:[./]|for)$/.test(next?.link ?? '');
    const leadsOn = isLabel || isBrand || (describes && !HIDING.has(keyAt(tokens, index)));
    return line.foods.length === 0 || !(leadsOn || isGlossed(next) || sharesNoun(line, next));
  }
  const words = tokens.slice(item.first, item.last + 1).map(({ word }) => word.key);
  const isName =
    index === item.last &&
    words.length <= LONGEST_NAME &&
    !words.some((key) => DEFINITE.has(key) || CHATTER.has(key));
  if (!isName || (describes && !HIDING.has(keyAt(tokens, index)))) return false;
  const followsFood = (earlier.at(-1)?.foods.length ?? 0) > 0;
  if (WITH.has(item.link)) return followsFood || !INTO.has(item.link);
  if (AND.has(item.link) || item.link === '+') return followsFood;
  const isListed = OR.has(item.link) || /^[,،/]$/.test(item.link);
  return followsFood && isListed && !isCapitalised(line, index);
}

/** "The toppings are up to you": a sentence among the ingredients, with no amount. */
function isNote(text: string, tokens: readonly Token[]): boolean {
  return tokens.length > LONGEST_NAME && NOTE.test(text) && !/\p{N}/u.test(text);
}

/** Whether a line that names no food is meant to name none: "Wet ingredients", "to serve". */
export function isRemark(text: string, tokens: readonly Token[]): boolean {
  const isHeading =
    PURPOSE.has(keyAt(tokens, 0)) ||
    text.trimEnd().endsWith(':') ||
    tokens.some(({ word }) => word.forms.some(({ key }) => HEADING_WORDS.has(key)));
  return isNote(text, tokens) || (isHeading && !/\p{N}/u.test(text));
}

/**
 * The indexes of the unknown words that stand where a food should. A brand, an aside or an
 * adjective beside a known food is not one. `covered` marks the words of names and qualifiers.
 */
export function unknownFoods(
  text: string,
  tokens: readonly Token[],
  covered: readonly boolean[],
  foods: readonly Mention[],
  language?: Language | null,
): number[] {
  const line = {
    text,
    tokens,
    foods,
    foodAt: byToken(tokens.length, foods),
    judge: languageJudge(tokens, language),
  };
  if (isNote(text, tokens)) return [];
  let kinds: Set<FoodId> | undefined;
  let items: Item[] | undefined;
  let unknownWords = 0;
  return tokens.flatMap((token, index) => {
    if (covered[index] || isHarmless(line, token, index)) return [];
    kinds ??= new Set(foods.flatMap(({ id }) => foodLineage(id)));
    if (isPartOf(token.word, kinds)) return [];
    // Each costs a look along the line, and a line of that many is in doubt anyway.
    if (++unknownWords > MOST_WEIGHED) return index;
    items ??= itemsOf(line);
    const item = items.find(({ last }) => last >= index);
    if (!item || (item.isAside && foods.length > 0)) return [];
    const isFood =
      item.foods.length > 0
        ? standsForFoodBeside(line, item, token, index)
        : standsForFoodAlone(line, items, item, index);
    return isFood ? index : [];
  });
}

import type { Language } from '../language';
import { choicesAmong, type Choice } from './choices';
import { isDish } from './dishes';
import { withInvertedName } from './inverted-name';
import { TOOL } from './lexicon';
import { findMentions } from './mentions';
import type { Mention } from './neighbours';
import { claimsByFood, findQualifiers, type Claims } from './qualifiers';
import { foodTraits, isKindOf, type FoodTraits } from './relations';
import { withLongWordsMended, withWordsMended } from './respell';
import { sensesInLine } from './sense';
import { keyAt, singulars, tokenise, type Span, type Token } from './tokens';
import { traitSet, type TraitSet } from './traits';
import { isRemark, unknownFoods } from './unknown-foods';
import { imitatedFoods, offersUsualForm } from './usual-form';
import { foodById, type FoodId } from './vocabulary';
import { AND, LINKS, OR, PURPOSE } from './words';

/** A food as a line asks for it: "vegan butter" is butter that is `freeOf` dairy. */
export type LineFood = FoodTraits & Claims & { id: FoodId };

export type LineFoods = {
  foods: LineFood[];
  /** The indexes of the foods that it only talks of: "chocolate (some have milk)". */
  unsure: number[];
  /** Foods among which the cook may choose, as indexes: "honey or maple syrup". */
  choices: Choice[];
  /** The words of the foods' names, folded and in the singular. */
  words: string[];
  equipment: boolean;
  /** No unknown word stands where a food should. */
  understood: boolean;
};

/** What a product is likely to be made with in place of what was taken out. */
function substitutes(id: FoodId, removed: TraitSet): TraitSet {
  const group = foodById(id)?.group;
  const isBaked = group === 'bakery' || group === 'sweets' || isKindOf(id, 'flour');
  let added = 0;
  if (removed & traitSet(['gluten']) && isBaked) added |= traitSet(['tree-nuts', 'soy', 'lupin']);
  if (removed & traitSet(['dairy'])) added |= traitSet(['tree-nuts', 'soy']);
  if (removed & traitSet(['dairy']) && isKindOf(id, 'milk')) added |= traitSet(['gluten']);
  if (removed & traitSet(['egg', 'fish', 'shellfish'])) added |= traitSet(['soy']);
  if (removed & traitSet(['meat']) && group === 'meat')
    added |= traitSet(['soy', 'gluten', 'egg', 'milk', 'dairy']);
  return added;
}

/** These have no free-from version, so a claim about them is a doubt: "gluten-free barley". */
const ALLERGENS_THEMSELVES: FoodId[] = ['wheat', 'barley', 'rye', 'nut', 'soybean'];

function believed(id: FoodId, { freeOf, perhapsFreeOf }: Claims): Claims {
  const isAllergen = ALLERGENS_THEMSELVES.some((kind) => isKindOf(id, kind));
  const doubted = isAllergen ? freeOf & foodTraits(id).certain : 0;
  return { freeOf: freeOf & ~doubted, perhapsFreeOf: perhapsFreeOf | doubted };
}

export function qualified(id: FoodId, claimed?: Claims): LineFood {
  const { certain, possible } = foodTraits(id);
  if (!claimed) return { id, certain, possible, freeOf: 0, perhapsFreeOf: 0 };
  const claims = believed(id, claimed);
  const removed = certain & (claims.freeOf | claims.perhapsFreeOf);
  return {
    id,
    certain: certain & ~removed,
    possible: (possible | substitutes(id, removed)) & ~claims.freeOf,
    ...claims,
  };
}

function orItsUsualForm(tokens: readonly Token[], mention: Mention, claims?: Claims): LineFood {
  const perhapsFreeOf = claims ? claims.freeOf | claims.perhapsFreeOf : 0;
  const food = qualified(mention.id, { freeOf: 0, perhapsFreeOf });
  for (const id of imitatedFoods(tokens, mention)) food.possible |= foodTraits(id).possible;
  return food;
}

function cover(covered: boolean[], spans: readonly Span[]): void {
  for (const { first, last } of spans)
    for (let index = first; index <= last; index++) covered[index] = true;
}

/** "Skewers, soaked in water" asks for no water, but "a ramekin of rice" asks for rice. */
function asksForTool(tokens: readonly Token[], tool: Span | undefined, food?: Span): boolean {
  if (!tool || !food) return !!tool;
  const between = tokens.slice(tool.last + 1, food.first).map(({ word }) => word.key);
  return between.some((key) => LINKS.has(key) && !AND.has(key) && !OR.has(key));
}

const PURPOSE_REACH = 4;

/** The dishes that a line's food is for: "sugar (for the glaze)", "1 yolk, to brush the biscuits". */
function purposes(tokens: readonly Token[], mentions: readonly Mention[]): Mention[] {
  return mentions.slice(1).filter(({ id, first }) => {
    const before = tokens.slice(Math.max(0, first - PURPOSE_REACH), first + 1).reverse();
    const start = before.find(
      ({ word, joined }) => !joined || LINKS.has(word.key) || PURPOSE.has(word.key),
    );
    return PURPOSE.has(start?.word.key ?? '') && isDish(id);
  });
}

/** The last word of "rice flour, plus more flour". */
function repeats(tokens: readonly Token[], [named, ...others]: readonly Mention[]): Mention[] {
  const noun = keyAt(tokens, named?.last ?? -1);
  return others.filter(
    ({ first, last }) =>
      first === last &&
      keyAt(tokens, first) === noun &&
      /^(?:more|extra)$/.test(keyAt(tokens, first - 1)),
  );
}

type Reading = LineFoods & { unknown: number[] };

function readTokens(line: string, tokens: readonly Token[], language?: Language | null): Reading {
  const { foods: found, idioms } = findMentions(line, tokens, language);
  const { foods: mentions, misread } = withInvertedName(line, tokens, found);
  const qualifiers = findQualifiers(tokens, mentions);

  const covered = tokens.map(() => false);
  cover(covered, qualifiers);
  const senses = sensesInLine(line, tokens, mentions);
  const withSense = (sense: string): Mention[] => mentions.filter((_, at) => senses[at] === sense);
  const denied = new Set([
    ...withSense('absent'),
    ...purposes(tokens, mentions),
    ...repeats(tokens, mentions),
  ]);
  const suggested = new Set(withSense('suggested'));
  const used = mentions.filter(
    (food) => !(covered[food.first] && covered[food.last]) && !denied.has(food),
  );
  cover(covered, mentions);
  cover(covered, idioms);

  const claims = qualifiers.length > 0 ? claimsByFood(line, tokens, used, qualifiers) : null;
  const read = offersUsualForm(tokens, mentions)
    ? (food: Mention) => orItsUsualForm(tokens, food, claims?.get(food))
    : (food: Mention) => qualified(food.id, claims?.get(food));
  const foods = used.map(read);
  // "Chocolate (not nut-free)" warns of nuts.
  const warnings = qualifiers.filter(
    ({ first, last }) => keyAt(tokens, first - 1) === 'not' && keyAt(tokens, last) === 'free',
  );
  const doubts = [
    ...misread.map((id) => foodTraits(id).certain),
    ...warnings.map(({ removes }) => removes),
  ];
  for (const traits of doubts) if (foods[0]) foods[0].possible |= traits;

  const tool = idioms.find(({ id }) => id === TOOL);
  const equipment = asksForTool(tokens, tool, used[0]);
  const named = equipment && tool ? [tool, ...used] : used;
  const unknown = unknownFoods(line, tokens, covered, named, language);
  return {
    foods,
    unsure: used.flatMap((food, at) => (suggested.has(food) ? at : [])),
    choices: choicesAmong(line, tokens, used),
    words: used.flatMap(({ first, last }) => singulars(tokens.slice(first, last + 1))),
    equipment,
    understood:
      unknown.length === 0 &&
      (named.length > 0 || (mentions.length === 0 && isRemark(line, tokens))),
    unknown,
  };
}

/** Reads what an ingredient line puts in the dish, and whether that is all it could mean. */
export function readLineFoods(line: string, language?: Language | null): LineFoods {
  const tokens = withLongWordsMended(tokenise(line), 'line');
  const reading = readTokens(line, tokens, language);
  if (reading.unknown.length === 0) return reading;
  const mended = readTokens(line, withWordsMended(tokens, reading.unknown), language);
  // A line's only noun is not a slip for a word that adds nothing.
  return mended.foods.length > 0 || mended.equipment ? mended : reading;
}

/** Whether a line asks for a tool, such as foil or a slow cooker, and not for food. */
export function isEquipment(line: string, language?: Language | null): boolean {
  return readLineFoods(line, language).equipment;
}

/** The foods that a line puts in the dish, once each: "egg-free mayonnaise" gives no egg. */
export function ingredientFoods(line: string, language?: Language | null): FoodId[] {
  return [...new Set(readLineFoods(line, language).foods.map((food) => food.id))];
}

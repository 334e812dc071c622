import type { Language } from '../language';
import { isExplained } from './explained';
import { findMentions } from './mentions';
import type { Mention } from './neighbours';
import { claimsByFood, findQualifiers, isFreeSuffix, type Claims } from './qualifiers';
import { foodTraits, isKindOf, type FoodTraits } from './relations';
import { keyAt, tokenise, type Span, type Token } from './tokens';
import { NOT_VEGAN, NOT_VEGETARIAN, traitSet, type TraitSet } from './traits';
import { imitatedFoods, offersUsualForm } from './usual-form';
import type { FoodId } from './vocabulary';
import { OR, WITHOUT } from './words';

/** A food as a line asks for it: "vegan butter" is butter that is `freeOf` dairy. */
export type LineFood = FoodTraits & Claims & { id: FoodId };

export type LineFoods = {
  foods: LineFood[];
  /** The line names a food, and none of its other words could be one. */
  understood: boolean;
};

/** What a product is likely to be made with in place of what was taken out. */
function substitutes(removed: TraitSet): TraitSet {
  let added = 0;
  if (removed & traitSet(['gluten'])) added |= traitSet(['tree-nuts', 'soy', 'lupin']);
  if (removed & traitSet(NOT_VEGAN)) added |= traitSet(['tree-nuts', 'soy', 'lupin', 'gluten']);
  if (removed & traitSet(NOT_VEGETARIAN)) added |= traitSet(['egg', 'milk', 'dairy']);
  return added;
}

/** These have no free-from version, so a claim about them is a doubt: "gluten-free barley". */
const ALLERGENS_THEMSELVES: FoodId[] = ['wheat', 'barley', 'rye', 'nut', 'soybean'];

function believed(id: FoodId, { freeOf, perhapsFreeOf }: Claims): Claims {
  const isAllergen = ALLERGENS_THEMSELVES.some((kind) => isKindOf(id, kind));
  const doubted = isAllergen ? freeOf & foodTraits(id).certain : 0;
  return { freeOf: freeOf & ~doubted, perhapsFreeOf: perhapsFreeOf | doubted };
}

function qualified(id: FoodId, claimed?: Claims): LineFood {
  const { certain, possible } = foodTraits(id);
  if (!claimed) return { id, certain, possible, freeOf: 0, perhapsFreeOf: 0 };
  const claims = believed(id, claimed);
  const removed = certain & (claims.freeOf | claims.perhapsFreeOf);
  return {
    id,
    certain: certain & ~removed,
    possible: (possible | substitutes(removed)) & ~claims.freeOf,
    ...claims,
  };
}

function orItsUsualForm(tokens: readonly Token[], mention: Mention, claims?: Claims): LineFood {
  const perhapsFreeOf = claims ? claims.freeOf | claims.perhapsFreeOf : 0;
  const food = qualified(mention.id, { freeOf: 0, perhapsFreeOf });
  for (const id of imitatedFoods(tokens, mention)) food.possible |= foodTraits(id).possible;
  return food;
}

/** "Sugar-free" and "sin sal", but not "with or without nuts". */
function isLeftOut(tokens: readonly Token[], { first, last }: Mention): boolean {
  if (isFreeSuffix(tokens, last + 1)) return true;
  return (
    WITHOUT.has(keyAt(tokens, first - 1)) &&
    !!tokens[first]?.joined &&
    !OR.has(keyAt(tokens, first - 2))
  );
}

function cover(covered: boolean[], spans: readonly Span[]): void {
  for (const { first, last } of spans)
    for (let index = first; index <= last; index++) covered[index] = true;
}

/** Reads what an ingredient line puts in the dish, and whether that is all it could mean. */
export function readLineFoods(line: string, language?: Language | null): LineFoods {
  const tokens = tokenise(line);
  const { foods: mentions, idioms } = findMentions(line, tokens, language);
  const qualifiers = findQualifiers(tokens);

  const covered = tokens.map(() => false);
  cover(covered, qualifiers);
  const used = mentions.filter(
    (food) => !(covered[food.first] && covered[food.last]) && !isLeftOut(tokens, food),
  );
  cover(covered, mentions);
  cover(covered, idioms);

  const claims = qualifiers.length > 0 ? claimsByFood(line, tokens, used, qualifiers) : null;
  const read = offersUsualForm(tokens, mentions)
    ? (food: Mention) => orItsUsualForm(tokens, food, claims?.get(food))
    : (food: Mention) => qualified(food.id, claims?.get(food));
  return {
    foods: used.map(read),
    understood: used.length > 0 && isExplained(tokens, covered, used, language),
  };
}

/** The foods that a line puts in the dish, once each: "egg-free mayonnaise" gives no egg. */
export function ingredientFoods(line: string, language?: Language | null): FoodId[] {
  return [...new Set(readLineFoods(line, language).foods.map((food) => food.id))];
}

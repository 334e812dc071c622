import { CLAIMED_DIET_IDS } from '../diet';
import {
  excludedTraits,
  verdictOnFood,
  wordForms,
  type DishFood,
  type DishReading,
  type Exclusion,
} from '../diet-check';
import {
  foodsRelatedTo,
  foodTraits,
  TRAITS,
  traitSet,
  type FoodId,
  type LineFood,
  type TraitSet,
} from '../food';
import { remembered } from '../food/lazy';
import { byTerms } from './by-terms';
import { NO_INGREDIENTS } from './columns';
import type { SearchIndex } from './search-index';
import type { Condition } from './sieve';
import { PLACE, SIGN, signed } from './terms';

// A document stores what `judge` goes by: each trait that it has or may have, each food as it was
// read, and its gaps. An exclusion then picks the terms that `judge` would object to.
const HAS_TRAIT = `${SIGN.contains}:`;
const MAY_HAVE_TRAIT = `${SIGN.checkLabel}:`;
const READ_FOOD = `${SIGN.contains}.`;
const GAP = `${SIGN.checkLabel}*`;
const VOUCHED_GAP = `${SIGN.checkLabel}-`;

const TRAIT_BITS = TRAITS.map((trait) => traitSet([trait]));

function traitTerms(sign: string, traits: TraitSet): string[] {
  return TRAITS.flatMap((trait, at) => (traits & (TRAIT_BITS[at] ?? 0) ? sign + trait : []));
}

function foodTerm({ food, sure }: DishFood): string {
  const addedDoubts = food.possible & ~foodTraits(food.id).possible;
  const numbers = [sure ? 0 : 1, food.freeOf, food.perhapsFreeOf, addedDoubts];
  const suffix = numbers.some(Boolean) ? numbers.map((number) => number.toString(36)) : [];
  return READ_FOOD + [food.id, ...suffix].join('.');
}

function foodOfTerm(term: string): {
  term: string;
  food: LineFood;
  sure: boolean;
  addsDoubts: boolean;
} {
  const [id = '', ...suffix] = term.slice(READ_FOOD.length).split('.');
  const [unsure = 0, freeOf = 0, perhapsFreeOf = 0, added = 0] = suffix.map((n) => parseInt(n, 36));
  const { certain, possible } = foodTraits(id);
  const food = { id, certain, possible: possible | added, freeOf, perhapsFreeOf };
  return { term, food, sure: !unsure, addsDoubts: added !== 0 };
}

/** What a search document keeps of a dish's reading. */
export function exclusionTerms({ foods, gaps, claims, vouchedInGaps }: DishReading): string[] {
  let [has, mayHave] = [0, 0];
  for (const { food, sure } of foods) {
    if (sure) has |= food.certain;
    mayHave |= food.possible;
  }
  const isPartlyVouched = gaps.length > 0 && vouchedInGaps !== 0;
  if (isPartlyVouched) mayHave |= ~vouchedInGaps;
  return [
    ...signed(SIGN.tagged, claims),
    ...traitTerms(HAS_TRAIT, has),
    ...traitTerms(MAY_HAVE_TRAIT, mayHave & ~has),
    ...foods.map(foodTerm),
    ...(isPartlyVouched ? [VOUCHED_GAP] : gaps.length > 0 ? [GAP] : []),
  ];
}

/** A document is doubtful if it meets one of `doubtful` and none of `contains`. */
export type ExclusionConditions = { contains: Condition[]; doubtful: Condition[] };

const anyOf = (terms: string[]): Condition[] => (terms.length > 0 ? [{ pattern: [terms] }] : []);

const conditionsForFood = byTerms((index) => {
  const read = index.termsStarting(READ_FOOD).map(foodOfTerm);
  return remembered((avoided: FoodId): ExclusionConditions => {
    const terms = { contains: [] as string[], 'check-label': [GAP, VOUCHED_GAP] };
    const related = foodsRelatedTo(avoided);
    for (const { term, food, sure, addsDoubts } of read) {
      if (!addsDoubts && !related.has(food.id)) continue;
      const verdict = verdictOnFood(food, sure, avoided);
      if (verdict !== 'none-found') terms[verdict].push(term);
    }
    return { contains: anyOf(terms.contains), doubtful: anyOf(terms['check-label']) };
  });
});

/** The documents for which `judge` would say "contains" or "check the label". */
export function exclusionConditions(index: SearchIndex, exclusion: Exclusion): ExclusionConditions {
  const traits = excludedTraits(exclusion);
  if (traits !== null) {
    const isAuthorsClaim = CLAIMED_DIET_IDS.some((id) => id === exclusion.value);
    return {
      contains: anyOf(traitTerms(HAS_TRAIT, traits)),
      doubtful: isAuthorsClaim ? [] : anyOf([...traitTerms(MAY_HAVE_TRAIT, traits), GAP]),
    };
  }
  if (exclusion.kind === 'food') return conditionsForFood(index)(exclusion.value);
  const where = (place: number, slot: number): boolean =>
    place >= PLACE.ingredient ||
    place === PLACE.title ||
    (place === PLACE.description && index.columns.needs[slot] === NO_INGREDIENTS);
  return {
    contains: [{ pattern: wordForms(exclusion.value), where }],
    doubtful: anyOf([GAP, VOUCHED_GAP]),
  };
}

import { CLAIMED_DIET_IDS } from '../diet';
import {
  foodMayHold,
  foodSources,
  foodTraits,
  isKindOf,
  traitSet,
  type FoodId,
  type LineFood,
  type TraitSet,
} from '../food';
import { meaningfulWords } from '../search/words';
import { excludedTraits, type Exclusion } from './exclusion';
import type { Evidence, Source } from './mention';
import type { DishReading } from './read-dish';

export type Verdict = 'contains' | 'check-label' | 'none-found';

/**
 * With "none found", `evidence` holds what only the author's claim clears, such as the oats of a
 * recipe that is called gluten-free.
 */
export type Finding = { verdict: Verdict; evidence: Evidence[] };

const GLUTEN = traitSet(['gluten']);

/** Vegan butter holds no butter and gluten-free pasta no wheat, but that pasta is still pasta. */
function isRuledOut(id: FoodId, freeOf: TraitSet, avoided: FoodId): boolean {
  if (freeOf === 0) return false;
  return (foodTraits(avoided).certain & freeOf & (isKindOf(id, avoided) ? ~GLUTEN : ~0)) !== 0;
}

/** What one food of a dish means for someone who avoids a food. */
export function verdictOnFood(food: LineFood, sure: boolean, avoided: FoodId): Verdict {
  const { id, freeOf, perhapsFreeOf } = food;
  const isMadeFrom = foodSources(id).includes(avoided);
  if (sure && isMadeFrom && !isRuledOut(id, freeOf | perhapsFreeOf, avoided)) return 'contains';
  // Nothing says what a substitute is made of: vegan cheese may be cashews or coconut.
  const addsDoubts = food.possible & ~foodTraits(id).possible & foodTraits(avoided).certain;
  const mayHold = isMadeFrom || (sure && (addsDoubts !== 0 || foodMayHold(id, avoided)));
  return mayHold && !isRuledOut(id, freeOf, avoided) ? 'check-label' : 'none-found';
}

function verdictOnTraits(
  { certain, possible }: LineFood,
  sure: boolean,
  traits: TraitSet,
): Verdict {
  if (sure && certain & traits) return 'contains';
  return possible & traits ? 'check-label' : 'none-found';
}

/** For each word of a name that is not understood, the forms in which a line may have it. */
export function wordForms(name: string): string[][] {
  return meaningfulWords(name).map((word) => [
    ...new Set([word, `${word}s`, `${word}es`, word.replace(/s$/, ''), word.replace(/es$/, '')]),
  ]);
}

function sourcesWithWords({ lines, title, description }: DishReading, name: string): Source[] {
  const wanted = wordForms(name);
  const sources: Source[] = [
    ...lines.map(({ line, text }): Source => ({ place: 'ingredient', index: line, text })),
    { place: 'title', index: 0, text: title },
    ...(lines.length > 0 ? [] : [{ place: 'description', index: 0, text: description } as const]),
  ];
  return sources.filter(({ text }) => {
    const words = meaningfulWords(text);
    return wanted.length > 0 && wanted.every((forms) => forms.some((form) => words.includes(form)));
  });
}

function oncePerSource(evidence: Evidence[]): Evidence[] {
  return evidence.filter(
    (each, at) =>
      evidence.findIndex(({ place, text }) => place === each.place && text === each.text) === at,
  );
}

/**
 * Whether a dish has what someone wants left out. Every way of asking comes here. For halal, kosher
 * and keto it finds only what contradicts them: the rest is the author's claim.
 */
export function judge(dish: DishReading, exclusion: Exclusion): Finding {
  const traits = excludedTraits(exclusion);
  const has: Evidence[] = [];
  const mayHave: Evidence[] = [];
  const vouched: Evidence[] = [];
  if (exclusion.kind === 'words') {
    for (const source of sourcesWithWords(dish, exclusion.value))
      has.push({ ...source, why: 'has', food: null });
  } else {
    for (const { place, index, text, food, sure, vouched: cleared } of dish.foods) {
      const verdict =
        traits === null
          ? verdictOnFood(food, sure, exclusion.value)
          : verdictOnTraits(food, sure, traits);
      if (verdict === 'none-found' && (cleared & (traits ?? 0)) === 0) continue;
      const list = { contains: has, 'check-label': mayHave, 'none-found': vouched }[verdict];
      list.push({ place, index, text, why: list === has ? 'has' : 'may-have', food: food.id });
    }
  }
  if (has.length > 0) return { verdict: 'contains', evidence: oncePerSource(has) };
  if (exclusion.kind === 'diet' && CLAIMED_DIET_IDS.some((id) => id === exclusion.value))
    return { verdict: 'none-found', evidence: [] };

  const isVouchedFor = traits !== null && (traits & ~dish.vouchedInGaps) === 0;
  for (const gap of dish.gaps) {
    if (isVouchedFor) vouched.push(gap);
    else if (gap.why === 'unread-language') mayHave.unshift(gap);
    else mayHave.push(gap);
  }
  return mayHave.length > 0
    ? { verdict: 'check-label', evidence: oncePerSource(mayHave) }
    : { verdict: 'none-found', evidence: oncePerSource(vouched) };
}

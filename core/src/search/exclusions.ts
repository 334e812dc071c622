import { exclusionsNamed, type Exclusion } from '../diet-check';
import type { Language } from '../language';
import type { AvoidList } from '../search-lists';
import type { SearchChip } from './filter';
import { foodsNear } from './near-words';
import type { SearchQuery } from './query';

/** All that a query refuses, however it was said. */
export type Exclusions = { asked: Exclusion[]; avoided: Exclusion[] };

/** No search corrects a stored entry, so one that may be mistyped avoids both spellings. */
export function entryExclusions(entry: string, language: Language): Exclusion[] {
  return exclusionsNamed(entry, language).flatMap((exclusion): Exclusion[] => {
    const near = exclusion.kind === 'words' ? foodsNear(exclusion.value, language) : [];
    return [exclusion, ...near.map((value) => ({ kind: 'food', value }) as const)];
  });
}

export function avoidedExclusions(avoid: AvoidList, language: Language): Exclusion[] {
  return [
    ...avoid.allergens.map((value) => ({ kind: 'allergen', value }) as const),
    ...avoid.foods.flatMap((entry) => entryExclusions(entry, language)),
    ...avoid.diets.map((value) => ({ kind: 'diet', value }) as const),
  ];
}

export function exclusionsOf(query: SearchQuery, chips: readonly SearchChip[]): Exclusions {
  const { without, diets, avoid, language } = query;
  const asked = without.flatMap((name) => exclusionsNamed(name, language));
  for (const value of diets) asked.push({ kind: 'diet', value });
  for (const { filter } of chips) {
    if (filter.kind === 'without') asked.push(...exclusionsNamed(filter.value, language));
    if (filter.kind === 'diet') asked.push(filter);
  }
  return { asked, avoided: avoidedExclusions(avoid, language) };
}

export function allOf({ asked, avoided }: Exclusions): Exclusion[] {
  return [...new Map([...avoided, ...asked].map((one) => [one.kind + one.value, one])).values()];
}

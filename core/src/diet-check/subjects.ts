import { CHECKED_DIET_IDS, isDietId, type CheckedDietId, type DietId } from '../diet';
import {
  ALLERGEN_IDS,
  FROM_LAND_ANIMALS,
  NOT_VEGAN,
  NOT_VEGETARIAN,
  traitSet,
  type AllergenId,
  type Trait,
  type TraitSet,
} from '../food';

export type DietSubject = CheckedDietId | AllergenId;
export const DIET_SUBJECTS: readonly DietSubject[] = [...CHECKED_DIET_IDS, ...ALLERGEN_IDS];

const RULED_OUT: Record<DietId, readonly Trait[]> = {
  vegan: NOT_VEGAN,
  vegetarian: NOT_VEGETARIAN,
  pescatarian: FROM_LAND_ANIMALS,
  'gluten-free': ['gluten'],
  'dairy-free': ['dairy'],
  'egg-free': ['egg'],
  'nut-free': ['tree-nuts', 'peanuts'],
  // Ingredients cannot establish these three, but some plainly contradict the claim.
  halal: ['pork', 'alcohol'],
  kosher: ['pork', 'shellfish'],
  keto: [],
};

export function traitsRuledOut(subject: DietId | AllergenId): TraitSet {
  return traitSet(isDietId(subject) ? RULED_OUT[subject] : [subject]);
}

import { z } from 'zod';
import type { Language, Translated } from '../language';

/** Diets that a recipe's ingredients can be checked against. */
export const CHECKED_DIET_IDS = [
  'vegan',
  'vegetarian',
  'pescatarian',
  'gluten-free',
  'dairy-free',
  'egg-free',
  'nut-free',
] as const;

/** Diets that ingredients alone cannot establish, shown as the author's claim. */
export const CLAIMED_DIET_IDS = ['halal', 'kosher', 'keto'] as const;

export const DIET_IDS = [...CHECKED_DIET_IDS, ...CLAIMED_DIET_IDS] as const;
export const dietIdSchema = z.enum(DIET_IDS);
export type DietId = z.infer<typeof dietIdSchema>;
export type CheckedDietId = (typeof CHECKED_DIET_IDS)[number];

const DIET_NAMES: Record<DietId, Translated> = {
  vegan: { en: 'Vegan', es: 'Vegana', fr: 'Végane', ar: 'نباتي صرف' },
  vegetarian: { en: 'Vegetarian', es: 'Vegetariana', fr: 'Végétarien', ar: 'نباتي' },
  pescatarian: { en: 'Pescatarian', es: 'Pescetariana', fr: 'Pescétarien', ar: 'نباتي مع السمك' },
  'gluten-free': { en: 'Gluten-free', es: 'Sin gluten', fr: 'Sans gluten', ar: 'خالٍ من الغلوتين' },
  'dairy-free': {
    en: 'Dairy-free',
    es: 'Sin lácteos',
    fr: 'Sans produits laitiers',
    ar: 'خالٍ من الألبان',
  },
  'egg-free': { en: 'Egg-free', es: 'Sin huevo', fr: 'Sans œuf', ar: 'خالٍ من البيض' },
  'nut-free': {
    en: 'Nut-free',
    es: 'Sin frutos secos',
    fr: 'Sans fruits à coque',
    ar: 'خالٍ من المكسرات',
  },
  halal: { en: 'Halal', es: 'Halal', fr: 'Halal', ar: 'حلال' },
  kosher: { en: 'Kosher', es: 'Kósher', fr: 'Casher', ar: 'كوشر' },
  keto: { en: 'Keto', es: 'Keto', fr: 'Céto', ar: 'كيتو' },
};

const IMPLIED_DIETS: Partial<Record<DietId, DietId[]>> = {
  vegan: ['vegetarian', 'pescatarian', 'dairy-free', 'egg-free'],
  vegetarian: ['pescatarian'],
};

export function isDietId(id: string): id is DietId {
  return (DIET_IDS as readonly string[]).includes(id);
}

export function dietName(id: DietId, language: Language): string {
  return DIET_NAMES[id][language];
}

/** The diets given and those that follow from them: a vegan dish is vegetarian too. */
export function withImpliedDiets(diets: readonly DietId[]): DietId[] {
  return [...new Set(diets.flatMap((diet) => [diet, ...(IMPLIED_DIETS[diet] ?? [])]))];
}

import type { Language, Translated } from '../language';

/** The 14 allergens that food labels in the EU and the UK must declare. */
export const ALLERGEN_IDS = [
  'gluten',
  'crustaceans',
  'egg',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'tree-nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;
export type AllergenId = (typeof ALLERGEN_IDS)[number];

const ANIMAL_ORIGINS = [
  'meat',
  'pork',
  'fish',
  'shellfish',
  'dairy',
  'egg',
  'honey',
  'gelatine',
  'rennet',
  'insect',
] as const;
export type AnimalOrigin = (typeof ANIMAL_ORIGINS)[number];

export type Trait = AllergenId | AnimalOrigin | 'alcohol';

/** Traits as bits, so that a recipe is checked against every diet in one pass. */
export type TraitSet = number;

export const TRAITS: readonly Trait[] = [
  ...new Set<Trait>([...ALLERGEN_IDS, ...ANIMAL_ORIGINS, 'alcohol']),
];

export function isTrait(name: string): name is Trait {
  return (TRAITS as readonly string[]).includes(name);
}

export function traitSet(traits: readonly Trait[]): TraitSet {
  return traits.reduce((set, trait) => set | (1 << TRAITS.indexOf(trait)), 0);
}

export const FROM_LAND_ANIMALS: readonly Trait[] = ['meat', 'pork', 'gelatine', 'insect'];
export const NOT_VEGETARIAN: readonly Trait[] = [
  ...FROM_LAND_ANIMALS,
  'rennet',
  'fish',
  'shellfish',
  'crustaceans',
  'molluscs',
];
export const NOT_VEGAN: readonly Trait[] = [...NOT_VEGETARIAN, 'dairy', 'milk', 'egg', 'honey'];

const ALLERGEN_NAMES: Record<AllergenId, Translated> = {
  gluten: { en: 'Gluten', es: 'Gluten', fr: 'Gluten', ar: 'الغلوتين' },
  crustaceans: { en: 'Crustaceans', es: 'Crustáceos', fr: 'Crustacés', ar: 'القشريات' },
  egg: { en: 'Egg', es: 'Huevo', fr: 'Œuf', ar: 'البيض' },
  fish: { en: 'Fish', es: 'Pescado', fr: 'Poisson', ar: 'السمك' },
  peanuts: { en: 'Peanuts', es: 'Cacahuetes', fr: 'Arachides', ar: 'الفول السوداني' },
  soy: { en: 'Soy', es: 'Soja', fr: 'Soja', ar: 'الصويا' },
  milk: { en: 'Milk', es: 'Leche', fr: 'Lait', ar: 'الحليب' },
  'tree-nuts': { en: 'Tree nuts', es: 'Frutos de cáscara', fr: 'Fruits à coque', ar: 'المكسرات' },
  celery: { en: 'Celery', es: 'Apio', fr: 'Céleri', ar: 'الكرفس' },
  mustard: { en: 'Mustard', es: 'Mostaza', fr: 'Moutarde', ar: 'الخردل' },
  sesame: { en: 'Sesame', es: 'Sésamo', fr: 'Sésame', ar: 'السمسم' },
  sulphites: { en: 'Sulphites', es: 'Sulfitos', fr: 'Sulfites', ar: 'الكبريتيت' },
  lupin: { en: 'Lupin', es: 'Altramuces', fr: 'Lupin', ar: 'الترمس' },
  molluscs: { en: 'Molluscs', es: 'Moluscos', fr: 'Mollusques', ar: 'الرخويات' },
};

export function isAllergenId(id: string): id is AllergenId {
  return (ALLERGEN_IDS as readonly string[]).includes(id);
}

export function allergenName(id: AllergenId, language: Language): string {
  return ALLERGEN_NAMES[id][language];
}

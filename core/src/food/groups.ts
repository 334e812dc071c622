import type { Language, Translated } from '../language';

/** In the order of a walk through a shop, since groups are also the shopping list's aisles. */
export const FOOD_GROUPS = [
  'vegetables',
  'fruit',
  'herbs',
  'meat',
  'seafood',
  'dairy',
  'bakery',
  'grains',
  'pulses',
  'nuts',
  'spices',
  'oils',
  'condiments',
  'baking',
  'sweets',
  'drinks',
] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

const GROUP_NAMES: Record<FoodGroup, Translated> = {
  vegetables: { en: 'Vegetables', es: 'Verduras', fr: 'Légumes', ar: 'الخضروات' },
  fruit: { en: 'Fruit', es: 'Frutas', fr: 'Fruits', ar: 'الفواكه' },
  herbs: { en: 'Herbs', es: 'Hierbas', fr: 'Herbes', ar: 'الأعشاب' },
  meat: {
    en: 'Meat and poultry',
    es: 'Carnes y aves',
    fr: 'Viandes et volailles',
    ar: 'اللحوم والدواجن',
  },
  seafood: {
    en: 'Fish and seafood',
    es: 'Pescados y mariscos',
    fr: 'Poissons et fruits de mer',
    ar: 'الأسماك والمأكولات البحرية',
  },
  dairy: {
    en: 'Dairy, eggs and alternatives',
    es: 'Lácteos, huevos y alternativas',
    fr: 'Crèmerie, œufs et alternatives',
    ar: 'الألبان والبيض وبدائلها',
  },
  bakery: { en: 'Bread and pastry', es: 'Panadería', fr: 'Boulangerie', ar: 'الخبز والمعجنات' },
  grains: {
    en: 'Pasta, rice and grains',
    es: 'Pasta, arroz y cereales',
    fr: 'Pâtes, riz et céréales',
    ar: 'المعكرونة والأرز والحبوب',
  },
  pulses: { en: 'Beans and pulses', es: 'Legumbres', fr: 'Légumineuses', ar: 'البقوليات' },
  nuts: {
    en: 'Nuts and seeds',
    es: 'Frutos secos y semillas',
    fr: 'Fruits à coque et graines',
    ar: 'المكسرات والبذور',
  },
  spices: { en: 'Spices', es: 'Especias', fr: 'Épices', ar: 'التوابل' },
  oils: {
    en: 'Oils and vinegars',
    es: 'Aceites y vinagres',
    fr: 'Huiles et vinaigres',
    ar: 'الزيوت والخل',
  },
  condiments: {
    en: 'Sauces, stocks and preserves',
    es: 'Salsas, caldos y conservas',
    fr: 'Sauces, bouillons et conserves',
    ar: 'الصلصات والمرق والمعلبات',
  },
  baking: { en: 'Baking', es: 'Repostería', fr: 'Pâtisserie', ar: 'مستلزمات الخبز' },
  sweets: {
    en: 'Sweets and snacks',
    es: 'Dulces y aperitivos',
    fr: 'Confiseries et en-cas',
    ar: 'الحلويات والوجبات الخفيفة',
  },
  drinks: { en: 'Drinks', es: 'Bebidas', fr: 'Boissons', ar: 'المشروبات' },
};

export function foodGroupName(group: FoodGroup, language: Language): string {
  return GROUP_NAMES[group][language];
}

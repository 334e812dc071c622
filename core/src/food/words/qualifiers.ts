import type { Translated } from '../../language';
import { NOT_VEGAN, NOT_VEGETARIAN, type Trait } from '../traits';

/** The ways to say "free of" each of these things. */
function freeOf(things: Translated, more: Partial<Translated> = {}): Translated {
  const say = (language: keyof Translated, patterns: string[]): string =>
    things[language]
      .split(', ')
      .flatMap((thing) => patterns.map((pattern) => pattern.replace('*', thing)))
      .concat(more[language] ?? [])
      .join(', ');
  return {
    en: say('en', ['* free', 'without *', 'free from *']),
    es: say('es', ['sin *', 'libre de *']),
    fr: say('fr', ['sans *']),
    ar: say('ar', ['خالي من *', 'خال من *', 'خالية من *', 'خالي *', 'بدون *', 'دون *', 'بلا *']),
  };
}

/** Phrases that take traits away from the food that they describe. */
export const QUALIFIERS: { removes: readonly Trait[]; phrases: Translated }[] = [
  {
    removes: ['gluten'],
    phrases: freeOf(
      { en: 'gluten', es: 'gluten, TACC', fr: 'gluten', ar: 'غلوتين, جلوتين' },
      { en: 'GF, glutenfree, Schär, Jovial, Banza, Better Batter, measure for measure' },
    ),
  },
  {
    removes: ['milk', 'dairy', 'rennet'],
    phrases: freeOf(
      {
        en: 'dairy, milk',
        es: 'lácteos, leche',
        fr: 'lait, produits laitiers',
        ar: 'حليب, الألبان, منتجات الألبان',
      },
      { en: 'non dairy, nondairy, dairyfree, DF' },
    ),
  },
  {
    removes: ['egg'],
    phrases: freeOf({ en: 'egg', es: 'huevo', fr: 'œuf', ar: 'بيض' }, { en: 'eggless, eggfree' }),
  },
  {
    removes: ['tree-nuts', 'peanuts'],
    phrases: freeOf({ en: 'nut', es: 'frutos secos', fr: 'fruits à coque', ar: 'مكسرات' }),
  },
  {
    removes: ['peanuts'],
    phrases: freeOf({ en: 'peanut', es: 'cacahuete, maní', fr: 'arachide', ar: 'فول سوداني' }),
  },
  {
    removes: ['soy'],
    phrases: freeOf({ en: 'soy, soya', es: 'soja, soya', fr: 'soja', ar: 'صويا' }),
  },
  {
    removes: ['sulphites'],
    phrases: freeOf(
      { en: 'sulphite, sulfite', es: 'sulfito', fr: 'sulfite', ar: 'كبريتيت' },
      { en: 'unsulphured, unsulfured' },
    ),
  },
  {
    removes: ['alcohol'],
    phrases: freeOf(
      { en: 'alcohol', es: 'alcohol', fr: 'alcool', ar: 'كحول' },
      { en: 'non alcoholic, nonalcoholic' },
    ),
  },
  {
    removes: NOT_VEGAN,
    phrases: {
      en: "vegan, plant based, plant, Violife, Daiya, Tofutti, Miyoko, Miyoko's, Kite Hill, Alpro, Oatly, Follow Your Heart,  Earth Balance, Califia",
      es: 'vegano, vegana, vegetal',
      fr: 'végane, végétalien, végétalienne, végétal, végétale',
      ar: 'نباتي صرف, نباتية صرفة, فيغان, نباتي, نباتية',
    },
  },
  {
    removes: NOT_VEGETARIAN,
    phrases: {
      en: 'vegetarian, meatless, meat free, mock, faux, fake',
      es: 'vegetariano, vegetariana',
      fr: 'végétarien, végétarienne, végé',
      ar: 'بدون لحم',
    },
  },
  {
    removes: ['pork'],
    phrases: { en: 'halal, kosher', es: 'halal, kósher', fr: 'halal, casher', ar: 'حلال, كوشر' },
  },
  // These sound like the others and remove nothing: milk without lactose is still milk.
  {
    removes: [],
    phrases: freeOf(
      { en: 'lactose, fat', es: 'lactosa, grasa', fr: 'lactose, gras', ar: 'لاكتوز, دسم' },
      {
        en: 'low fat, medium fat, high fat, full fat, reduced fat, half fat, non fat, vegetarian fed, vegetarian feed',
        es: 'bajo en grasa, baja en grasa',
        fr: 'matière grasse',
      },
    ),
  },
];

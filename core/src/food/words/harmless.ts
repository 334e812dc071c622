import { unitWords } from '../../ingredient/unit-words';
import type { Language, Translated } from '../../language';
import { PREPARATION_WORDS, SIZE_WORDS } from '../../words';
import { HARMLESS_ARABIC } from './harmless-arabic';
import { HARMLESS_BRANDS } from './harmless-brands';
import { HARMLESS_ENGLISH } from './harmless-english';
import { HARMLESS_FRENCH } from './harmless-french';
import { HARMLESS_SPANISH } from './harmless-spanish';
import { HARMLESS_VERBS } from './harmless-verbs';

function withCommonKinds(language: Language, ...lists: string[]): string {
  const kinds = [SIZE_WORDS, PREPARATION_WORDS, HARMLESS_VERBS].map((words) => words[language]);
  return [...unitWords(language), ...kinds, ...lists].join(' ');
}

/**
 * Units, sizes, preparations and other words that add no food to a line. A word that can hide one
 * ("stuffed", "marinated", "mix", "paste") must stay out, so that its line is never cleared.
 */
export const HARMLESS_WORDS: Translated = {
  en: withCommonKinds('en', HARMLESS_ENGLISH, HARMLESS_BRANDS),
  es: withCommonKinds('es', HARMLESS_SPANISH),
  fr: withCommonKinds('fr', HARMLESS_FRENCH),
  ar: withCommonKinds('ar', HARMLESS_ARABIC),
};

/** Everyday words that are spelt like a food, mostly of another language. They clear no line. */
export const FALSE_FRIENDS: Translated = {
  en: `bar bleu bounty coco col con glace kinder lima lin mate mora pain pan papa pasa pay res rape ron sable
    sal sang unto`,
  es: 'te mate come pide',
  fr: 'mais rôti fondant friand',
  ar: 'حب',
};

/** Phrases that hold a food's name, or a doubtful word, and put no food in the dish. */
export const IDIOMS: Translated = {
  en: `walnut size, walnut sized, pea size, pea sized, egg sized, size of a walnut, size of a pea,
    size of an egg, go nuts, goes nuts, went nuts, nutshell, the pan, for pan, ice bath, tea spoon, table spoon, soup spoon, coffee spoon,
    dessert spoon, tea cup, pan juices, roasting juices, cooking juices, for topping, as topping,
    for coating, for glazing, to glaze, to roll, to toast, no salt added, no added salt,
    no sugar added, no added sugar, low salt, reduced salt, low sugar, seeds removed,
    seeds discarded, seeds scraped, fat removed, fat trimmed, excess fat, fat content, cocoa solids,
    cocoa content, whites and greens, white and green, long grain, medium grain, short grain,
    fine grain, the grain, neutral flavored, neutral flavoured, full flavored, full flavoured,
    mild flavored, blood temperature, blood heat, blood warm, golf ball, almond sized,
    hazelnut sized, grape sized, lemon sized, lime sized, size of a lemon, size of a lime,
    size of a grape, honey colored, honey coloured, caramel color, caramel colour, nutty flavor,
    nutty flavour, nutty taste, buttery flavor, buttery flavour, olive green, egg shaped,
    cup measure, for the topping, for toppings, for the filling, to coat, to dip, to stuff, to fill,
    to marinate, for marinating, for filling, for stuffing, for spreading, to spread, to mix,
    for mixing, mix well, mixed together, to blend, for blending, to a paste, into a paste,
    make a paste, to top, rub in, to rub, Whole Foods, Land O Lakes, Red Mill, Gold Medal,
    Old El Paso, Simply Organic, Enjoy Life, Great Value, Green Giant, Blue Diamond, Red Star,
    Arm and Hammer, Clabber Girl, Simple Mills, Primal Kitchen, Follow Your Heart, So Delicious,
    Marks and Spencer, Taste of Home, Cup for Cup, measure for measure, heart healthy,
    fat separator, visible fat, skimmed of fat, trimmed of fat, drained of fat, percent fat,
    high fat, higher fat, lower fat, less fat, smoke point, smoking point,
    until crisp, till crisp, crisp tender, tender crisp, toppings, fixings, mix-ins, accompaniments,
    equipment`,
  es: `cucharada de postre, cuchara de café, cucharada de sopa, taza de té de, vaso de yogur de,
    medida de yogur de, para el relleno, para la masa, para la salsa, tamaño de una nuez,
    cucharadita de café de, punto de nieve, materia grasa, punto de sal, tamaño de un huevo,
    tamaño de una avellana, color miel, color caramelo, al dente, baño maría, a la plancha,
    en su punto, para rellenar, para marinar, para mojar, para la mezcla`,
  fr: `à café, à soupe, à thé, à table, à dessert, le moule, du moule, un moule, moule à,
    pot de yaourt de, pot à yaourt, pour la pâte, pour la sauce, pour la farce, bien mûre,
    très mûre, taille d'une noix, en conserve, en neige, à chair, taille d'une noisette,
    taille d'un œuf, couleur noisette, couleur caramel, al dente, pour la garniture,
    pour la marinade, pour le moule, pointe de couteau, au couteau`,
  ar: 'ملعقة شاي من, ملعقة طعام, ملاعق طعام, ملعقة أكل, ملاعق أكل, دقيقة, دهن الوجه, دهن الصينية',
};

import { unitWords } from '../../ingredient/unit-words';
import type { Language, Translated } from '../../language';
import { PREPARATION_WORDS, SIZE_WORDS } from '../../words';
import { HARMLESS_ARABIC } from './harmless-arabic';
import { HARMLESS_ENGLISH } from './harmless-english';
import { HARMLESS_FRENCH } from './harmless-french';
import { HARMLESS_SPANISH } from './harmless-spanish';

function sharedWords(language: Language): string {
  return [...unitWords(language), SIZE_WORDS[language], PREPARATION_WORDS[language]].join(' ');
}

/**
 * Units, sizes, preparations and other words that add no food to a line. A word that can hide one
 * ("stuffed", "marinated", "mix", "paste") must stay out, so that its line is never cleared.
 */
export const HARMLESS_WORDS: Translated = {
  en: `${sharedWords('en')} ${HARMLESS_ENGLISH}`,
  es: `${sharedWords('es')} ${HARMLESS_SPANISH}`,
  fr: `${sharedWords('fr')} ${HARMLESS_FRENCH}`,
  ar: `${sharedWords('ar')} ${HARMLESS_ARABIC}`,
};

/** Everyday words that are spelt like a food, mostly of another language. They clear no line. */
export const FALSE_FRIENDS: Translated = {
  en: 'bar bleu coco col con glace lima lin mate mora pain pan papa pasa res rape ron sable sal',
  es: 'te mate come',
  fr: 'mais fondant',
  ar: 'حب',
};

/** Phrases that hold a food's name, or a doubtful word, and put no food in the dish. */
export const IDIOMS: Translated = {
  en: `walnut size, walnut sized, pea size, pea sized, egg sized, size of a walnut, size of a pea,
    size of an egg, the pan,
    for pan, ice bath, tea spoon, table spoon, soup spoon, coffee spoon, dessert spoon,
    tea cup, pan juices, roasting juices, cooking juices, for topping, as topping, for coating, for glazing, to glaze, to roll, to toast,
    no salt added, no added salt, no sugar added, no added sugar, low salt, reduced salt, low sugar,
    seeds removed, seeds discarded, seeds scraped, fat removed, fat trimmed,
    excess fat, fat content, cocoa solids, cocoa content, whites and greens, white and green,
    long grain, medium grain, short grain, fine grain, the grain, neutral flavored,
    neutral flavoured, full flavored, full flavoured, mild flavored`,
  es: `cucharada de postre, cuchara de café, cucharada de sopa, taza de té de, vaso de yogur de,
    medida de yogur de, para el relleno, para la masa, para la salsa, tamaño de una nuez,
    cucharadita de café de, punto de nieve, materia grasa`,
  fr: `à café, à soupe, à thé, à table, à dessert, le moule, du moule, un moule, moule à,
    pot de yaourt de, pot à yaourt, pour la pâte, pour la sauce, pour la farce, bien mûre, très mûre,
    taille d'une noix, en conserve, en neige, à chair`,
  ar: 'ملعقة شاي من, ملعقة طعام, ملاعق طعام, ملعقة أكل, ملاعق أكل, دقيقة, دهن الوجه, دهن الصينية',
};

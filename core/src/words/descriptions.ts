import type { Translated } from '../language';
import { wordSet } from './word-set';

/** How big a thing is, which makes it no other food and no other product. */
export const SIZE_WORDS: Translated = {
  en: 'small medium large big sized packed heaped level',
  es: 'grande grandes mediano mediana medianos medianas pequeno pequena pequenos pequenas',
  fr: 'gros grosse grosses moyen moyenne moyens moyennes petit petite petits petites',
  ar: 'كبير كبيره متوسط متوسطه صغير صغيره',
};

/** What the cook does at home, or the state that a food is in when it is used. */
export const PREPARATION_WORDS: Translated = {
  en: `fresh freshly ripe finely roughly coarsely thinly chopped diced sliced grated peeled melted
    softened beaten sifted cold warm lukewarm boiling`,
  es: `fresco fresca frescos frescas picado picada picados picadas rallado rallada derretida fria
    tibia`,
  fr: 'frais emince eminces cisele ciselee rape rapee rapees fondu mou froide tiede',
  ar: 'طازج طازجه مقطع مقطعه مبشور مبشوره',
};

const pooled = (words: Translated): ReadonlySet<string> => wordSet(Object.values(words).join(' '));

export const PLAIN_SIZES = pooled(SIZE_WORDS);
export const HOME_PREPARATIONS = pooled(PREPARATION_WORDS);

/** Those whom a recipe feeds, and their shares of it. */
export const DINERS = wordSet(`
  serving servings serve serves portion portions people person persons adults guest guests
  persona personas racion raciones porcion porciones comensal comensales
  personne personnes pers part parts convive convives couverts شخص اشخاص شخصا افراد حصه حصص وجبات`);

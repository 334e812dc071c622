import { cuisineName } from '../cuisine';
import { dietName, type DietId } from '../diet';
import type { FoodId } from '../food';
import { remembered } from '../food/lazy';
import { LANGUAGES, type Language } from '../language';
import { byTerms } from './by-terms';
import { NO_INGREDIENTS } from './columns';
import type { SearchChip } from './filter';
import { doubtfulTerms, kindTerms, productTerms } from './food-terms';
import { foodMeant, ingredientPattern } from './ingredient-pattern';
import { allergenNamed } from './lexicon';
import { withFoodsMeant } from './near-words';
import type { Pattern } from './pattern';
import type { SearchQuery } from './query';
import type { SearchIndex } from './search-index';
import type { Condition, Sieve } from './sieve';
import { PLACE, SIGN, signed } from './terms';
import { meaningfulWords } from './words';

/** Hundreds of foods are made from milk or wheat, and an index has few of them. */
const heldTerms = byTerms((index) =>
  remembered((reach: typeof kindTerms) => remembered((id: FoodId) => index.held(reach(id)))),
);

function hasAny(...terms: string[]): Condition {
  return { pattern: [terms] };
}

function keepsTo(diet: DietId): Condition {
  return hasAny(SIGN.tagged + diet, SIGN.noneFound + diet);
}

function mayContain(allergen: string): Condition {
  return hasAny(SIGN.contains + allergen, SIGN.checkLabel + allergen);
}

/** What lists no ingredients, such as a video without a recipe, is judged by its other text. */
function amongIngredients(index: SearchIndex, pattern: Pattern): Condition {
  return {
    pattern,
    where: (place, slot) =>
      place >= PLACE.ingredient || index.columns.needs[slot] === NO_INGREDIENTS,
  };
}

function madeWith(
  index: SearchIndex,
  name: string,
  language: Language,
  reach = productTerms,
): Condition {
  const allergen = foodMeant(name, language) ? null : allergenNamed(name);
  if (allergen) return mayContain(allergen);
  return amongIngredients(index, ingredientPattern(index, name, language, heldTerms(index)(reach)));
}

/** Applies the avoid list and the chosen filters that are answered from postings. */
export function narrowByChoices(sieve: Sieve, index: SearchIndex, query: SearchQuery): void {
  const { avoid, cuisines, language } = query;
  for (const name of query.without) sieve.forbid(madeWith(index, name, language));
  for (const name of withFoodsMeant(avoid.foods, language)) {
    sieve.forbid(madeWith(index, name, language, doubtfulTerms));
    const food = foodMeant(name, language);
    if (food) sieve.forbid(hasAny(...signed(SIGN.checkLabel, productTerms(food))));
  }
  for (const allergen of avoid.allergens) sieve.forbid(mayContain(allergen));
  for (const diet of [...avoid.diets, ...query.diets]) sieve.requireAny([keepsTo(diet)]);
  if (cuisines.length > 0) sieve.requireAny([hasAny(...signed(SIGN.cuisine, cuisines))]);

  const wanted = query.ingredients.map((name) =>
    amongIngredients(index, ingredientPattern(index, name, language, kindTerms)),
  );
  if (query.ingredientMatch === 'all') wanted.forEach((one) => sieve.requireAny([one]));
  else if (wanted.length > 0) sieve.requireAny(wanted);
}

/** Authors often say "Irish" or "keto" in a title or a tag and fill in no field. */
function calledSo({ text }: SearchChip, nameIn: (language: Language) => string): Condition[] {
  return [text, ...LANGUAGES.map(nameIn)].map((name) => ({
    pattern: meaningfulWords(name).map((word) => [word]),
    where: (place) => place === PLACE.title || place === PLACE.tags,
  }));
}

export function narrowByChips(
  sieve: Sieve,
  index: SearchIndex,
  chips: SearchChip[],
  language: Language,
): void {
  const cuisines: Condition[] = [];
  for (const chip of chips) {
    const { kind, value } = chip.filter;
    if (kind === 'without') sieve.forbid(madeWith(index, value, language));
    if (kind === 'hashtag') sieve.requireAny([hasAny(SIGN.hashtag + value)]);
    if (kind === 'cuisine')
      cuisines.push(
        hasAny(SIGN.cuisine + value),
        ...calledSo(chip, (each) => cuisineName(value, each)),
      );
    if (kind === 'diet') {
      sieve.requireAny([keepsTo(value), ...calledSo(chip, (each) => dietName(value, each))]);
      sieve.forbid(hasAny(SIGN.contains + value));
    }
  }
  if (cuisines.length > 0) sieve.requireAny(cuisines);
}

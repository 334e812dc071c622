import { cuisineName } from '../cuisine';
import { CLAIMED_DIET_IDS, type DietId } from '../diet';
import { LANGUAGES, type Language } from '../language';
import { NO_INGREDIENTS } from './columns';
import type { SearchChip } from './filter';
import { kindTerms } from './food-terms';
import { ingredientPattern } from './ingredient-pattern';
import type { Pattern } from './pattern';
import type { SearchQuery } from './query';
import type { SearchIndex } from './search-index';
import type { Condition, Sieve } from './sieve';
import { PLACE, SIGN, signed } from './terms';
import { meaningfulWords } from './words';

function hasAny(...terms: string[]): Condition {
  return { pattern: [terms] };
}

/** No ingredients make a dish halal, kosher or keto, so these need the author's claim. */
function requireClaim(sieve: Sieve, diet: DietId): void {
  if (CLAIMED_DIET_IDS.some((id) => id === diet)) sieve.requireAny([hasAny(SIGN.tagged + diet)]);
}

/** What lists no ingredients, such as a video without a recipe, is judged by its other text. */
function amongIngredients(index: SearchIndex, pattern: Pattern): Condition {
  return {
    pattern,
    where: (place, slot) =>
      place >= PLACE.ingredient || index.columns.needs[slot] === NO_INGREDIENTS,
  };
}

/** Applies the chosen filters that are answered from postings. Exclusions are `Outcomes`. */
export function narrowByChoices(sieve: Sieve, index: SearchIndex, query: SearchQuery): void {
  const { avoid, cuisines, language } = query;
  for (const diet of [...avoid.diets, ...query.diets]) requireClaim(sieve, diet);
  if (cuisines.length > 0) sieve.requireAny([hasAny(...signed(SIGN.cuisine, cuisines))]);

  const wanted = query.ingredients.map((name) =>
    amongIngredients(index, ingredientPattern(index, name, language, kindTerms)),
  );
  if (query.ingredientMatch === 'all') wanted.forEach((one) => sieve.requireAny([one]));
  else if (wanted.length > 0) sieve.requireAny(wanted);
}

/** Authors often say "Irish" in a title or a tag and fill in no field. */
function calledSo({ text }: SearchChip, nameIn: (language: Language) => string): Condition[] {
  return [text, ...LANGUAGES.map(nameIn)].map((name) => ({
    pattern: meaningfulWords(name).map((word) => [word]),
    where: (place) => place === PLACE.title || place === PLACE.tags,
  }));
}

export function narrowByChips(sieve: Sieve, chips: SearchChip[]): void {
  const cuisines: Condition[] = [];
  for (const chip of chips) {
    const { kind, value } = chip.filter;
    if (kind === 'hashtag') sieve.requireAny([hasAny(SIGN.hashtag + value)]);
    if (kind === 'cuisine')
      cuisines.push(
        hasAny(SIGN.cuisine + value),
        ...calledSo(chip, (each) => cuisineName(value, each)),
      );
    if (kind === 'diet') requireClaim(sieve, value);
  }
  if (cuisines.length > 0) sieve.requireAny(cuisines);
}

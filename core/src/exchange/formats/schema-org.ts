import { type Draft, draftWith } from '../draft';
import { NUTRIENTS } from '../labels';
import { isWebAddress, joinPresent } from '../plain-text';
import { asObject, asPositive, asTime, isObject, type JsonObject } from './json';
import { type Graph, literal, localName } from './linked-data';
import { ingredientLines, stepLines } from './schema-org-lines';

// RecipeSage's export gives the cook's own notes as a comment of this name.
export const OWN_NOTES = 'Author Notes';

// The standard's own name first, then older ones and common slips.
const INGREDIENT_KEYS = [
  'recipeIngredient',
  'recipeIngredients',
  'ingredients',
  'ingredient',
  'supply',
];
const STEP_KEYS = ['recipeInstructions', 'recipeInstruction', 'instructions', 'step', 'steps'];

function quantityText(value: unknown): string {
  if (!isObject(value)) return literal(value);
  const range = joinPresent([literal(value.minValue), literal(value.maxValue)], '–');
  const amount = literal(value.value) || range || literal(value);
  return joinPresent([amount, literal(value.unitText)], ' ');
}

/** Of ["12", "12 muffins"], the one that says more about the same number. */
function fullestYield(values: unknown[]): string {
  const [first = '', ...others] = values.map(quantityText).filter((text) => text && text !== '0');
  if (!/^\d+$/.test(first)) return first;
  return others.find((other) => /\d+/.exec(other)?.[0] === first) ?? first;
}

/** "Gluten Free" from "https://schema.org/GlutenFreeDiet". */
function dietWords(term: string): string {
  return localName(term)
    .replace(/Diet$/, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
}

export function schemaOrgDraft(recipe: JsonObject, graph: Graph): Draft {
  const texts = (property: unknown, keys?: string[]): string[] =>
    graph
      .values(property)
      .map((value) => literal(value, keys))
      .filter(Boolean);
  const terms = (property: unknown): string[] =>
    texts(property).flatMap((text) => text.split(/[,;،、]/));
  const firstGiven = (keys: string[]): unknown =>
    keys.map((key) => recipe[key]).find((property) => graph.values(property).some(Boolean));
  const nutrition = asObject(graph.values(recipe.nutrition)[0]);
  const ownNotes = graph.values(recipe.comment).filter((note) => literal(note) === OWN_NOTES);
  const addresses = [recipe.url, recipe.mainEntityOfPage, recipe.isBasedOn, recipe['@id']];
  // Anywhere but in a cook's own export, the rating is other people's.
  const ownRating = ownNotes.length > 0 && asObject(recipe.aggregateRating).ratingValue;

  return draftWith({
    identifier: literal(recipe.identifier, ['value']),
    title: literal(recipe.name) || literal(recipe.headline),
    description: literal(recipe.description),
    languageTag: literal(recipe.inLanguage, ['alternateName']),
    cuisines: terms(recipe.recipeCuisine),
    diets: terms(texts(recipe.suitableForDiet, ['@id', 'name'])).map(dietWords),
    yield: fullestYield(graph.values(recipe.recipeYield ?? recipe.yield)),
    times: {
      prepTime: literal(recipe.prepTime, ['maxValue', 'minValue']),
      cookTime: literal(recipe.cookTime ?? recipe.performTime, ['maxValue', 'minValue']),
      totalTime: literal(recipe.totalTime, ['maxValue', 'minValue']),
    },
    ingredients: ingredientLines(graph, firstGiven(INGREDIENT_KEYS)),
    steps: stepLines(graph, firstGiven(STEP_KEYS)),
    authorName: [...new Set(texts(recipe.author))].join(', ') || literal(recipe.creditText),
    siteName: texts(recipe.publisher)[0] ?? '',
    url: texts(addresses, ['url', '@id']).find(isWebAddress) ?? '',
    // A site's further images are nearly always the first one again, in other sizes.
    photos: texts([recipe.image, recipe.thumbnailUrl], ['contentUrl', 'url'])
      .slice(0, ownNotes.length > 0 ? undefined : 1)
      .map((image) =>
        image.startsWith('data:')
          ? { base64: image.slice(image.indexOf(',') + 1) }
          : { reference: image },
      ),
    video: texts(recipe.video, ['contentUrl', 'embedUrl', 'url'])[0] ?? '',
    equipment: texts(recipe.tool),
    nutrition: Object.fromEntries(NUTRIENTS.map((key) => [key, quantityText(nutrition[key])])),
    tags: terms(recipe.keywords),
    categories: (Array.isArray(recipe.recipeCategory) ? texts : terms)(recipe.recipeCategory),
    note: texts(ownNotes, ['text']).join('\n\n'),
    rating: asPositive(ownRating),
    savedAt: asTime(recipe.dateCreated ?? (ownNotes.length > 0 && recipe.datePublished)),
  });
}

import { cuisineName } from '../cuisine';
import { type DietId, dietName } from '../diet';
import { cuisinesOf, type RecipeContent, type StepLine } from '../recipe';
import { sectionsOf, withColon } from '../recipe-sheet';
import type { CookbookItem } from './cookbook-item';
import type { JsonObject } from './formats/json';
import { OWN_NOTES } from './formats/schema-org';

const RESTRICTED_DIETS: Partial<Record<DietId, string>> = {
  vegan: 'https://schema.org/VeganDiet',
  vegetarian: 'https://schema.org/VegetarianDiet',
  'gluten-free': 'https://schema.org/GlutenFreeDiet',
  halal: 'https://schema.org/HalalDiet',
  kosher: 'https://schema.org/KosherDiet',
};

function instructions(steps: readonly StepLine[]): JsonObject[] {
  return sectionsOf(steps).flatMap(({ heading, lines }): JsonObject[] => {
    const members = lines.map(({ text }) => ({ '@type': 'HowToStep', text }));
    return heading
      ? [{ '@type': 'HowToSection', name: heading, itemListElement: members }]
      : members;
  });
}

/** The recipe as other apps read it. Fields with nothing to say are left out. */
export function schemaOrgOf(
  content: RecipeContent,
  { personal, savedFrom }: CookbookItem,
): JsonObject {
  const author = savedFrom?.authorName ?? content.source?.name;
  const cuisines = cuisinesOf(content).map((id) => cuisineName(id, 'en'));
  const fields = {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: content.title,
    description: content.description,
    inLanguage: content.language,
    author: author && { '@type': 'Person', name: author },
    url: content.source?.url,
    recipeYield: content.yieldText ?? content.servings?.toString(),
    totalTime:
      content.totalMinutes &&
      `PT${Math.floor(content.totalMinutes / 60)}H${content.totalMinutes % 60}M`,
    recipeCuisine: cuisines.length > 1 ? cuisines : cuisines[0],
    recipeCategory: personal.collections,
    keywords: content.diets.map((diet) => dietName(diet, 'en')).join(', '),
    suitableForDiet: content.diets.flatMap((diet) => RESTRICTED_DIETS[diet] ?? []),
    recipeIngredient: content.ingredients.map(({ text, heading }) =>
      heading ? withColon(text) : text,
    ),
    recipeInstructions: instructions(content.steps),
    comment: personal.note && [{ '@type': 'Comment', name: OWN_NOTES, text: personal.note }],
    aggregateRating: personal.rating && {
      '@type': 'AggregateRating',
      ratingValue: personal.rating,
      ratingCount: 1,
    },
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
}

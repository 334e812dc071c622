import { type Draft, type DraftLine, draftWith, headingLines } from '../draft';
import { NUTRIENTS } from '../labels';
import { isPhotoName } from '../photo';
import { joinPresent } from '../plain-text';
import { withoutMarkup } from './html';
import {
  asList,
  asObject,
  asPositive,
  asText,
  asTime,
  isObject,
  type JsonObject,
  namesOf,
} from './json';
import { markdownSteps, withoutMarkdown } from './markdown';
import { ingredientText } from './structured-ingredient';

export function isMealie(record: JsonObject): boolean {
  return 'recipe_ingredient' in record || ('slug' in record && 'recipeIngredient' in record);
}

/** The administrator's backup is a dump of Mealie's tables, which only Mealie restores. */
export function isMealieBackup(record: JsonObject): boolean {
  return 'alembic_version' in record && 'recipes' in record;
}

/** Mealie's zips spell keys in snake case, and its JSON downloads in camel case. */
function fieldsOf(value: unknown): JsonObject {
  return Object.fromEntries(
    Object.entries(asObject(value)).map(([key, field]) => [
      key.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase()),
      field,
    ]),
  );
}

function ingredientLines(value: unknown, amountsOff: boolean): DraftLine[] {
  if (!isObject(value)) return [{ text: asText(value) }];
  const item = fieldsOf(value);
  const unit = fieldsOf(item.unit);
  const food = item.food ?? item.referencedRecipe;
  const note = asText(item.note);
  // A line that Mealie never parsed is all in its note, beside a quantity of 1 that means nothing.
  const showsQuantity = asText(item.display) === `1 ${note}`;
  const unparsed =
    !food && !item.unit && asPositive(item.quantity) === 1 && (amountsOff || !showsQuantity);
  const text = ingredientText({
    amount: unparsed ? null : asPositive(item.quantity),
    unit: (unit.useAbbreviation && unit.abbreviation) || item.unit,
    food,
    note,
  });
  return [
    ...headingLines(asText(item.title)),
    { text: withoutMarkdown(text || asText(item.originalText) || asText(item.display)) },
  ];
}

function stepLines(value: unknown): DraftLine[] {
  const { title, summary, text = value } = asObject(value);
  return [
    ...headingLines(asText(title)),
    ...headingLines(asText(summary)),
    ...markdownSteps(withoutMarkup(asText(text))),
  ];
}

function yieldOf(recipe: JsonObject): string {
  const servings = asPositive(recipe.recipeServings);
  const quantity = asText(asPositive(recipe.recipeYieldQuantity));
  const made = joinPresent([quantity, asText(recipe.recipeYield)], ' ');
  if (!servings || Number.parseFloat(made) === servings) return made;
  return /\d/.test(made) ? `${servings} (${made})` : `${servings} ${made}`.trim();
}

function noteOf(recipe: JsonObject): string {
  const written = asList([recipe.notes, recipe.comments])
    .map(asObject)
    .map(({ title, text }) => joinPresent([asText(title), asText(text)], '\n'));
  const extras = Object.entries(asObject(recipe.extras)).map(
    ([key, value]) => `${key}: ${asText(value)}`,
  );
  return joinPresent([...written, ...extras], '\n\n');
}

export function mealieDraft(record: JsonObject): Draft {
  const recipe = fieldsOf(record);
  const nutrition = fieldsOf(recipe.nutrition);
  const amountsOff = fieldsOf(recipe.settings).disableAmount === true;
  const time = (key: string): string => {
    const seconds = asPositive(recipe[`${key}Seconds`]);
    return seconds ? `PT${seconds}S` : asText(recipe[key]);
  };

  return draftWith({
    identifier: asText(recipe.slug),
    title: asText(recipe.name),
    description: withoutMarkdown(withoutMarkup(asText(recipe.description))),
    yield: yieldOf(recipe),
    times: {
      prepTime: time('prepTime'),
      cookTime: time('performTime') || time('cookTime'),
      totalTime: time('totalTime'),
    },
    ingredients: asList(recipe.recipeIngredient).flatMap((item) =>
      ingredientLines(item, amountsOff),
    ),
    steps: asList(recipe.recipeInstructions).flatMap(stepLines),
    url: asText(recipe.orgUrl ?? recipe.orgURL),
    attachments: asList(recipe.assets)
      .map((asset) => asText(fieldsOf(asset).fileName))
      .filter((name) => !isPhotoName(name)),
    equipment: namesOf(recipe.tools),
    nutrition: Object.fromEntries(NUTRIENTS.map((key) => [key, asText(nutrition[key])])),
    tags: namesOf(recipe.tags),
    categories: namesOf(recipe.recipeCategory),
    note: noteOf(recipe),
    rating: asPositive(recipe.rating),
    savedAt: asTime(recipe.createdAt ?? recipe.dateAdded),
    lastCookedAt: asTime(recipe.lastMade),
  });
}

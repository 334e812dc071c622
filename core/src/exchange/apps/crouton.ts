// Crouton's .crumb: JSON, with the photos in base64.
import { type Fields, heading, type Ingredient } from './fields';
import { isMapping, textOf } from './named-fields';

type Mapping = Record<string, unknown>;

/** The other kinds of quantity are named as their unit is. */
const UNITS = new Map(
  Object.entries({
    ITEM: '',
    RECIPE: '',
    TEASPOON: 'tsp',
    TABLESPOON: 'tbsp',
    MILLS: 'ml',
    CENTILITER: 'cl',
    DECILITER: 'dl',
    LITRES: 'l',
    GRAMS: 'g',
    KGS: 'kg',
    OUNCE: 'oz',
    POUND: 'lb',
    FLUID_OUNCE: 'fl oz',
  }),
);

const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
const mappingOf = (value: unknown): Mapping => (isMapping(value) ? value : {});

function inOrder(value: unknown): Mapping[] {
  return listOf(value)
    .map(mappingOf)
    .sort((a, b) => Number(a.order) - Number(b.order));
}

function ingredientOf({ ingredient, quantity }: Mapping): Ingredient {
  const name = textOf(mappingOf(ingredient).name);
  const { amount, secondaryAmount, quantityType } = mappingOf(quantity);
  const kind = textOf(quantityType);
  if (kind === 'SECTION') return heading(name);
  const word = kind.toLowerCase();
  const isPlural = word && Number(secondaryAmount ?? amount) > 1;
  const unit = UNITS.get(kind) ?? (isPlural ? word.replace(/h$/, 'he') + 's' : word);
  if (secondaryAmount) return `${textOf(amount)}-${textOf(secondaryAmount)} ${unit} ${name}`;
  return { amount: Number(amount) || null, unit, name };
}

export function isCrouton(record: Mapping): boolean {
  const [ingredient, step] = [record.ingredients, record.steps].map((list) =>
    mappingOf(listOf(list)[0]),
  );
  return (
    'defaultScale' in record ||
    (isMapping(ingredient?.ingredient) && 'order' in ingredient) ||
    (!!step && 'isSection' in step)
  );
}

export function croutonFields(record: Mapping): Fields {
  return {
    identifier: textOf(record.uuid),
    title: textOf(record.name),
    servings: textOf(record.serves),
    prepTime: textOf(record.duration),
    cookTime: textOf(record.cookingDuration),
    ingredients: inOrder(record.ingredients).map(ingredientOf),
    steps: inOrder(record.steps).map(({ step, isSection }) =>
      isSection ? heading(textOf(step)) : textOf(step),
    ),
    source: textOf(record.sourceName),
    url: textOf(record.webLink),
    difficulty: textOf(record.rawDifficulty),
    // Crouton's own spelling.
    nutrition: textOf(record.neutritionalInfo ?? record.nutritionalInfo),
    note: textOf(record.notes),
    rating: textOf(record.rating),
    categories: listOf(record.tags).map((tag) => textOf(isMapping(tag) ? tag.name : tag)),
    photos: listOf(record.images).map(textOf),
  };
}

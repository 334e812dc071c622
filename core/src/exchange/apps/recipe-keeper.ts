// Recipe Keeper's zip holds one page of every recipe, marked with item properties of its own.
import type { HtmlElement } from '../formats/html';
import type { Nutrient } from '../labels';
import { type Fields, heading, type Reader } from './fields';
import { all, htmlRecipes, htmlText } from './markup';

/** Each nutrient's property, after `recipeNut`, and the unit that its number leaves out. */
const NUTRIENTS: [Nutrient, string, string][] = [
  ['servingSize', 'ServingSize', ''],
  ['calories', 'Calories', ''],
  ['fatContent', 'TotalFat', ' g'],
  ['saturatedFatContent', 'SaturatedFat', ' g'],
  ['cholesterolContent', 'Cholesterol', ' mg'],
  ['sodiumContent', 'Sodium', ' mg'],
  ['carbohydrateContent', 'TotalCarbohydrate', ' g'],
  ['fiberContent', 'DietaryFiber', ' g'],
  ['sugarContent', 'Sugars', ' g'],
  ['proteinContent', 'Protein', ' g'],
];

/** A paragraph that is all in bold is a heading. */
function linesOf(list?: HtmlElement): string[] {
  const lines = all(list, 'p').map((line) => {
    const [bold] = all(line, ({ tag }) => tag === 'b' || tag === 'strong');
    const text = htmlText(line);
    return text === htmlText(bold) && !/^\p{N}|\.$/u.test(text) ? heading(text) : text;
  });
  return lines.length > 0 ? lines : [htmlText(list)];
}

function fieldsOf(recipe: HtmlElement): Fields {
  const marked = all(recipe, ({ attributes }) => 'itemprop' in attributes);
  const parts = (name: string): HtmlElement[] =>
    marked.filter(({ attributes }) => attributes.itemprop === name);
  const values = (name: string): string[] =>
    parts(name).map((part) => part.attributes.content ?? htmlText(part));
  const value = (name: string): string => values(name)[0] ?? '';
  const nutrients = NUTRIENTS.map(([key, name, unit]) => {
    const amount = value(`recipeNut${name}`);
    return [key, amount && amount + unit];
  });
  return {
    identifier: value('recipeId'),
    twinKey: value('recipeId'),
    title: value('name'),
    source: value('recipeSource'),
    url: all(parts('recipeSource')[0], 'a')[0]?.attributes.href,
    servings: value('recipeYield'),
    prepTime: value('prepTime'),
    cookTime: value('cookTime'),
    ingredients: linesOf(parts('recipeIngredients')[0]),
    steps: linesOf(parts('recipeDirections')[0]),
    note: value('recipeNotes'),
    nutrients: Object.fromEntries(nutrients),
    categories: ['recipeCourse', 'recipeCategory', 'recipeCollection'].flatMap(values),
    favourite: value('recipeIsFavourite'),
    rating: value('recipeRating'),
    photos: all(recipe, 'img').map(({ attributes }) => attributes.src ?? ''),
  };
}

export const readRecipeKeeper: Reader = (file) => {
  const isExport =
    file.text.startsWith('<') &&
    /itemprop\s*=\s*["']?recipe(?:IsFavourite|Directions)/i.test(file.text);
  const listed = isExport ? htmlRecipes(file, 'recipe-details', fieldsOf) : [];
  return listed.length > 0 ? listed : null;
};

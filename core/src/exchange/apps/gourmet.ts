// Gourmet Recipe Manager and its successor Gourmand: .grmt, with the photos in base64.
import type { HtmlElement } from '../formats/html';
import { type Fields, heading, ingredientLine, type Reader } from './fields';
import { all, rootTagOf, xmlField, xmlRecipes, xmlText, xmlTexts } from './markup';

function lineOf(element: HtmlElement): string {
  const { tag, attributes } = element;
  if (tag === 'groupname') return heading(xmlText(element));
  if (tag === 'ingref') return ingredientLine(attributes.amount, '', xmlText(element));
  const [amount, unit, item] = ['amount', 'unit', 'item'].map((part) => xmlField(element, part));
  return ingredientLine(amount, unit, item, attributes.optional === 'yes' ? 'optional' : '');
}

function fieldsOf(recipe: HtmlElement): Fields {
  const field = (tag: string): string => xmlField(recipe, tag);
  return {
    title: field('title'),
    servings: field('servings'),
    yield: field('yields'),
    prepTime: field('preptime'),
    cookTime: field('cooktime'),
    ingredients: all(recipe, ({ tag }) => /^(?:groupname|ingredient|ingref)$/.test(tag)).map(
      lineOf,
    ),
    steps: [field('instructions')],
    source: field('source'),
    url: field('link'),
    note: field('modifications'),
    rating: field('rating'),
    cuisines: xmlTexts(recipe, 'cuisine'),
    categories: xmlTexts(recipe, 'category').flatMap((names) => names.split(',')),
    photos: [field('image')],
  };
}

export const readGourmet: Reader = (file) =>
  rootTagOf(file) === 'gourmetdoc' ? xmlRecipes(file, 'recipe', fieldsOf) : null;

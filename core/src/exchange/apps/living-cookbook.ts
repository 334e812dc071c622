// Living Cookbook's .fdx. Its .fdxz is a zip of this XML and the photos.
import type { HtmlElement } from '../formats/html';
import { type Fields, heading, ingredientLine, paragraphs, photoMark, type Reader } from './fields';
import { all, rootTagOf, xmlField, xmlRecipes, xmlText, xmlTexts } from './markup';

function photosOf(parent: HtmlElement, tag: string): string[] {
  return all(parent, tag).map((image) => xmlText(image) || (image.attributes.filename ?? ''));
}

function ingredientOf({ attributes }: HtmlElement): string {
  const { quantity, unit, ingredient = '' } = attributes;
  return attributes.heading === 'Y'
    ? heading(ingredient)
    : ingredientLine(quantity, unit, ingredient);
}

function stepsOf(procedure: HtmlElement): string[] {
  const text = xmlField(procedure, 'proceduretext');
  if (procedure.attributes.heading === 'Y') return [heading(text)];
  return [text, ...photosOf(procedure, 'procedureimage').map(photoMark)];
}

function fieldsOf(recipe: HtmlElement, chapters: Map<unknown, string | undefined>): Fields {
  const { attributes: stated } = recipe;
  const notes = ['recipetip', 'recipeauthornote', 'recipereview'];
  return {
    title: stated.name,
    description: stated.comments,
    servings: stated.servings,
    yield: stated.yield,
    prepTime: stated.preparationtime,
    cookTime: stated.cookingtime,
    waitTime: stated.inactivetime,
    totalTime: stated.readyintime,
    ingredients: all(recipe, 'recipeingredient').map(ingredientOf),
    steps: all(recipe, 'recipeprocedure').flatMap(stepsOf),
    author: stated.author,
    source: stated.source,
    url: stated.webpage,
    note: paragraphs(notes.flatMap((tag) => xmlTexts(recipe, tag))),
    rating: all(recipe, 'recipereview')[0]?.attributes.rating,
    categories: [
      chapters.get(stated.cookbookchapterid) ?? '',
      ...(stated.recipetypes ?? '').split(','),
    ],
    photos: photosOf(recipe, 'recipeimage'),
  };
}

export const readLivingCookbook: Reader = (file) => {
  if (!/^(?:fdxz?|hixz)$/.test(rootTagOf(file))) return null;
  const tags = file.text.match(/<CookbookChapter\s[^<>]*>/gi) ?? [];
  const chapters = new Map(
    tags
      .flatMap((tag) => all(file.parse(tag, 'xml'), 'cookbookchapter'))
      .map(({ attributes }) => [attributes.id, attributes.name]),
  );
  return xmlRecipes(file, 'recipe', (recipe) => fieldsOf(recipe, chapters));
};

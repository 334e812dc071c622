// Cookmate, once My CookBook. Its .mcb is a zip of this XML and the photos.
import type { HtmlElement } from '../formats/html';
import type { Fields, Reader } from './fields';
import { all, rootTagOf, xmlField, xmlRecipes, xmlText, xmlTexts } from './markup';
import { unwrapped } from './text-layout';

function fieldsOf(recipe: HtmlElement): Fields {
  const field = (tag: string): string => {
    const [element] = all(recipe, tag);
    const items = all(element, 'li').map(xmlText);
    return items.length > 0 ? items.join('\n') : xmlText(element);
  };
  const further = all(recipe, 'image').map(
    (image) => xmlField(image, 'path') || xmlField(image, 'url') || xmlText(image),
  );
  return {
    title: field('title'),
    description: field('description'),
    language: field('lang'),
    servings: field('quantity'),
    prepTime: field('preptime'),
    cookTime: field('cooktime'),
    totalTime: field('totaltime'),
    ingredients: [field('ingredient')],
    steps: unwrapped(field('recipetext')),
    source: field('source'),
    url: xmlTexts(recipe, 'url').find((url) => !further.includes(url)),
    video: field('video'),
    nutrition: field('nutrition'),
    note: field('comments'),
    rating: field('rating'),
    categories: xmlTexts(recipe, 'category'),
    tags: xmlTexts(recipe, 'tag'),
    photos: [field('imagepath'), ...further, field('imageurl')],
  };
}

export const readCookmate: Reader = (file) =>
  rootTagOf(file) === 'cookbook' && /<recipetext\b/i.test(file.text)
    ? xmlRecipes(file, 'recipe', fieldsOf)
    : null;

// MasterCook's .mx2. Its .mz2 is a zip of this XML and the photos.
import type { HtmlElement } from '../formats/html';
import {
  type Fields,
  heading,
  ingredientLine,
  paragraphs,
  photoMark,
  type Reader,
  type TextFile,
} from './fields';
import { all, rootTagOf, xmlField, xmlRecipes, xmlText, xmlTexts } from './markup';

const BEST_RATING = 10;
const SUBTITLE = 'S';

/** MasterCook leaves quotes unescaped in attributes: `name="3/4" dice"`. */
function withQuotesEscaped(xml: string): string {
  return xml.replace(/<(?:IngR|RcpE)\s[^<\n]*/g, (tag) =>
    tag.replace(/(?<!\w=)"(?!\s+\w+=["']|\s*\/?>|\s*$)/g, '&quot;'),
  );
}

function ingredientOf(item: HtmlElement): string {
  const { qty, unit, name = '', code } = item.attributes;
  return code === SUBTITLE
    ? heading(name)
    : ingredientLine(qty, unit, name, xmlField(item, 'iprp'));
}

function fieldsOf(recipe: HtmlElement): Fields {
  const field = (tag: string): string => xmlField(recipe, tag);
  const stated = (tag: string): HtmlElement['attributes'] => all(recipe, tag)[0]?.attributes ?? {};
  const made = Number(stated('yield').qty);
  const ratings = all(recipe, 'rate').map(({ attributes }) => attributes);
  const otherTime = stated('altt');
  return {
    title: recipe.attributes.name,
    description: field('desc'),
    servings: stated('serv').qty,
    yield: made ? ingredientLine(String(made), stated('yield').unit) : '',
    prepTime: stated('prpt').elapsed,
    [/cook|bak/i.test(otherTime.label ?? '') ? 'cookTime' : 'waitTime']: otherTime.elapsed,
    totalTime: stated('ttim').elapsed,
    ingredients: all(recipe, 'ingr').map(ingredientOf),
    steps: all(recipe, 'dirt').flatMap((step) => [xmlText(step), photoMark(step.attributes.img)]),
    author: recipe.attributes.author,
    source: field('srce'),
    url: stated('alts').source,
    nutrition: field('nutr'),
    note: paragraphs([
      ...['note', 'srvi', 'wine', 'cpyr'].map(field),
      // Several ratings are of several things, such as taste and effort.
      ratings.length > 1 ? ratings.map(({ name, value }) => `${name}: ${value}`).join('\n') : '',
    ]),
    rating: ratings.length === 1 ? `${ratings[0]?.value}/${BEST_RATING}` : '',
    cuisines: xmlTexts(recipe, 'natn'),
    categories: xmlTexts(recipe, 'catt'),
    photos: [recipe.attributes.img ?? ''],
  };
}

export const readMasterCookXml: Reader = (file) => {
  const parse: TextFile['parse'] = (xml) => file.parse(withQuotesEscaped(xml), 'xml');
  return rootTagOf(file) === 'mx2' ? xmlRecipes({ ...file, parse }, 'rcpe', fieldsOf) : null;
};

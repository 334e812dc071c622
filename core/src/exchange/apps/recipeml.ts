// RecipeML, an open format that many desktop programs write.
import type { HtmlElement } from '../formats/html';
import { type Fields, heading, ingredientLine, paragraphs, type Reader } from './fields';
import { all, rootTagOf, xmlField, xmlRecipes, xmlText, xmlTexts } from './markup';
import { unwrapped } from './text-layout';

/** "2 cups" from `<qty>2</qty><unit>cups</unit>`, and "2-3" from a range. */
function wordsOf(element?: HtmlElement): string {
  const words = (element?.children ?? []).map((child) => {
    if (typeof child === 'string') return child;
    return ` ${child.tag === 'range' ? wordsOf(child).replace(' ', '-') : wordsOf(child)} `;
  });
  return words.join('').replace(/\s+/g, ' ').trim();
}

function linesOf(
  list: HtmlElement | undefined,
  itemTag: string,
  read: (item: HtmlElement) => string[],
): string[] {
  const items = all(list, ({ tag }) => tag === itemTag || tag === 'title');
  if (items.length === 0) return unwrapped(xmlText(list));
  return items.flatMap((item) => (item.tag === 'title' ? heading(xmlText(item)) : read(item)));
}

function ingredientOf(item: HtmlElement): string[] {
  const [amount, ...others] = all(item, 'amt').map(wordsOf);
  const remarks = [...others, ...xmlTexts(item, 'prep'), ...xmlTexts(item, 'ing-note')].join(', ');
  const alternatives = xmlTexts(item, 'item').join(' or ');
  return [alternatives ? ingredientLine(amount, '', alternatives, remarks) : wordsOf(item)];
}

function fieldsOf(recipe: HtmlElement): Fields {
  const [head] = all(recipe, 'head');
  const time = (type: RegExp): string =>
    wordsOf(all(head, 'preptime').find(({ attributes }) => type.test(attributes.type ?? 'prep')));
  return {
    title: xmlField(head, 'title'),
    description: paragraphs([xmlField(head, 'subtitle'), xmlField(recipe, 'description')]),
    servings: wordsOf(all(head, 'yield')[0]),
    prepTime: time(/prep/i),
    cookTime: time(/cook|bak/i),
    totalTime: time(/total/i),
    ingredients: linesOf(all(recipe, 'ingredients')[0], 'ing', ingredientOf),
    steps: linesOf(all(recipe, 'directions')[0], 'step', (step) => unwrapped(xmlText(step))),
    source: wordsOf(all(head, 'source')[0]),
    equipment: xmlTexts(all(recipe, 'equipment')[0], 'tool'),
    note: paragraphs(xmlTexts(recipe, 'note')),
    categories: xmlTexts(head, 'cat').filter((name) => name !== 'None'),
  };
}

export const readRecipeMl: Reader = (file) =>
  rootTagOf(file) === 'recipeml' ? xmlRecipes(file, 'recipe', fieldsOf) : null;

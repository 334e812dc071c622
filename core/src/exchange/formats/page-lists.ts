import { findFoods } from '../../food';
import { RECIPE_LIMITS } from '../../recipe';
import {
  readIngredientList,
  readRecipeText,
  readSectionTitle,
  readStepList,
  type Section,
} from '../../recipe-text';
import { fold } from '../../text';
import type { Draft, DraftLine } from '../draft';
import type { HtmlElement } from './html';
import { type Block, type List, pageBlocks } from './page-blocks';
import { statedFacts } from './pasted-text';

// The plain titles of the app's own four languages are read by `readSectionTitle`.
const OTHER_TITLES: [Section, RegExp][] = [
  ['ingredients', /^(?:zutaten|ingredien(?:ti|ser|ten|ce)|skladniki|hozzavalok|malzemeler)\b/],
  [
    'steps',
    /^(?:zubereitung|anleitung|bereiding\w*|preparazione|procedimento|preparacao|modo de preparo|gor sa har|fremgangsma[dt]e|przygotowanie|elkeszites)\b/,
  ],
  ['notes', /^(?:\d+ )?(?:comments?|comentarios?|commentaires?|reviews?|related|share|leave a)\b/],
];
/** A heading may name the dish too: "Ingredientes del flan". */
const LONG_TITLES: [Section, RegExp][] = [
  ['ingredients', /^(?:ingrediente?s (?:de|of|to)|مقادير |مكونات )/],
  ['steps', /^(?:preparation|preparacion|elaboracion|etapes) d/],
];
/** More than any recipe has, so that a page of nothing but titles takes no longer than another. */
const MOST_TITLES = 10;
const MOST_LINES = 3 * RECIPE_LIMITS.steps;
const FACTS_REACH = 30;

type Page = { blocks: Block[]; sections: (Section | undefined)[] };

function sectionOf({ text, list, rank }: Block): Section | undefined {
  if (list || text.length > 80) return undefined;
  const isSubtitle = rank === 2 || rank === 3;
  const titles = isSubtitle ? [...OTHER_TITLES, ...LONG_TITLES] : OTHER_TITLES;
  return (
    readSectionTitle(text, isSubtitle)?.section ??
    titles.find(([, title]) => title.test(fold(text)))?.[0]
  );
}

/** Where there are list items, only they and the short titles above them count. */
function linesIn(blocks: Block[], kind: List): DraftLine[] {
  const hasItems = blocks.some(({ list }) => list);
  let count = 0;
  const texts = blocks.slice(0, MOST_LINES).flatMap(({ text, list, rank }, index) => {
    if (list)
      return kind === 'steps'
        ? text.replace(new RegExp(`^${++count} (?=\\p{Lu})`, 'u'), '')
        : `- ${text}`;
    if (!hasItems) return rank ? `## ${text}` : text;
    return blocks[index + 1]?.list && (rank || /^.{1,40}:$/.test(text)) ? `## ${text}` : [];
  });
  return (kind === 'steps' ? readStepList : readIngredientList)(texts.join('\n\n'));
}

/** The blocks under each title of this kind. */
function titled({ blocks, sections }: Page, kind: List): Block[][] {
  const found: Block[][] = [];
  for (const [start, title] of blocks.entries()) {
    // "Preparation: 20 minutes" is no title.
    if (sections[start] !== kind || (kind === 'steps' && /\d/.test(title.text))) continue;
    let end = start + 1;
    while (end < blocks.length && !sections[end] && (blocks[end]?.rank ?? 7) > (title.rank ?? 3))
      end++;
    if (end > start + 1 && found.push(blocks.slice(start + 1, end)) === MOST_TITLES) break;
  }
  return found;
}

function amountsIn(blocks: Block[]): number {
  return blocks.filter(({ text }) => /^\p{N}/u.test(text)).length;
}

/** The classes tell where a list ends when no title follows it. */
function withinZone(blocks: Block[], kind: List): Block[] {
  return blocks.some(({ zone, rank }) => zone === kind && !rank)
    ? blocks.filter(({ zone, rank }) => zone === kind || rank)
    : blocks;
}

/** The first list that is mostly amounts of food. */
function evidentIngredients(blocks: Block[]): Block[] {
  const lists = new Map<HtmlElement, Block[]>();
  for (const block of blocks) {
    if (block.list && !lists.get(block.list)?.push(block)) lists.set(block.list, [block]);
  }
  const isEvident = (items: Block[]): boolean =>
    items.length <= RECIPE_LIMITS.ingredients &&
    amountsIn(items) > Math.max(2, items.length / 2) &&
    items.filter(({ text }) => findFoods(text.slice(0, 60)).length > 0).length > items.length / 2;
  return [...lists.values()].find(isEvident) ?? [];
}

/** With no title over the steps, they are what follows the ingredients, up to the next heading. */
function untitledSteps({ blocks, sections }: Page, ingredients: Block[]): Pick<Draft, List> {
  const after = blocks.findIndex((block) => block === ingredients.at(-1)) + 1;
  const end = blocks.findIndex(({ rank }, index) => index >= after && (rank || sections[index]));
  const all = [...ingredients, ...blocks.slice(after, end < 0 ? undefined : end)];
  const texts = all.slice(0, MOST_LINES).map(({ text, list, rank }) => {
    const mark = list ? (list.tag === 'ol' ? '1. ' : '- ') : rank ? '## ' : '';
    return mark + text;
  });
  const recipe = readRecipeText(['Ingredients', ...texts].join('\n\n'));
  const cooks = recipe.steps.some(({ text }) => findFoods(text.slice(0, 500)).length > 0);
  return { ingredients: recipe.ingredients, steps: cooks ? recipe.steps : [] };
}

/** The recipe as a reader would find it, for a page whose data lacks it. */
export function visibleRecipe(root: HtmlElement): Partial<Draft> {
  const blocks = pageBlocks(root);
  const page = { blocks, sections: blocks.map(sectionOf) };
  const zoned = (kind: List): Block[] =>
    blocks.filter(({ zone }, index) => zone === kind && !page.sections[index]);

  // A blog talks about its ingredients and its method before it lists them.
  const [listed = zoned('ingredients')] = titled(page, 'ingredients')
    .map((under) => withinZone(under, 'ingredients'))
    .sort((a, b) => amountsIn(b) - amountsIn(a));
  const ingredients = listed.length > 0 ? listed : evidentIngredients(blocks);
  const placeOf = ([first]: Block[]): number => (first ? blocks.indexOf(first) : 0);
  const start = placeOf(ingredients);
  const methods = titled(page, 'steps');
  const steps = methods.find((under) => placeOf(under) > start) ?? methods[0] ?? zoned('steps');

  const nearby = blocks
    .slice(Math.max(0, start - FACTS_REACH), start + 2)
    .filter(({ text }) => text.length <= 100);
  return {
    ...statedFacts(readRecipeText(nearby.map(({ text }) => text).join('\n'))),
    ingredients: linesIn(ingredients, 'ingredients'),
    steps: linesIn(withinZone(steps, 'steps'), 'steps'),
    ...(steps.length === 0 && amountsIn(ingredients) > 1 && untitledSteps(page, ingredients)),
  };
}

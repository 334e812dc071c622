import { findFoods } from '../../food';
import { RECIPE_LIMITS, type RecipeContent } from '../../recipe';
import { readIngredientList, readRecipeText, readStepList } from '../../recipe-text';
import type { Draft, DraftLine } from '../draft';
import type { HtmlElement } from './html';
import { type Block, type List, pageBlocks } from './page-blocks';
import { blocksUnder, type Page, pageOf, startsWithAmount, titled } from './page-sections';
import { statedFacts } from './pasted-text';

const MOST_LINES = 3 * RECIPE_LIMITS.steps;
/** How many blocks from a recipe's lists its servings and time may be: further, if under its headline. */
const FACTS_REACH = { before: 30, headline: 100, after: 3 };

/** Bullets that come only after several paragraphs of steps are a remark among them. */
function isListed(blocks: Block[], kind: List): boolean {
  return blocks.some(
    ({ list }, at) => list && (kind === 'ingredients' || at < 3 || list.tag === 'ol'),
  );
}

/** Where there are list items, only they and the short titles above them count. */
function linesIn(blocks: Block[], kind: List): DraftLine[] {
  const hasItems = isListed(blocks, kind);
  const isGrouped = new Set(blocks.flatMap(({ list }) => list ?? [])).size > 1;
  const title = isGrouped ? /^.{1,40}:$|^[^\d.!?]{1,40}$/ : /^.{1,40}:$/;
  let count = 0;
  const texts = blocks.slice(0, MOST_LINES).flatMap(({ text, list, rank }, index) => {
    if (list)
      return kind === 'steps'
        ? text.replace(new RegExp(`^${++count} (?=\\p{Lu})`, 'u'), '')
        : `- ${text}`;
    if (!hasItems) return rank ? `## ${text}` : text;
    return blocks[index + 1]?.list && (rank || title.test(text)) ? `## ${text}` : [];
  });
  return (kind === 'steps' ? readStepList : readIngredientList)(texts.join('\n\n'));
}

function amountsIn(blocks: Block[]): number {
  return blocks.filter(startsWithAmount).length;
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

/** Any prose can pass for steps, but a recipe's speak of food. */
function ifCooking(steps: DraftLine[]): DraftLine[] {
  return steps.some(({ text }) => findFoods(text.slice(0, 500)).length > 0) ? steps : [];
}

/** With no known title, the steps follow the ingredients, at once or under the next heading. */
function untitledSteps(page: Page, listed: Block[]): Pick<Draft, List> {
  const { blocks, sections } = page;
  const after = blocks.findIndex((block) => block === listed.at(-1)) + 1;
  const end = blocks.findIndex(({ rank }, index) => index >= after && (rank || sections[index]));
  const all = [...listed, ...blocks.slice(after, end < 0 ? undefined : end)];
  const texts = all.slice(0, MOST_LINES).map(({ text, list, rank }) => {
    const mark = list ? (list.tag === 'ol' ? '1. ' : '- ') : rank ? '## ' : '';
    return mark + text;
  });
  const { ingredients, ...recipe } = readRecipeText(['Ingredients', ...texts].join('\n\n'));
  const steps = ifCooking(recipe.steps);
  if (steps.length > 0 || end < 0 || sections[end]) return { ingredients, steps };
  const headed = linesIn(blocksUnder(page, end, 'steps'), 'steps');
  // Links to other recipes name foods too, but make no sentences.
  return {
    ingredients,
    steps: headed.some(({ text }) => text.endsWith('.')) ? ifCooking(headed) : [],
  };
}

function factsAround(blocks: Block[], start: number, end: number): Pick<Draft, 'yield' | 'times'> {
  const read = (from: number, to: number): RecipeContent => {
    const texts = blocks.slice(Math.max(0, from), to).map(({ text }) => text);
    return readRecipeText(texts.filter((text) => text.length <= 100).join('\n'));
  };
  const headline = blocks.findIndex(
    ({ rank }, at) => rank === 1 && at >= start - FACTS_REACH.headline,
  );
  const before = read(
    Math.min(start - FACTS_REACH.before, headline < 0 ? start : headline),
    start + 2,
  );
  const after = read(end, end + 1 + FACTS_REACH.after);
  return statedFacts({
    ...(before.servings || before.yieldText ? before : after),
    totalMinutes: before.totalMinutes ?? after.totalMinutes,
  });
}

/** The recipe as a reader would find it, for a page whose data lacks it. */
export function visibleRecipe(root: HtmlElement): Partial<Draft> {
  const blocks = pageBlocks(root);
  const page = pageOf(blocks);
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
  const end = Math.max(placeOf(ingredients.slice(-1)), placeOf(steps.slice(-2)));

  return {
    ...(ingredients.length > 0 && factsAround(blocks, start, end)),
    ingredients: linesIn(ingredients, 'ingredients'),
    steps: linesIn(withinZone(steps, 'steps'), 'steps'),
    ...(steps.length === 0 && amountsIn(ingredients) > 1 && untitledSteps(page, ingredients)),
  };
}

import { findFoods } from '../../food';
import { RECIPE_LIMITS, type RecipeContent } from '../../recipe';
import {
  laterRecipeStarts,
  readIngredientList,
  readRecipeText,
  readStepList,
} from '../../recipe-text';
import { mapInSteps, type Steps } from '../../text';
import type { Draft, DraftLine } from '../draft';
import { IMPORT_LIMITS, refusal } from '../problem';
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

function recipeIn(page: Page): Partial<Draft> {
  const { blocks } = page;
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

/** Where each recipe begins, on a page that gives several under titles of their own. */
function* recipeStarts({ blocks, sections }: Page): Steps<number[]> {
  const outline = blocks.map(({ text, list, rank }, at) => ({
    text,
    rank,
    marker: list
      ? list.tag === 'ol'
        ? ('number' as const)
        : ('bullet' as const)
      : rank
        ? ('title' as const)
        : null,
    afterBlank: true,
    section: sections[at],
  }));
  const later = (yield* laterRecipeStarts(outline)).flatMap(({ at, hasTitle }) =>
    hasTitle ? at : [],
  );
  const [second] = later;
  if (second === undefined) return [];
  // The first title is like the second, and the last such above the first list.
  const list = blocks.findIndex(
    (block, at) => sections[at] === 'ingredients' || (block.list && startsWithAmount(block)),
  );
  const titles = [...blocks.slice(0, Math.max(0, Math.min(list, second))).entries()].filter(
    ([at, { rank }]) => rank && !sections[at],
  );
  const alike = titles.filter(([, { rank }]) => rank === blocks[second]?.rank);
  const headline = titles.filter(([, { rank }]) => rank === 1);
  const above = blocks[second]?.rank ? undefined : list - 1;
  return [
    alike.at(-1)?.[0] ?? above ?? headline.at(-1)?.[0] ?? titles.at(-1)?.[0] ?? 0,
    ...later,
  ].map((at) => Math.max(0, at));
}

type Visible = {
  /** The page read as one recipe. */
  whole: Partial<Draft>;
  /** Each stretch under a title of its own, if there are several. */
  parts: Partial<Draft>[];
};

/** What a reader would find, for a page whose data lacks it. */
export function* visibleRecipes(root: HtmlElement): Steps<Visible> {
  const page = yield* pageOf(yield* pageBlocks(root));
  const starts = yield* recipeStarts(page);
  if (starts.length > IMPORT_LIMITS.recipes) throw refusal('too-many-recipes');
  const parts = yield* mapInSteps(starts, (start, index) => {
    const blocks = page.blocks.slice(start, starts[index + 1]);
    const sections = page.sections.slice(start, starts[index + 1]);
    const title = sections[0] ? '' : (blocks[0]?.text.replace(/^\d+[.)] /, '') ?? '');
    return { ...recipeIn({ blocks, sections }), title };
  });
  return { whole: recipeIn(page), parts };
}

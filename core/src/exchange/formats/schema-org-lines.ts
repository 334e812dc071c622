import { RECIPE_LIMITS } from '../../recipe';
import { listInLine } from '../../recipe-text';
import { fold } from '../../text';
import { type DraftLine, headingLines } from '../draft';
import { joinPresent, linesOf, oneLine } from '../plain-text';
import { refusal } from '../problem';
import { asObject, asPositive, isObject, type JsonObject } from './json';
import { type Graph, hasType, literal } from './linked-data';

// Sections can refer to each other in a circle.
const MOST_NODES = 5 * RECIPE_LIMITS.steps;
const STEP_NUMBER = /^(?:\p{L}{1,12}\s?)?\d{1,3}[.:]?(?: \p{L}{1,12})?$/u;
/** The UN/CEFACT codes of schema.org's `unitCode`. */
const UNIT_CODES = new Map(
  Object.entries({
    GRM: 'g',
    KGM: 'kg',
    ONZ: 'oz',
    LBR: 'lb',
    MLT: 'ml',
    CLT: 'cl',
    DLT: 'dl',
    LTR: 'l',
    G21: 'cup',
    G24: 'tbsp',
    G25: 'tsp',
  }),
);

type ReadItem = (item: unknown, alone: boolean) => DraftLine[];

function inPosition(items: unknown[]): unknown[] {
  const position = (item: unknown): number => asPositive(asObject(item).position) ?? 0;
  return items.every(position) ? [...items].sort((a, b) => position(a) - position(b)) : items;
}

function flatten(graph: Graph, property: unknown, readItem: ReadItem): DraftLine[] {
  let visited = 0;
  const walk = (list: unknown): DraftLine[] =>
    inPosition(graph.values(list)).flatMap((item, _, siblings) => {
      if (++visited > MOST_NODES) throw refusal('recipe-too-long');
      const node = asObject(item);
      const members = walk(node.itemListElement ?? node.item ?? node.steps);
      if (members.length === 0) return readItem(item, list === property && siblings.length === 1);
      const name = hasType(node, 'HowToStep') ? stepTitle(node, members[0]?.text) : node.name;
      return [...headingLines(literal(name)), ...members];
    });
  return walk(property);
}

/** A list given as one string has an item a line. In a real list, a line break is only layout. */
function textLines(text: string, alone: boolean): DraftLine[] {
  return linesOf(alone ? text : oneLine(text)).map((line) => ({ text: line }));
}

/** "1. Chop. 2. Fry." in one string. */
function withStepsApart(text: string): string {
  let next = 2;
  if (!/^1[.)]\s/.test(text)) return text;
  return text.replace(/([.!?])\s?(\d{1,2})(?=[.)]\s)/g, (whole, stop: string, number: string) =>
    Number(number) === next ? `${stop}\n${next++}` : whole,
  );
}

/** Most sites fill a step's name with its number or its first words, which make no title. */
function stepTitle(step: JsonObject, text = ''): string {
  const name = oneLine(literal(step.name));
  const opening = fold(name.replace(/(?:\.{1,3}|…)$/, '').trim());
  return !name || STEP_NUMBER.test(name) || fold(oneLine(text)).startsWith(opening) ? '' : name;
}

export function stepLines(graph: Graph, instructions: unknown): DraftLine[] {
  return flatten(graph, instructions, (item, alone) => {
    const text = literal(item, ['text', 'description', 'name']);
    const lines = textLines(alone ? withStepsApart(text) : text, alone);
    if (!isObject(item)) return lines;
    if (item.text === '' && STEP_NUMBER.test(text)) return [];
    if (hasType(item, 'HowToSection') && !(item.name && item.text)) return headingLines(text);
    return [...headingLines(stepTitle(item, text)), ...lines];
  });
}

function listedIngredients(text: string, alone: boolean): DraftLine[] {
  return textLines(alone && !text.includes('\n') ? listInLine(text).join('\n') : text, alone);
}

/** `{ "For the sauce:": "2 tomatoes, 1 onion" }` */
function groupLines(groups: JsonObject): DraftLine[] {
  return Object.entries(groups).flatMap(([title, list]) =>
    title.endsWith(':') ? [...headingLines(title), ...listedIngredients(literal(list), true)] : [],
  );
}

export function ingredientLines(graph: Graph, ingredients: unknown): DraftLine[] {
  return flatten(graph, ingredients, (item, alone) => {
    if (!isObject(item) || item.text) return listedIngredients(literal(item, ['text']), alone);
    const quantity = isObject(item.requiredQuantity) ? item.requiredQuantity : item;
    const amount = quantity.value ?? item.requiredQuantity ?? item.amount ?? item.quantity;
    const unit = quantity.unitText ?? item.unit ?? UNIT_CODES.get(literal(quantity.unitCode));
    const text = joinPresent(
      [amount, unit, item].map((part) => literal(part)),
      ' ',
    );
    return text ? textLines(text, false) : groupLines(item);
  });
}

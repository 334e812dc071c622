// Any record whose fields have recognisable names: a row of a CSV, or an object in JSON or YAML.
import { type FieldName, fieldNamed } from './field-names';
import {
  type Fields,
  heading,
  ingredientLine,
  LIST_FIELDS,
  type Listed,
  paragraphs,
  TEXT_FIELDS,
} from './fields';

export type Entry = { name: string; field: FieldName | undefined; value: unknown };
type Mapping = Record<string, unknown>;

const DEEPEST = 6;
const NOT_NUTRIENTS = new Set<string>([
  ...TEXT_FIELDS,
  ...LIST_FIELDS,
  ...['ingredients', 'steps', 'photos', 'photoLinks', 'unit', 'bookkeeping'],
]);

export function isMapping(value: unknown): value is Mapping {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function textOf(value: unknown): string {
  if (typeof value === 'string') return value.replace(/\r\n?/g, '\n').trim();
  return typeof value === 'number' || typeof value === 'boolean' ? String(value) : '';
}

function firstText(mapping: Mapping, keys: string): string {
  return (
    keys
      .split(' ')
      .map((key) => textOf(mapping[key]))
      .find(Boolean) ?? ''
  );
}

/** A value that holds others, in words. */
function textsOf(value: unknown, depth = 0): string[] {
  if (depth > DEEPEST) return [];
  if (Array.isArray(value)) return value.flatMap((item) => textsOf(item, depth + 1));
  if (!isMapping(value)) return [textOf(value)].filter(Boolean);
  const named = firstText(value, 'text name title url src path image');
  if (named) return [named];
  return Object.entries(value).flatMap(([key, inner]) =>
    textsOf(inner, depth + 1).map((text) => `${key}: ${text}`),
  );
}

/** A list's lines. An item is text, a group with a title, or an ingredient in parts. */
function linesOf(value: unknown, depth = 0): string[] {
  if (depth > DEEPEST) return [];
  const within = (inner: unknown): string[] => linesOf(inner, depth + 1);
  if (Array.isArray(value)) return value.flatMap(within);
  if (!isMapping(value)) return [textOf(value)];
  const members = value.items ?? value.ingredients ?? value.steps ?? value.list;
  const text = firstText(value, 'text instruction direction description step original');
  if (members && !text)
    return [heading(firstText(value, 'title name group section heading')), ...within(members)];
  const name = firstText(value, 'name item ingredient food');
  const amount = firstText(value, 'amount quantity qty');
  if (name && (amount || !text)) {
    const note = firstText(value, 'note notes comment prep preparation');
    return [ingredientLine(amount, firstText(value, 'unit units measure'), name, note)];
  }
  if (text) return [text];
  // YAML takes the line "- Tip: stir often" for a key and its value.
  return Object.entries(value).flatMap(([key, inner]) =>
    textOf(inner) ? `${key}: ${textOf(inner)}` : [heading(key), ...within(inner)],
  );
}

/** The items of a list that was written on one line, as a spreadsheet's cell invites. */
function itemsInLine(line: string, separators: readonly RegExp[]): string[] {
  if (line.includes('\n')) return [line];
  if (/^(?:\[|c\()\s*["']/.test(line)) {
    const quoted = line.matchAll(/"((?:[^"\\]|\\.)*)"|'((?:[^'\\]|\\.)*)'/g);
    return Array.from(quoted, ([, double, single = '']) =>
      (double ?? single).replace(/\\(.)/g, (_, escaped) => (escaped === 'n' ? '\n' : escaped)),
    );
  }
  const separator = separators.find((candidate) => candidate.test(line));
  return separator ? line.split(separator) : [line];
}

const BARS = /\|+|\\n/;
const INGREDIENT_SEPARATORS = [
  BARS,
  /[;؛](?![^()]{0,80}\))/,
  /[,،]\s(?=\p{N})(?![^()]{0,80}\))/u,
  /[,،](?<=^\P{N}{1,500})\s(?![^()]{0,80}\))/u,
];
const STEP_SEPARATORS = [BARS, /(?<=[.!])\s(?=\d{1,2}[.)]\s)/];

function listOf(value: unknown, separators: readonly RegExp[]): string[] {
  return typeof value === 'string' ? itemsInLine(textOf(value), separators) : linesOf(value);
}

function namesOf(value: unknown): string[] {
  if (typeof value !== 'string') return textsOf(value);
  return value.split('\n').flatMap((line) => itemsInLine(line.trim(), [/[,;|،]/]));
}

function photosOf(value: unknown): string[] {
  return textsOf(value).flatMap((text) => itemsInLine(text, [/[,;|\s]+(?=https?:)/]));
}

/** A bare number is minutes, unless its column says "Time (hours)". */
function withStatedUnit({ name, value }: Entry): unknown {
  const isHours =
    /\((?:h|hrs?|hours|horas|heures)\)/i.test(name) && /^[\d.,]+$/.test(textOf(value));
  return isHours ? `${textOf(value)} h` : value;
}

export function fieldsOfEntries(entries: readonly Entry[]): Fields {
  const values = (wanted: FieldName): unknown[] =>
    entries.filter(({ field }) => field === wanted).map(withStatedUnit);
  const texts = (field: FieldName): string[] => textsOf(values(field));
  const fields: Fields = {};
  for (const field of TEXT_FIELDS) fields[field] = texts(field)[0];
  for (const field of LIST_FIELDS) fields[field] = values(field).flatMap(namesOf);

  // What has no field here is kept in the note, under the name that it had.
  const unplaced = entries.flatMap(({ name, field, value }) => {
    const text = field ? '' : textsOf(value).join(', ');
    return text && (name ? `${name}: ${text}` : text);
  });
  const nutrients = entries.flatMap(({ field, value }) =>
    field && !NOT_NUTRIENTS.has(field) ? [[field, textOf(value)]] : [],
  );
  const photos = values('photos').flatMap(photosOf);
  const list = (field: FieldName, separators: RegExp[]): string[] =>
    values(field).flatMap((value, _, { length }) => listOf(value, length > 1 ? [] : separators));
  return {
    ...fields,
    description: paragraphs(texts('description')),
    nutrition: texts('nutrition').join('\n'),
    nutrients: Object.fromEntries(nutrients),
    note: paragraphs([...texts('note'), unplaced.filter(Boolean).join('\n')]),
    // Plan to Eat writes a heading as an ingredient with nothing but a note.
    ingredients: list('ingredients', INGREDIENT_SEPARATORS).map((lines) =>
      lines.replace(/^, /gm, '## '),
    ),
    steps: list('steps', STEP_SEPARATORS),
    photos: [
      ...photos,
      ...values('photoLinks')
        .flatMap(photosOf)
        .slice(0, photos[0]?.startsWith('http') ? 0 : 1),
    ],
  };
}

export function entriesOf(mapping: Mapping): Entry[] {
  return Object.entries(mapping).flatMap(([name, value]) => {
    const field = fieldNamed(name);
    // Cooklang nests `time: { prep, cook }` and `source: { name, url, author }`.
    if (isMapping(value) && field === 'totalTime') return entriesOf(value);
    if (isMapping(value) && field === 'source') {
      const { name: source, ...others } = value;
      return entriesOf({ source, ...others });
    }
    return { name, field, value };
  });
}

export function namesRecipe(fields: readonly (FieldName | undefined)[]): boolean {
  return fields.includes('title') && (fields.includes('ingredients') || fields.includes('steps'));
}

/** Workflows and manuals have a name and steps too, so a recipe here needs ingredients. */
function isRecipe(value: unknown): value is Mapping {
  if (!isMapping(value)) return false;
  const fields = Object.keys(value).map((key) =>
    key === 'components' ? undefined : fieldNamed(key),
  );
  return fields.includes('title') && fields.includes('ingredients');
}

/** The recipes in parsed JSON or YAML: itself, its items, or those under its keys. */
export function listRecords(data: unknown, depth = 0): Listed[] {
  if (depth > 2 || typeof data !== 'object' || data === null) return [];
  if (isRecipe(data)) return [{ read: () => fieldsOfEntries(entriesOf(data)) }];
  if (!Array.isArray(data) || !data.some(isRecipe))
    return Object.values(data).flatMap((inner) => listRecords(inner, depth + 1));
  // Among recipes, one that has no ingredients is a recipe all the same.
  return data.filter(isMapping).map((item) => ({ read: () => fieldsOfEntries(entriesOf(item)) }));
}

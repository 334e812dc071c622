// CSV: Plan to Eat, My Recipe Box, and any spreadsheet whose columns have recognisable names.
import Papa from 'papaparse';
import { type FieldName, fieldNamed } from './field-names';
import { ingredientLine, type Listed, type TextFile } from './fields';
import { type Entry, fieldsOfEntries, namesRecipe } from './named-fields';

type Row = string[];
type Column = { name: string; field: FieldName | undefined };

const DELIMITERS = [',', ';', '\t', '|', '،'];
const SAMPLE = { characters: 64_000, rows: 30 };
const SLICE_CHARACTERS = 200_000;

const filled = (row: Row): number => row.filter((cell) => cell.trim()).length;
const isHeader = (row: Row): boolean => namesRecipe(row.map(fieldNamed));

function firstRows(text: string, delimiter: string): Row[] {
  const sample = text.slice(0, SAMPLE.characters);
  const options = { delimiter, newline: '\n', skipEmptyLines: 'greedy' } as const;
  return Papa.parse<Row>(sample, options).data.slice(0, SAMPLE.rows);
}

/** `isCutShort` when the file ends inside a quoted cell. */
function allRows(file: TextFile, delimiter: string): Promise<{ rows: Row[]; isCutShort: boolean }> {
  const slices: Row[][] = [];
  let isCutShort = false;
  return new Promise((resolve, reject) => {
    Papa.parse<Row>(file.text, {
      delimiter,
      newline: '\n',
      chunkSize: SLICE_CHARACTERS,
      chunk({ data, errors }: Papa.ParseResult<Row>, parser: Papa.Parser) {
        slices.push(data);
        isCutShort = errors.some(({ code }) => code === 'MissingQuotes');
        parser.pause();
        file.pause().then(() => parser.resume(), reject);
      },
      complete: () => resolve({ rows: slices.flat().filter(filled), isCutShort }),
    });
  });
}

/** My Recipe Box leaves the commas between categories unquoted, which pushes the rest of a row along. */
function realigned(row: Row, columns: Column[]): Row {
  const at = columns.findIndex(({ field }) => field === 'categories');
  if (at < 0 || columns.at(-1)?.field !== 'photoLinks') return row;
  const cells = row.map((cell) => cell.trim());
  const extra = cells.findLastIndex(Boolean) + 1 - columns.length;
  if (extra <= 0) return row;
  const end = at + extra + 1;
  return [...row.slice(0, at), row.slice(at, end).join(','), ...row.slice(end)];
}

/** The entries of a recipe that has a row for each ingredient or step. */
function entriesOfRows(rows: Row[], columns: Column[]): Entry[] {
  const stated = new Set<string>();
  return rows.flatMap((row) => {
    const cell = (wanted: FieldName): string =>
      row[columns.findIndex(({ field }) => field === wanted)]?.trim() ?? '';
    return columns.flatMap((column, at): Entry | [] => {
      const value = row[at]?.trim() ?? '';
      if (column.field === 'ingredients')
        return { ...column, value: [ingredientLine(cell('yield'), cell('unit'), value)] };
      const isRepeated = stated.has(`${at} ${value}`);
      stated.add(`${at} ${value}`);
      return !value || isRepeated || column.field === 'yield' ? [] : { ...column, value };
    });
  });
}

function listRows(rows: Row[], columns: Column[]): Listed[] {
  const place = (wanted: FieldName): number => columns.findIndex(({ field }) => field === wanted);
  const [titleAt, ingredientsAt] = [place('title'), place('ingredients')];
  const titleOf = (row?: Row): string => row?.[titleAt]?.trim() ?? '';
  const continues = (row: Row, first?: Row): boolean =>
    !!first && (!titleOf(row) || titleOf(row) === titleOf(first));
  const hasRowPerLine =
    !rows.some((row) => /[\n;|]|,\s*\d/.test(row[ingredientsAt] ?? '')) &&
    columns.filter(({ field }) => field === 'ingredients').length === 1 &&
    (place('unit') >= 0 ||
      rows.filter((row, at) => continues(row, rows[at - 1])).length >= rows.length / 2);

  const groups: Row[][] = [];
  for (const row of rows) {
    const group = groups.at(-1);
    if (hasRowPerLine && continues(row, group?.[0])) group?.push(row);
    else groups.push([row]);
  }
  return groups.map((group): Listed => {
    const [row = []] = group;
    const title = titleOf(row);
    // A footer, a row of totals, or the title of a part of the sheet.
    const saysMore = row.filter((cell) => /\p{L}/u.test(cell)).length > 1;
    if (group.length === 1 && !saysMore)
      return { title: title || row.join(' ').trim(), problem: 'no-recipe' };
    // A delimiter that should have been quoted leaves every later cell under the wrong name.
    if (filled(row.slice(columns.length)) > 0) return { title, problem: 'damaged' };
    const entries = (): Entry[] =>
      hasRowPerLine
        ? entriesOfRows(group, columns)
        : columns.flatMap((column, at) => (row[at] ? { ...column, value: row[at] } : []));
    return { title, read: () => fieldsOfEntries(entries()) };
  });
}

export async function readTable(file: TextFile): Promise<Listed[] | null> {
  const delimiter = DELIMITERS.find((candidate) => firstRows(file.text, candidate).some(isHeader));
  if (!delimiter) return null;
  const { rows, isCutShort } = await allRows(file, delimiter);
  const headerAt = rows.findIndex(isHeader);
  const header = (rows[headerAt] ?? []).map((name) => name.trim());
  const columns = header
    .slice(0, header.findLastIndex(Boolean) + 1)
    .map((name): Column => ({ name, field: name ? fieldNamed(name) : 'bookkeeping' }));
  const isRepeatedOrRule = (row: Row): boolean =>
    row.every((cell, at) => cell.trim() === header[at] || /^\s*:?-*:?\s*$/.test(cell));
  const body = rows.slice(headerAt + 1).filter((row) => !isRepeatedOrRule(row));
  const listed = listRows(
    body.map((row) => realigned(row, columns)),
    columns,
  );
  if (isCutShort) listed.push({ title: listed.pop()?.title ?? '', problem: 'damaged' });
  return listed;
}

/** A sheet of something else. In a recipe's text, commas are followed by spaces and rows differ. */
export function isOtherTable({ name, text }: TextFile): boolean {
  if (/\.[ct]sv$/i.test(name)) return true;
  return DELIMITERS.some((delimiter) => {
    const rows = firstRows(text, delimiter);
    const [header = [], ...body] = rows.slice(rows.findIndex((row) => filled(row) > 1));
    const isPlainName = (cell: string): boolean => !/^[\s\p{N}]/u.test(cell);
    const alike = body.filter((row) => row.length === header.length).length;
    return (
      header.length > 2 && header.every(isPlainName) && alike > 0.8 * (rows.length - 3) && alike > 1
    );
  });
}

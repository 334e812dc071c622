// MasterCook's .mxp and text exports: a head, ingredients in columns, directions, and then notes.
import { type Fields, heading, paragraphs, type Reader } from './fields';
import { piecesFrom, ruledTitle, unwrapped, withContinuations } from './text-layout';

/** Other programs write the same layout under their own names. */
const START = /^[ \t]*[*{] *Exported +from +.*$/gim;
const COLUMNS_RULE = /^[ \t]*-{6,} +-{8,} +-{10,}.*\n?/m;
const END_RULE = /^[ \t]*(?:- ){8,}.*/m;
const IN_COLUMNS = /^[ \d/.-]{8} {2}.{12} {2}\S/;
const NAME_COLUMN = /^ {12}/;
const STEP_NUMBER = /^(?:step )?\d{1,2}[.):] +(?=\p{L})/iu;
const SENTENCE = /^\p{Lu}(?:\S* +){2}.*[.!]$|^\p{Lu}(?:\S* +){9}/u;
const QUOTED_FIELD = /^([A-Z][\w ]{0,30}(?:\([^()\n]*\))?): *\n +"([^]{0,5000}?)"[ \t]*$/gm;
const NUTRITION = /^Per serving.*(?:\n.+)*/im;

function ingredientOf(line: string): string {
  const text = line.trim();
  return heading(ruledTitle(text)) || text.replace(/(?<=\S) +-- +/, ', ').replace(/\s+/g, ' ');
}

/** Mail may have wrapped an ingredient, or squeezed the columns so that only the words can tell. */
function startsDirections(line: string, hasColumns: boolean): boolean {
  const text = line.trim();
  if (IN_COLUMNS.test(line) || NAME_COLUMN.test(line) || ruledTitle(text)) return false;
  return STEP_NUMBER.test(text) || (hasColumns ? /^\p{Lu}|^\p{L}.*[.!]$/u : SENTENCE).test(text);
}

/** The list ends at a blank line or a direction, unless the columns go on below it. */
function endOfIngredients(lines: string[]): number {
  const goesOn = (at: number): boolean => {
    const next = lines.slice(at, at + 3).find((line) => line.trim()) ?? '';
    return IN_COLUMNS.test(next);
  };
  const hasColumns = lines.some((line) => IN_COLUMNS.test(line));
  const end = lines.findIndex(
    (line, at) => (!line.trim() || startsDirections(line, hasColumns)) && !goesOn(at + 1),
  );
  return end < 0 ? lines.length : end;
}

function fieldsOf(text: string): Fields | 'damaged' {
  const [head = '', body, unmarkedRecipe] = text.split(COLUMNS_RULE);
  if (body === undefined || unmarkedRecipe !== undefined) return 'damaged';
  const stated = (pattern: RegExp): string => pattern.exec(head)?.[1]?.trim() ?? '';
  const [main = '', ...afterRule] = body.split(END_RULE);
  const lines = main.split('\n');
  const end = endOfIngredients(lines);
  const quoted = new Map<string, string>();
  const directions = lines
    .slice(end)
    .join('\n')
    .replace(QUOTED_FIELD, (_, label: string, value: string) => {
      quoted.set(label, value);
      return '';
    });
  const take = (label: RegExp): string => {
    const [key = '', value = ''] = [...quoted].find(([name]) => label.test(name)) ?? [];
    quoted.delete(key);
    return value;
  };
  const [steps = '', ratings = ''] = directions.split(/^Ratings +:/m);
  const rating = /^[^\n]*?(\d+)\s*$/.exec(ratings)?.[1];
  const tail = afterRule.join('').replace(/^Nutr\. Assoc\. :.*(?:\n[ \d]+$)*|^_{5,}[^]*/gm, '');
  return {
    title: stated(/\n[ \t]*(?!Recipe By)(\S.*)/),
    author: stated(/^Recipe By *:(.*)/m),
    servings: stated(/^Serving Size *: *(\d+)/m),
    prepTime: stated(/Preparation Time *: *([\d:]+)/),
    categories: stated(/^Categories *:([^]*?)^ *Amount +Measure/m).split(/\s{2,}|\n/),
    ingredients: withContinuations(lines.slice(0, end).map(ingredientOf).filter(Boolean)),
    steps: unwrapped(steps),
    description: take(/^Description/),
    source: take(/^Source/),
    url: take(/^S\((?:Internet|URL|Web)/i),
    cuisines: [take(/^Cuisine/)],
    yield: take(/^Yield/),
    cookTime: take(/^T\((?:Cook|Bak)/i),
    totalTime: take(/^Start to Finish/),
    rating: rating && `${rating}/10`,
    nutrition: NUTRITION.exec(tail)?.[0],
    note: paragraphs([
      ...unwrapped(tail.replace(NUTRITION, '').replace(/^NOTES *: */m, '')),
      ...[...quoted].map(([label, value]) => `${label.replace(/^\w\((.*)\)/, '$1')}: ${value}`),
      rating ? '' : ratings.trim(),
    ]),
  };
}

export const readMasterCookText: Reader = ({ text }) => {
  const pieces = COLUMNS_RULE.test(text) ? piecesFrom(text, START) : [];
  return pieces.length > 0 ? pieces.map((piece) => ({ read: () => fieldsOf(piece) })) : null;
};

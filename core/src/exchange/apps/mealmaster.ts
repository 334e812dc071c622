// Meal-Master's text. An ingredient has 7 columns of amount, 2 of unit and 28 of name, and a line
// may hold two.
import { type Fields, heading, ingredientLine, type Reader } from './fields';
import { piecesFrom, ruledTitle, unwrapped, withContinuations } from './text-layout';

const SIGN =
  /^[ \t]*(?:MMMMM|-----.{0,60}(?:Meal-?Master|Now You're Cooking|Recipe via)).*\n\s*Title *:/im;
/** A collection mixes recipes from many programs, each with its own words on this line. */
const START = /^[ \t]*(?:MMMMM|-----).*\n\s*Title *:/gim;
/** The surest first, since directions may hold a rule of dashes too. */
const ENDS = [/^MMMMM[ \t]*$/m, /^-----[ \t]*$/m, /^-{60,}[ \t]*$/m];
const HEAD_LINE = /^\s*(Title|Categories|Yield|Servings|Contributor|Source|Prep\w* Time) *:(.*)/i;
const INGREDIENT = /^([ \d./-]{7}) ([A-Za-z ]{2}) (.*)$/;
const MISALIGNED = /^\s*(\d[\d./ -]{0,6}(?<![. ])) +(?:([A-Za-z]{1,2}) +)?(.{1,45})$/;
const SECOND_COLUMN = 41;
const UNITS = new Map(
  `x=,ea=,sm=small,md=medium,lg=large,cn=can,pk=package,pn=pinch,dr=drop,ds=dash,ct=carton,bn=bunch,sl=slice,t=tsp,ts=tsp,T=tbsp,tb=tbsp,fl=fl oz,c=cup,pt=pint,qt=quart,ga=gallon,cb=ml,cv=clove,sp=sprig`
    .split(',')
    .map((pair) => pair.split('=') as [string, string]),
);
const COUNTED =
  /^(?:can|package|pinch|drop|dash|carton|bunch|slice|cup|pint|quart|gallon|clove|sprig)$/;

function ingredientOf([, typed = '', code = '', name = '']: RegExpExecArray): string {
  const [amount, abbreviation, text] = [typed.trim(), code.trim(), name.trim()];
  const title = ruledTitle(text) || (abbreviation === 'x' && text.endsWith(':') ? text : '');
  if (title) return heading(title);
  const unit = UNITS.get(abbreviation) ?? UNITS.get(abbreviation.toLowerCase()) ?? abbreviation;
  const isPlural = COUNTED.test(unit) && !/^(?:1|\d+\/\d+|0?\.\d+|)$/.test(amount);
  const plural = isPlural ? unit + (unit.endsWith('h') ? 'es' : 's') : unit;
  return ingredientLine(amount, plural, text.replace(/ ?; ?/g, ', '));
}

function columnsOf(line: string, mayBeMisaligned: boolean): RegExpExecArray[] {
  const right = line[SECOND_COLUMN - 1] === ' ' && INGREDIENT.exec(line.slice(SECOND_COLUMN));
  const left = INGREDIENT.exec(right ? line.slice(0, SECOND_COLUMN) : line);
  if (left) return right ? [left, right] : [left];
  const loose = mayBeMisaligned && MISALIGNED.exec(line);
  return loose ? [loose] : [];
}

function titleOf(line: string): string {
  return ruledTitle(line.replace(/^MMMMM/, '').trim());
}

/** Reads down the left column and then the right, a group at a time. */
function readIngredients(lines: string[]): { ingredients: string[]; rest: string[] } {
  const ingredients: string[] = [];
  const right: string[] = [];
  let end = 0;
  for (const [at, line] of lines.entries()) {
    const title = titleOf(line);
    const [first, second] = columnsOf(line, ingredients.length === 0 || at === end);
    if (title) ingredients.push(...right.splice(0), heading(title));
    else if (first) {
      ingredients.push(ingredientOf(first));
      if (second) right.push(ingredientOf(second));
      end = at + 1;
    } else if (line.trim()) break;
  }
  // A title after the last ingredient is that of the directions.
  while (ingredients.at(-1)?.startsWith('## ')) ingredients.pop();
  const whole = withContinuations([...ingredients, ...right].filter(Boolean));
  return { ingredients: whole, rest: lines.slice(end) };
}

/** A part, such as an icing, may list its ingredients under its title among the directions. */
function readParts(lines: string[]): { ingredients: string[]; directions: string[] } {
  const opensPart = (at: number): boolean => {
    const below = titleOf(lines[at] ?? '') && (lines[at + 1] || lines[at + 2]);
    return !!below && /\d/.test(INGREDIENT.exec(below)?.[1] ?? '');
  };
  const firstRest = lines.length - readIngredients(lines).rest.length;
  const starts = [0, ...lines.flatMap((_, at) => (at >= firstRest && opensPart(at) ? at : []))];
  const parts = starts.map((start, at) => readIngredients(lines.slice(start, starts[at + 1])));
  return {
    ingredients: parts.flatMap(({ ingredients }) => ingredients),
    directions: parts.flatMap(({ ingredients: [title = ''], rest }, at) =>
      at > 0 && rest.some(Boolean) ? [`\n${title}\n`, ...rest] : rest,
    ),
  };
}

function fieldsOf(text: string): Fields | 'damaged' {
  const body = text.slice(text.indexOf('\n'));
  const end = ENDS.find((mark) => mark.test(body));
  const [whole = '', after] = end ? body.split(end) : [body];
  const lines = whole.split('\n').map((line) => line.trimEnd());
  const headEnd = lines.findIndex((line) => line && !HEAD_LINE.test(line));
  if (headEnd < 0 && after === undefined) return 'damaged';
  const head = lines
    .slice(0, headEnd < 0 ? undefined : headEnd)
    .map((line) => HEAD_LINE.exec(line));
  const stated = (label: RegExp): string =>
    head.find((match) => label.test(match?.[1] ?? ''))?.[2]?.trim() ?? '';
  const { ingredients, directions } = readParts(lines.slice(head.length));
  const marked = directions.map((line) => {
    const title = titleOf(line);
    return title ? `\n${heading(title)}\n` : line.replace(/^ *-{3,}$/, '');
  });
  return {
    title: stated(/title/i),
    servings: stated(/yield|servings/i),
    prepTime: stated(/time/i),
    author: stated(/contributor/i),
    source: stated(/source/i),
    categories: stated(/categories/i)
      .split(',')
      .filter((name) => name.trim() !== 'None'),
    ingredients,
    steps: unwrapped(marked.join('\n')),
  };
}

export const readMealMaster: Reader = ({ text }) => {
  const pieces = SIGN.test(text) ? piecesFrom(text, START) : [];
  return pieces.length > 0 ? pieces.map((piece) => ({ read: () => fieldsOf(piece) })) : null;
};

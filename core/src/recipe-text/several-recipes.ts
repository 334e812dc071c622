import { findFoods } from '../food';
import { isHeading } from '../ingredient';
import { mapInSteps, type Steps } from '../text';
import { readFacts } from './facts';
import type { TextLine } from './lines';
import { readSectionTitle, type Section, startsWithVerb } from './sections';

/** A line of a text or of a page. `section` is set on a title such as "Method". */
export type OutlineLine = Pick<TextLine, 'text' | 'marker' | 'afterBlank' | 'rank'> & {
  section?: Section;
};

const LONGEST_TITLE = 100;
/** How far above a list its recipe's title may be: further, if the list has a title of its own. */
const TITLE_REACH = { untitled: 8, titled: 60 };
const LONGEST_BARE_FOOD = 80;
const LINES_OF_EVIDENCE = 3;
const STEP_HEADING = /^(?:step|paso|[ée]tape) ?\d/i;

function isAmount(line?: OutlineLine): boolean {
  return !!line && line.marker !== 'number' && /^\p{N}[^]{0,120}$/u.test(line.text);
}

function isMethod({ text, marker, section }: OutlineLine): boolean {
  if (section) return section === 'steps' && !/\d ?(?:min|h)/i.test(text);
  if (marker === 'title' || /^\p{N}/u.test(text)) return false;
  return (
    marker === 'number' ||
    startsWithVerb(text) ||
    (marker === null && /\S \S+ \S.*[.!؟]$/.test(text.slice(-200)))
  );
}

function isBareFood(line: OutlineLine): boolean {
  const isShort = line.text.length <= LONGEST_BARE_FOOD && !line.text.endsWith('.');
  return isShort && !line.section && !isMethod(line);
}

/** Foods with no amounts make a list only where the cook is known to title no lists. */
function startsUntitledList(
  lines: readonly OutlineLine[],
  at: number,
  amongUntitled: boolean,
): boolean {
  const first = lines.slice(at, at + LINES_OF_EVIDENCE);
  const [line, next, third] = first;
  if (!line || !next) return false;
  // "3 Bean Salad" stands apart from the list under it.
  if (next.section || next.marker !== line.marker || (next.afterBlank && !third?.afterBlank))
    return false;
  const foods = (): number =>
    first.filter(({ text }) => findFoods(text.slice(0, 200)).length > 0).length;
  if (isAmount(line) && first.filter(isAmount).length > 1) return foods() > 0;
  if (!amongUntitled || !line.afterBlank || next.afterBlank) return false;
  const above = lines[at - 1];
  if (above?.afterBlank && mayBeTitle(above) && !startsWithVerb(line.text)) return foods() > 0;
  return [line, next].every((one) => isAmount(one) || isBareFood(one)) && foods() > 1;
}

function mayBeTitle({ text, marker, section, rank }: OutlineLine): boolean {
  if (section || marker === 'bullet' || text.length > LONGEST_TITLE) return false;
  // "Stir Fried Rice" is no instruction.
  const isWorded = (): boolean =>
    rank !== null || /^\S+ \p{Lu}/u.test(text) || !startsWithVerb(text);
  if (marker !== 'title' && (/[.,;؟]$/.test(text) || !isWorded())) return false;
  return /\p{L}/u.test(text) && !STEP_HEADING.test(text) && readFacts(text).length === 0;
}

/** The most prominent title between `from` and the list at `list`, or else the last likely one. */
function titleAbove(lines: readonly OutlineLine[], from: number, list: number): number | undefined {
  const found: (OutlineLine & { at: number })[] = [];
  for (let at = list - 1; at >= from; at--) {
    const [above, line] = [lines[at - 1], lines[at]];
    if (!line || !mayBeTitle(line)) continue;
    const standsApart = line.afterBlank || line.rank !== null;
    // A step or a note may be as short as a title.
    const isUnderTitle = line.rank === null && !!above?.section && !above.text.includes(': ');
    if (!isUnderTitle && (standsApart || line.marker !== 'number')) found.push({ ...line, at });
  }
  const [ranked] = found
    .filter(({ rank }) => rank !== null)
    .sort((a, b) => Number(a.rank) - Number(b.rank));
  const apart = found.filter(({ afterBlank }) => afterBlank);
  const plain = apart.filter(({ text, marker }) => marker !== 'number' && !text.endsWith('!'));
  // A subtitle or an author's name follows the title that it belongs to.
  const first = plain.find(({ at }) => !plain.some((other) => other.at === at - 1));
  return (ranked ?? first ?? apart[0] ?? found.find(({ marker }) => !marker))?.at;
}

/** "For the icing" opens a part of the recipe above it, even with a list and a method of its own. */
function opensPart(title: OutlineLine, titlesEndInColons: boolean): boolean {
  const words = title.text.replace(/^#+\s*/, '');
  return isHeading(titlesEndInColons || title.rank !== null ? words.replace(/:$/, '') : words);
}

/** For each line, which list the next title at or after it opens. */
function nextListTitles(lines: readonly OutlineLine[]): (Section | undefined)[] {
  let next: Section | undefined;
  const backwards = [...lines].reverse().map(({ section }) => {
    if (section === 'ingredients' || section === 'steps') next = section;
    return next;
  });
  return backwards.reverse();
}

export type RecipeStart = { at: number; hasTitle: boolean };

/**
 * Where each recipe after the first begins: a list of ingredients that follows a method and has a
 * method of its own. It reads few lines closely, so that a long text costs little.
 */
export function* laterRecipeStarts(lines: readonly OutlineLine[]): Steps<RecipeStart[]> {
  const starts: RecipeStart[] = [];
  const titlesEndInColons = !lines[0]?.section && !!lines[0]?.text.endsWith(':');
  const nextTitles = nextListTitles(lines);
  let methodAt: number | null = null;
  let isListing = false;
  let titlesLists = false;
  let awaitsMethod: RecipeStart | null = null;

  for (const [at, line] of lines.entries()) {
    yield;
    const isTitled = line.section === 'ingredients';
    if (isListing && !isTitled) {
      if (!isMethod(line) || (!line.section && titlesLists && nextTitles[at] === 'steps')) continue;
      if (awaitsMethod) starts.push(awaitsMethod);
      [isListing, methodAt, awaitsMethod] = [false, at, null];
    } else if (!isListing && (isTitled || startsUntitledList(lines, at, !titlesLists))) {
      [isListing, titlesLists] = [true, isTitled];
      if (methodAt === null) continue;
      const reach = isTitled ? TITLE_REACH.titled : TITLE_REACH.untitled;
      const titleAt = titleAbove(lines, Math.max(methodAt + 1, at - reach), at);
      const title = titleAt === undefined ? undefined : lines[titleAt];
      if (title ? opensPart(title, titlesEndInColons) : !isTitled || namesPart(line)) continue;
      const start = { at: titleAt ?? at, hasTitle: !!title };
      if (isTitled) starts.push(start);
      else if (!lines.slice(start.at, at).some(({ section }) => section)) awaitsMethod = start;
    }
  }
  return starts;
}

/** "Ingredients for the sauce", but not "Ingredients for 4". */
function namesPart({ text }: OutlineLine): boolean {
  return /^(?:for|para|pour) \D/i.test(readSectionTitle(text)?.rest ?? '');
}

export function withSection(line: TextLine): TextLine & OutlineLine {
  return {
    ...line,
    section: line.marker === 'number' ? undefined : readSectionTitle(line.text)?.section,
  };
}

/** Under "# Family recipes", the first recipe's own title has the rank of the second's. */
function withoutBookTitle(lines: (TextLine & OutlineLine)[], next?: OutlineLine): TextLine[] {
  const [first] = lines;
  if (!first?.rank || !next?.rank || first.rank >= next.rank) return lines;
  const own = lines.find(({ rank, section }) => section || rank === next.rank);
  return own && !own.section ? [own, ...lines.slice(1).filter((line) => line !== own)] : lines;
}

/** A text's lines, divided among the recipes that it holds. */
export function* linesOfEachRecipe(
  lines: readonly (TextLine & OutlineLine)[],
): Steps<TextLine[][]> {
  const starts = [0, ...(yield* laterRecipeStarts(lines)).map(({ at }) => at)];
  return yield* mapInSteps(starts, (start, index): TextLine[] => {
    const end = starts[index + 1] ?? lines.length;
    const own = lines.slice(start, end);
    const [first, ...rest] = index === 0 ? withoutBookTitle(own, lines[end]) : own;
    if (!first) return [];
    // "2. Pancakes" numbers the recipe, not a step.
    const isNumberedTitle = starts.length > 1 && first.marker === 'number';
    return [isNumberedTitle ? { ...first, marker: 'title' } : first, ...rest];
  });
}

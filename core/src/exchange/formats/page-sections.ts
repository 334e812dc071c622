import { isHeading } from '../../ingredient';
import { readSectionTitle, type Section } from '../../recipe-text';
import { fold, mapInSteps, type Steps } from '../../text';
import type { Block, List } from './page-blocks';

// The plain titles of the app's own four languages are read by `readSectionTitle`.
const OTHER_TITLES: [Section, RegExp][] = [
  [
    'ingredients',
    /^(?:zutaten|ingredien(?:ti|ser|ten|ce)|skladniki|suroviny|sastojci|ainekset|hozzavalok|malzemeler|ингредиенты|υλικα|材料|食材|用料|재료)(?!\p{L})/u,
  ],
  [
    'steps',
    /^(?:zubereitung|anleitung|bereiding\w*|preparazione|procedimento|preparacao|modo de preparo|gor sa har|fremgangsma[dt]e|przygotowanie|postup|priprema|elkeszites|yapilisi|приготовление|способ приготовления|εκτελεση|作り方|做法|步骤|만드는 법)(?!\p{L})/u,
  ],
  [
    'notes',
    /^(?:(?:\d+ )?(?:comments?|comentarios?|commentaires?|reviews?|related|share|leave a)\b|nutrition(?:al)? (?:info|value|per)|(?:special equipment|tools|utensils|utensilios|ustensiles|materiel) ?:?$)/,
  ],
];
/** A heading may name the dish too: "Ingredientes del flan". */
const LONG_TITLES: [Section, RegExp][] = [
  ['ingredients', /^(?:ingrediente?s (?:de|of|to)|مقادير |مكونات )| ingredients:?$/],
  ['steps', /^(?:preparation|preparacion|elaboracion|etapes) d/],
];
const STEP_HEADING = /^(?:(?:step|paso|[ée]tape) ?\d|\d+[.)] )/i;
/** More than any recipe has, so that a page of nothing but titles takes no longer than another. */
const MOST_TITLES = 10;
/** A title that is not marked as a heading counts as one of this level. */
const USUAL_RANK = 3;

export type Page = { blocks: Block[]; sections: (Section | undefined)[] };

function sectionOf({ text, list, rank }: Block): Section | undefined {
  if (list || text.length > 80) return undefined;
  const isSubtitle = rank === 2 || rank === 3;
  const titles = isSubtitle ? [...OTHER_TITLES, ...LONG_TITLES] : OTHER_TITLES;
  const folded = fold(text);
  return (
    readSectionTitle(text, isSubtitle)?.section ??
    titles.find(([, title]) => title.test(folded))?.[0]
  );
}

export function* pageOf(blocks: Block[]): Steps<Page> {
  return { blocks, sections: yield* mapInSteps(blocks, sectionOf) };
}

export function startsWithAmount(line?: { text: string }): boolean {
  return /^\p{N}/u.test(line?.text ?? '');
}

/** Whether a heading as large as the title at `start` only opens another group of its list. */
function opensGroup({ blocks, sections }: Page, start: number, at: number, kind: List): boolean {
  const text = blocks[at]?.text ?? '';
  if (!sections[at] && (at === start + 1 || isHeading(text.replace(/:$/, '')))) return true;
  if (kind === 'steps') return !sections[at] && STEP_HEADING.test(text);
  // "Ingredients for the sauce" adds to a list, where "Ingredients (metric)" repeats it.
  const isPart =
    sections[at] === kind && / (?:for|para|pour) \D/.test(text) && text !== blocks[start]?.text;
  const first = blocks[at + 1];
  const isLike =
    blocks[at - 1]?.list?.tag === first?.list?.tag && !STEP_HEADING.test(first?.text ?? '');
  return (isPart || !sections[at]) && isLike && startsWithAmount(first);
}

/** The blocks under the title at `start`, up to the next title or the end of its article. */
export function blocksUnder(page: Page, start: number, kind: List): Block[] {
  const { blocks, sections } = page;
  const title = blocks[start];
  let end = start + 1;
  for (; end < blocks.length && blocks[end - 1] !== title?.articleEnd; end++) {
    const isTitle = sections[end] || (blocks[end]?.rank ?? Infinity) <= (title?.rank ?? USUAL_RANK);
    if (isTitle && !opensGroup(page, start, end, kind)) break;
  }
  return blocks.slice(start + 1, end);
}

/** The blocks under each title of this kind. */
export function titled(page: Page, kind: List): Block[][] {
  const found: Block[][] = [];
  for (const [start, { text }] of page.blocks.entries()) {
    // "Preparation: 20 minutes" is no title.
    if (page.sections[start] !== kind || (kind === 'steps' && /\d/.test(text))) continue;
    const under = blocksUnder(page, start, kind);
    if (under.length > 0 && found.push(under) === MOST_TITLES) break;
  }
  return found;
}

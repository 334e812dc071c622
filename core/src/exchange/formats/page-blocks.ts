import type { Steps } from '../../text';
import { linesOf, oneLine } from '../plain-text';
import { childElements, type HtmlElement, isBlock, isList, isUnseen, visibleText } from './html';

export type List = 'ingredients' | 'steps';

/** A line of the page. `rank` is a heading's level; `zone` is what the classes around it say. */
export type Block = {
  text: string;
  /** The list or table that it is an item of. */
  list: HtmlElement | null;
  rank: number | null;
  zone: List | null;
  /** The last block of the article that it is in. */
  articleEnd?: Block;
};

const FURNITURE_TAG = /^(?:title|nav|footer|select|figcaption)$/;
const FURNITURE_NAME =
  /(?:^|\s)(?:comments?(?:-area|-list)?|(?:post|entry)-footer|(?:post-|entry-)?tags|sharedaddy|(?:social-)?share(?:-buttons)?|newsletter|breadcrumbs?|toc|related-posts|ads?)(?:\s|$)/;
const ARTICLE_NAME = /(?:^|\s)(?:(?:post|entry)-(?:body|content)|h-?recipe)(?:\s|$)/;
const ZONES: [List, RegExp][] = [
  ['ingredients', /(?:^|\s)(?!tag-|category-)\S*ingredient/i],
  ['steps', /instruction|directions|recipe.{0,2}(?:method|steps)/i],
];
const LOWEST_RANK = 6;

function holdsBlocks({ children }: HtmlElement): boolean {
  return children.some(
    (child) =>
      typeof child !== 'string' && child.tag !== 'br' && (isBlock(child) || holdsBlocks(child)),
  );
}

function namesOf({ tag, attributes }: HtmlElement): string {
  // Blogs put a post's every tag and category on these.
  if (/^(?:html|body|main|article)$/.test(tag)) return '';
  return `${attributes.class} ${attributes.id}`.slice(0, 300);
}

function isFurniture(element: HtmlElement): boolean {
  // WordPress puts its tables in figures too.
  if (element.tag === 'figure') return !childElements(element).some(({ tag }) => tag === 'table');
  return FURNITURE_TAG.test(element.tag) || FURNITURE_NAME.test(namesOf(element));
}

function namesColumns(row: HtmlElement): boolean {
  const cells = row.tag === 'tr' ? childElements(row) : [];
  return cells.length > 1 && cells.every(({ tag }) => tag === 'th');
}

/** "Prep time: 10 min", and so on, from a table of one row under its column names. */
function labelledCells(table: HtmlElement): string[] {
  const [head, row, ...more] = childElements(table).flatMap((part) =>
    part.tag === 'tr' ? part : childElements(part).filter(({ tag }) => tag === 'tr'),
  );
  if (!head || !row || more.length > 0 || !namesColumns(head) || holdsBlocks(row)) return [];
  const labels = childElements(head).map((cell) => visibleText(cell).replace(/:$/, ''));
  return childElements(row).flatMap((cell, at) =>
    linesOf(`${labels[at] ?? ''}:\n${visibleText(cell)}`),
  );
}

/** An item with a list inside it is that list's title. */
function* blocksOfItem(item: HtmlElement, list: HtmlElement, zone: List | null): Steps<Block[]> {
  const sublists: Block[][] = [];
  for (const sublist of childElements(item).filter(isList))
    sublists.push(yield* blocksOf(sublist, item, zone));
  const inner = sublists.flat();
  const children = item.children.filter((child) => !isList(child));
  const text = oneLine(visibleText({ ...item, children }));
  const isTitle = inner.length > 0 && /^\D{1,40}$/.test(text);
  const own = { text, zone, list: isTitle ? null : list, rank: isTitle ? LOWEST_RANK : null };
  return text ? [own, ...inner] : inner;
}

function* blocksOf(element: HtmlElement, parent: HtmlElement, around: List | null): Steps<Block[]> {
  const { tag, children } = element;
  const names = namesOf(element);
  if (isUnseen(element) || isFurniture(element)) return [];
  const zone = ZONES.find(([, pattern]) => pattern.test(names))?.[0] ?? around;
  const rank = Number(/^h([1-6])$/.exec(tag)?.[1]) || null;
  const blockOf = (text: string): Block => ({ text, list: null, rank, zone });
  if (rank) return linesOf(oneLine(visibleText(element))).map(blockOf);
  if (tag === 'li') return yield* blocksOfItem(element, parent, zone);
  const cells = tag === 'table' ? labelledCells(element) : [];
  if (cells.length > 0) return cells.map(blockOf);
  if (namesColumns(element)) return [];

  const parts: Block[][] = [];
  let inline: HtmlElement['children'] = [];
  const endParagraph = (): void => {
    parts.push(linesOf(visibleText({ ...element, children: inline })).map(blockOf));
    inline = [];
  };
  for (const child of children) {
    if (typeof child === 'string' || !holdsBlocks({ ...element, children: [child] }))
      inline.push(child);
    else {
      endParagraph();
      parts.push(yield* blocksOf(child, element, zone));
      yield;
    }
  }
  endParagraph();
  const blocks = parts.flat();
  if (tag === 'article' || tag === 'main' || ARTICLE_NAME.test(names))
    for (const block of blocks) block.articleEnd ??= blocks.at(-1);
  // Old sites lay a whole page out in one row.
  const isDataRow = tag === 'tr' && blocks.length <= 3 && !blocks.some((block) => block.rank);
  if (isDataRow && (zone || blocks.some(({ text }) => /^\p{N}|\p{N}\s?\p{L}*$/u.test(text))))
    return linesOf(blocks.map(({ text }) => text).join(' ')).map(blockOf);
  // A box at the side holds the ingredients or has nothing to do with the recipe.
  const isBeside =
    tag === 'aside' && !blocks.some((one) => one.zone || /^ingr[eé]d/i.test(one.text));
  return isBeside ? [] : blocks;
}

/** The page's own text, a line at a time, without its menus, comments and advertisements. */
export function pageBlocks(root: HtmlElement): Steps<Block[]> {
  return blocksOf(root, root, null);
}

import { linesOf, oneLine } from '../plain-text';
import { type HtmlElement, isBlock, isUnseen, visibleText } from './html';

export type List = 'ingredients' | 'steps';

/** A line of the page. `rank` is a heading's level; `zone` is what the classes around it say. */
export type Block = {
  text: string;
  /** The list or table that it is an item of. */
  list: HtmlElement | null;
  rank: number | null;
  zone: List | null;
};

const FURNITURE_TAG = /^(?:head|nav|footer|select|figure)$/;
const FURNITURE_NAME =
  /(?:^|\s)(?:comments?(?:-area|-list)?|post-footer|entry-footer|sharedaddy|related-posts|ads?)(?:\s|$)/;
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

function isSublist(node: HtmlElement | string): node is HtmlElement {
  return typeof node !== 'string' && (node.tag === 'ul' || node.tag === 'ol');
}

/** An item with a list inside it is that list's title. */
function blocksOfItem(item: HtmlElement, list: HtmlElement, zone: List | null): Block[] {
  const inner = item.children.filter(isSublist).flatMap((sublist) => blocksOf(sublist, item, zone));
  const children = item.children.filter((child) => !isSublist(child));
  const text = oneLine(visibleText({ ...item, children }));
  const isTitle = inner.length > 0 && /^\D{1,40}$/.test(text);
  const own = { text, zone, list: isTitle ? null : list, rank: isTitle ? LOWEST_RANK : null };
  return text ? [own, ...inner] : inner;
}

function blocksOf(element: HtmlElement, parent: HtmlElement, around: List | null): Block[] {
  const { tag, children } = element;
  const names = namesOf(element);
  if (isUnseen(element) || FURNITURE_TAG.test(tag) || FURNITURE_NAME.test(names)) return [];
  const zone = ZONES.find(([, pattern]) => pattern.test(names))?.[0] ?? around;
  const rank = Number(/^h([1-6])$/.exec(tag)?.[1]) || null;
  const blockOf = (text: string): Block => ({ text, list: null, rank, zone });
  if (rank) return linesOf(oneLine(visibleText(element))).map(blockOf);
  if (tag === 'li') return blocksOfItem(element, parent, zone);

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
      parts.push(blocksOf(child, element, zone));
    }
  }
  endParagraph();
  const blocks = parts.flat();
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
export function pageBlocks(root: HtmlElement): Block[] {
  return blocksOf(root, root, null);
}

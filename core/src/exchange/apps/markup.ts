import type { HtmlElement } from '../formats/html';
import type { Fields, Listed, TextFile } from './fields';
import { piecesFrom } from './text-layout';

type Wanted = string | ((element: HtmlElement) => boolean);

const BREAKS_LINE = /^(?:p|br|li|div)$/;
const PROLOGUE_LENGTH = 4000;

/** The elements within `parent` that have a tag or pass a test, in order, but none inside another. */
export function all(parent: HtmlElement | undefined, wanted: Wanted): HtmlElement[] {
  return (parent?.children ?? []).flatMap((child) => {
    if (typeof child === 'string') return [];
    const isWanted = typeof wanted === 'string' ? child.tag === wanted : wanted(child);
    return isWanted ? child : all(child, wanted);
  });
}

function rawText({ tag, children }: HtmlElement, spaces?: RegExp): string {
  const parts = children.map((child) => {
    if (typeof child !== 'string') return rawText(child, spaces);
    return spaces ? child.replace(spaces, ' ') : child;
  });
  return parts.join('') + (BREAKS_LINE.test(tag) ? '\n' : '');
}

/** In XML, a line break is one. */
export function xmlText(element?: HtmlElement): string {
  return element ? rawText(element).trim() : '';
}

/** In HTML, only tags break lines. */
export function htmlText(element?: HtmlElement): string {
  return element
    ? rawText(element, /\s+/g)
        .replace(/ *\n */g, '\n')
        .trim()
    : '';
}

export function xmlTexts(parent: HtmlElement | undefined, tag: string): string[] {
  return all(parent, tag).map(xmlText).filter(Boolean);
}

export function xmlField(parent: HtmlElement | undefined, tag: string): string {
  return xmlTexts(parent, tag)[0] ?? '';
}

export function rootTagOf({ text }: TextFile): string {
  const prologue = text.slice(0, PROLOGUE_LENGTH).replace(/<!--[^]*?-->/g, '');
  const tag = text.startsWith('<') ? /<(?:\w+:)?([a-z][\w-]*)/i.exec(prologue)?.[1] : '';
  return tag?.toLowerCase() ?? '';
}

/**
 * Cuts the file at each recipe's element, which is parsed only when its turn comes: a tree of the
 * whole file would freeze the screen.
 */
export function xmlRecipes(
  { text, parse }: TextFile,
  tag: string,
  fieldsOf: (recipe: HtmlElement) => Fields,
): Listed[] {
  const end = new RegExp(`</${tag}\\s*>|^<[^<>]*/>`, 'i');
  const uncommented = text.replace(/<!--[^]*?(?:-->|$)/g, '');
  const pieces = piecesFrom(uncommented, new RegExp(`<${tag}(?=[\\s>])`, 'gi'));
  // Cut short between two recipes, the file lacks only the tags that close it.
  const [, afterLast] = pieces.at(-1)?.split(end) ?? [];
  if (afterLast !== undefined && !afterLast.includes('</')) pieces.push('');
  return pieces.map((piece) => ({
    read() {
      const closing = end.exec(piece);
      const whole = closing ? piece.slice(0, closing.index + closing[0].length) : '';
      const [recipe] = all(parse(whole, 'xml'), tag);
      return recipe ? fieldsOf(recipe) : 'damaged';
    },
  }));
}

/** The same for a page with a `<div>` of this class for each recipe. */
export function htmlRecipes(
  { text, parse }: TextFile,
  className: string,
  fieldsOf: (recipe: HtmlElement) => Fields,
): Listed[] {
  const start = new RegExp(`<div\\s[^<>]{0,200}?class\\s*=\\s*["']?${className}["'\\s>]`, 'gi');
  const count = (piece: string, tag: RegExp): number => piece.match(tag)?.length ?? 0;
  return piecesFrom(text, start).map((piece, at, { length }) => ({
    read() {
      const isCutShort = at === length - 1 && count(piece, /<div\b/gi) > count(piece, /<\/div\b/gi);
      return isCutShort && !/<\/(?:body|html)/i.test(piece)
        ? 'damaged'
        : fieldsOf(parse(piece, 'html'));
    },
  }));
}

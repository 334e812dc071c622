import { decodeHTMLAttribute } from 'entities';
import { Parser } from 'htmlparser2';
import { inOneGo, type Steps } from '../../text';
import { linesOf } from '../plain-text';

export type HtmlElement = {
  tag: string;
  attributes: Partial<Record<string, string>>;
  children: (HtmlElement | string)[];
};

/**
 * Parsing and reading an element cost its depth, so past these depths an element is kept empty and
 * its contents follow it, as in a browser. Tags that old pages leave open give way first.
 */
const DEEPEST: [tags: RegExp, depth: number][] = [
  [/^(?:script|style|title)$/, Infinity],
  [/^(?:font|b|i|u|em|strong|small|big|center)$/, 60],
  [/^(?:p|li|ul|ol|h[1-6])$/, 150],
  [/^/, 120],
];
const BLOCKS = 'p|div|br|hr|li|ul|ol|dl|dt|dd|h[1-6]|table|tr|section|article|blockquote|figure';
const BLOCK_TAG = new RegExp(
  `^(?:${BLOCKS}|head|body|header|footer|main|nav|aside|form|pre|details|summary|label|center)$`,
);
const MARKUP = new RegExp(
  `</?(?:${BLOCKS}|a|b|i|u|em|strong|span|font|img|sub|sup|small)(?:\\s[^<>]*)?/?>`,
  'i',
);
const ELEMENTS_A_STEP = 10;
const TABS = /\t/g;
const UNSEEN_TAGS = new Set(['script', 'style', 'noscript', 'template', 'svg']);

export function isBlock({ tag }: HtmlElement): boolean {
  return BLOCK_TAG.test(tag);
}

export function isList(node: HtmlElement | string): boolean {
  return typeof node !== 'string' && (node.tag === 'ul' || node.tag === 'ol');
}

export function childElements({ children }: HtmlElement): HtmlElement[] {
  return children.filter((child) => typeof child !== 'string');
}

/** Recipe cards put a box to tick before each line, labelled for screen readers alone. */
export function isUnseen({ tag, attributes }: HtmlElement): boolean {
  // A hidden span is the amount in other units. A hidden block is only a tab that is not open.
  const isHidden = 'hidden' in attributes || /display: ?none/.test(attributes.style ?? '');
  return (
    UNSEEN_TAGS.has(tag) ||
    (isHidden && tag === 'span') ||
    /sr-only|screen-reader|visually-?hidden|mw-editsection/.test(attributes.class ?? '')
  );
}

class ShallowParser extends Parser {
  depth = (): number => 0;
  /** The depth of the tag that is being opened. A closing tag always counts. */
  private openingAt = 0;

  override onopentagname(start: number, end: number): void {
    this.openingAt = this.depth();
    super.onopentagname(start, end);
  }

  override onclosetag(start: number, end: number): void {
    this.openingAt = 0;
    super.onclosetag(start, end);
  }

  protected override isVoidElement(name: string): boolean {
    const deepest = DEEPEST.find(([tags]) => tags.test(name))?.[1] ?? Infinity;
    return this.openingAt > deepest || super.isVoidElement(name);
  }
}

/** The document's root, and all its elements in order. */
type Parsed = { root: HtmlElement; elements: HtmlElement[] };
type Syntax = 'html' | 'xml';

export function parseHtml(html: string, syntax: Syntax = 'html'): Parsed {
  return inOneGo(parseHtmlInSteps(html, syntax));
}

export function* parseHtmlInSteps(html: string, syntax: Syntax = 'html'): Steps<Parsed> {
  let isPaused = false;
  const root: HtmlElement = { tag: '', attributes: {}, children: [] };
  const elements: HtmlElement[] = [];
  const open = [root];
  const parser: ShallowParser = new ShallowParser(
    {
      onopentag(tag, attributes) {
        const element = { tag, attributes, children: [] };
        open.at(-1)?.children.push(element);
        elements.push(element);
        open.push(element);
        // Feeding it the page in pieces would cut words in two.
        isPaused ||= elements.length % ELEMENTS_A_STEP === 0;
        if (isPaused) parser.pause();
      },
      ontext: (text) => open.at(-1)?.children.push(text),
      onclosetag: () => open.pop(),
    },
    { xmlMode: syntax === 'xml', lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  parser.depth = () => open.length;
  parser.end(html);
  while (isPaused) {
    yield;
    isPaused = false;
    parser.resume();
  }
  return { root, elements };
}

/** A cell, or a span that the page's styles set apart. An editor's spans, which split words, are styled in place. */
function isField(node?: HtmlElement | string): boolean {
  if (typeof node !== 'object') return false;
  const { tag, attributes } = node;
  if (tag !== 'span') return tag === 'td' || tag === 'th';
  return !!attributes.class || Object.keys(attributes).length === 0;
}

function isButton({ tag, attributes }: HtmlElement): boolean {
  return (
    tag === 'button' ||
    (attributes.href === '#' && /button|btn|shopping/.test(attributes.class ?? ''))
  );
}

function keepsLineBreaks({ tag, attributes }: HtmlElement): boolean {
  return tag === 'pre' || /white-space: ?pre/.test(attributes.style ?? '');
}

function textWithin(element: HtmlElement, spacesAround: RegExp): string {
  const spaces = keepsLineBreaks(element) ? TABS : spacesAround;
  const parts = element.children.map((child, index, siblings) => {
    if (typeof child === 'string') return child.replace(spaces, ' ');
    if (isUnseen(child)) return '';
    const text = textWithin(child, spaces);
    if (isBlock(child)) return `\n${text}\n`;
    // A button is part of the text as a heading that unfolds, or as a timer inside a step.
    if (isButton(child) && !/^h\d$/.test(element.tag) && !/^\d+\s\p{L}/u.test(text)) return '';
    // Without a space, 1<sup>1</sup>/<sub>2</sub> would read as eleven halves.
    const standsApart =
      (child.tag === 'sup' && /^\d/.test(text)) ||
      (isField(child) && isField(siblings[index - 1]) && /^[\p{L}\p{N}(]/u.test(text));
    const following = siblings[index + 1];
    const leadsWords =
      isField(child) &&
      typeof following === 'string' &&
      /\d\p{L}/u.test(text.slice(-1) + following.charAt(0));
    return `${standsApart ? ' ' : ''}${text}${leadsWords ? ' ' : ''}`;
  });
  return parts.join('');
}

/** An element's words as a browser shows them, one block a line. */
export function visibleText(element: HtmlElement): string {
  return linesOf(textWithin(element, /\s+/g)).join('\n');
}

/** A string from a site's data without its tags and entities, which are often escaped twice. */
export function withoutMarkup(text: string): string {
  const decoded = decodeHTMLAttribute(decodeHTMLAttribute(text));
  return (MARKUP.test(decoded) ? textWithin(parseHtml(decoded).root, TABS) : decoded).trim();
}

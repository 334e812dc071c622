import { type HtmlElement, isList, visibleText } from './html';
import { hasType, localName } from './linked-data';
import type { JsonObject } from './json';

const LINK_PROPERTIES = /^(?:image|video|url|\w+Url|mainEntityOfPage|suitableForDiet)$/;

function words(attribute = ''): string[] {
  return attribute.split(/\s+/).filter(Boolean);
}

function typesOf({ attributes }: HtmlElement): string[] {
  return words(attributes.itemtype ?? attributes.typeof);
}

function isItem(element: HtmlElement): boolean {
  return 'itemscope' in element.attributes || typesOf(element).length > 0;
}

function valueOf(element: HtmlElement, property: string): string | string[] {
  const { content, datetime, value, href, src, 'data-src': lazySource } = element.attributes;
  const link = LINK_PROPERTIES.test(property) ? (lazySource ?? src ?? href) : '';
  const stated = content || datetime || link || (/^(?:data|input)$/.test(element.tag) && value);
  if (stated) return stated;
  if (!isList(element)) return visibleText(element);
  return element.children.flatMap((item) => visibleText({ ...element, children: [item] }) || []);
}

function itemOf(scope: HtmlElement): JsonObject {
  const properties = new Map<string, unknown[]>();
  const collect = (parent: HtmlElement, enclosing: string[]): void => {
    for (const child of parent.children) {
      if (typeof child === 'string') continue;
      // Some sites mark both a list and its items, which would give every line twice.
      const names = words(child.attributes.itemprop ?? child.attributes.property)
        .map(localName)
        .filter((name) => !enclosing.includes(name));
      const item = names.length > 0 && isItem(child) ? itemOf(child) : null;
      for (const name of names) {
        if (!properties.has(name)) properties.set(name, []);
        properties.get(name)?.push(item ?? valueOf(child, name));
      }
      // The name inside an author is not the recipe's.
      if (!isItem(child) && !names.includes('author')) collect(child, [...enclosing, ...names]);
    }
  };
  collect(scope, []);
  const hasWords = ['text', 'name', 'description'].some((name) => properties.has(name));
  if (!hasWords) properties.set('text', [visibleText(scope)]);
  return { ...Object.fromEntries(properties), '@type': typesOf(scope) };
}

/** A page's microdata and RDFa recipes, in the shape that JSON-LD would give them. */
export function microdataRecipes(elements: readonly HtmlElement[]): JsonObject[] {
  return elements.filter((element) => hasType({ '@type': typesOf(element) }, 'Recipe')).map(itemOf);
}

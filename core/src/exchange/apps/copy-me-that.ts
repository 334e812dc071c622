// Copy Me That's HTML and text exports. Its YAML is CookBook Manager's.
import type { HtmlElement } from '../formats/html';
import { type Fields, heading, type Reader } from './fields';
import { all, htmlRecipes, htmlText } from './markup';

const MADE = 'I made this';

function fieldsOfElement(recipe: HtmlElement): Fields {
  const withId = (id: string): HtmlElement | undefined =>
    all(recipe, ({ attributes }) => attributes.id === id)[0];
  const ofClass = (pattern: RegExp): HtmlElement[] =>
    all(recipe, ({ attributes }) => pattern.test(attributes.class ?? ''));
  const lineOf = (item: HtmlElement): string =>
    item.attributes.class?.includes('_subheader') ? heading(htmlText(item)) : htmlText(item);
  const link = withId('original_link');
  return {
    title: htmlText(withId('name')),
    description: htmlText(withId('description')),
    url: link?.attributes.href ?? htmlText(link),
    servings: htmlText(withId('recipeYield')),
    ingredients: ofClass(/\brecipeIngredient(?:_subheader|_note)?\b/).map(lineOf),
    steps: ofClass(/\binstruction(?:_\w+)?\b/).map(lineOf),
    note: htmlText(withId('recipeNotes')),
    categories: [...ofClass(/\brecipeCategory\b/).map(htmlText), withId('made_this') ? MADE : ''],
    favourite: String(!!withId('starred')),
    rating: htmlText(withId('ratingValue')),
    photos: all(recipe, 'img').map(({ attributes }) => attributes.src ?? ''),
  };
}

export const readCopyMeThatPage: Reader = (file) => {
  const isExport =
    file.text.startsWith('<') &&
    /copymethat_class_id_version|id\s*=\s*["']?recipeIngredient_header/.test(file.text);
  return isExport ? htmlRecipes(file, 'recipe', fieldsOfElement) : null;
};

function fieldsOfText(text: string): Fields {
  const [head = '', ...parts] = text.split(/^(INGREDIENTS|STEPS|NOTES)[ \t]*$/m);
  const part = (title: string): string =>
    parts.includes(title) ? (parts[parts.indexOf(title) + 1] ?? '') : '';
  const [title, ...lines] = head.split('\n');
  let rest = lines.join('\n');
  const take = (pattern: RegExp): string => {
    const [whole = '', value] = pattern.exec(rest) ?? [];
    rest = rest.replace(whole, '');
    return value ?? whole;
  };
  return {
    title,
    source: take(/^Adapted from (.+)/m),
    servings: take(/^Servings: (.+)/m),
    rating: take(/Rated (\d)\/5\.?/),
    favourite: String(!!take(/Is starred\./)),
    categories: [...take(/^tags: (.+)/im).split(','), take(/I made this\./) && MADE],
    description: rest,
    ingredients: [part('INGREDIENTS')],
    steps: [part('STEPS')],
    note: part('NOTES'),
  };
}

export const readCopyMeThatText: Reader = ({ text }) => {
  const isExport =
    /^.+\n\n/.test(text) &&
    text.match(/^INGREDIENTS[ \t]*\n\n/gm)?.length === 1 &&
    /^STEPS[ \t]*$/m.test(text) &&
    /^STEPS[ \t]*\n\n(?:.+\n\n)?1\) |^Adapted from http/m.test(text);
  return isExport ? [{ read: () => fieldsOfText(text) }] : null;
};

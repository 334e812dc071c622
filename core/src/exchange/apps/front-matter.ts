// Markdown under YAML front matter: Chowdown, Obsidian, and the sources of Jekyll and Hugo sites.
import { type Fields, paragraphs, type Reader } from './fields';
import { entriesOf, fieldsOfEntries } from './named-fields';
import { frontMatterOf } from './yaml-file';

const NEXT_RECIPE = /\n(?=---[ \t]*\n+(?=\w[\w ]*:)(?:(?!---).*\n){0,60}?(?:title|name):)/i;

export function titleOfFile(name: string): string {
  return /([^/]+)\.\w+$/.exec(name)?.[1] ?? '';
}

function fieldsOf(text: string, fileName: string): Fields | 'damaged' {
  // Where the next recipe's opening line closes the front matter, there is no text under it.
  const matter = frontMatterOf(text) ?? frontMatterOf(`${text}\n---`);
  if (!matter) return 'damaged';
  const stated = fieldsOfEntries(entriesOf(matter.head));
  const headline = /^# +(.+)/m.exec(matter.body.slice(0, 500))?.[1];
  const head: Fields = { ...stated, title: stated.title || headline || titleOfFile(fileName) };
  return head.ingredients?.some(Boolean) && head.steps?.some(Boolean)
    ? { ...head, description: paragraphs([head.description, matter.body]) }
    : { ...head, body: matter.body };
}

export const readFrontMatter: Reader = ({ name, text }) => {
  if (/\.ya?ml$/i.test(name) || !frontMatterOf(text)) return null;
  // A site's pages and feeds have front matter too.
  if (/\.(?:html?|json|xml)$/i.test(name)) return [];
  return text.split(NEXT_RECIPE).map((piece) => ({ read: () => fieldsOf(piece, name) }));
};

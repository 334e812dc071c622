// Markdown under YAML front matter: Chowdown, Obsidian, and the sources of Jekyll and Hugo sites.
import { type Fields, type Listed, paragraphs, type Reader } from './fields';
import { entriesOf, fieldsOfEntries } from './named-fields';
import { frontMatterOf } from './yaml-file';

export function titleOfFile(name: string): string {
  return /([^/]+)\.\w+$/.exec(name)?.[1] ?? '';
}

export const readFrontMatter: Reader = ({ name, text }): Listed[] | null => {
  const matter = frontMatterOf(text);
  // A second block of keys makes it a YAML file of several recipes.
  if (!matter || /^(?:name|title):/m.test(matter.body)) return null;
  const stated = fieldsOfEntries(entriesOf(matter.head));
  const headline = /^# +(.+)/m.exec(matter.body.slice(0, 500))?.[1];
  const head: Fields = { ...stated, title: stated.title || headline || titleOfFile(name) };
  const hasLists = head.ingredients?.some(Boolean) && head.steps?.some(Boolean);
  const fields = hasLists
    ? { ...head, description: paragraphs([head.description, matter.body]) }
    : { ...head, body: matter.body };
  return [{ title: fields.title, read: () => fields }];
};

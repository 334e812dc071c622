// CookBook Manager, Copy Me That's YAML, and any YAML whose keys have recognisable names.
import { parse } from 'yaml';
import { fieldNamed } from './field-names';
import type { Listed, Reader } from './fields';
import { isMapping, listRecords } from './named-fields';
import { piecesFrom } from './text-layout';

/** The parser needs about a second for a megabyte, so a longer list is read an item at a time. */
const LONGEST_AT_ONCE = 100_000;

/** Every value stays text, so that "1:30" and "no" are not taken for a number or for false. */
export function parseYaml(text: string): unknown {
  try {
    const data: unknown = parse(text, { schema: 'failsafe', uniqueKeys: false, logLevel: 'error' });
    // Throws where an alias makes a list contain itself.
    JSON.stringify(data);
    return data;
  } catch {
    return undefined;
  }
}

function listDocument(text: string): Listed[] {
  if (text.length <= LONGEST_AT_ONCE) {
    const data = parseYaml(text);
    return data === undefined ? [{ title: '', problem: 'damaged' }] : listRecords(data);
  }
  const indent = /^ *(?=-\s)/m.exec(text)?.[0] ?? '';
  const isOneRecipe = fieldNamed(/^\w+/.exec(text)?.[0] ?? '') !== undefined;
  const items = isOneRecipe ? [text] : piecesFrom(text, new RegExp(`^${indent}-\\s`, 'gm'));
  return items.map(listedLater);
}

function listedLater(text: string): Listed {
  return {
    read() {
      const [listed] = listRecords(parseYaml(text));
      return listed && 'read' in listed ? listed.read() : 'damaged';
    },
  };
}

export const readYaml: Reader = ({ name, text }) => {
  const hasYamlName = /\.ya?ml$/i.test(name);
  // People type "Title:" and "Ingredients:" above their own lists, but seldom in lower case.
  const hasKeys = /^[- ]*(?:name|title):/m.test(text) && /^[- ]*ingredients:/m.test(text);
  if (!hasYamlName && !hasKeys) return null;
  const documents = text.split(/^---[ \t]*$/m).filter((part) => /^[^#\s]/m.test(part));
  if (hasKeys && text.length > LONGEST_AT_ONCE && documents.length > 1)
    return documents.map(listedLater);
  const listed = documents.flatMap((document) => listDocument(document.replace(/^\n+/, '')));
  return listed.some((one) => 'read' in one) || (hasYamlName && hasKeys) ? listed : null;
};

export function frontMatterOf(
  text: string,
): { head: Record<string, unknown>; body: string } | null {
  const [whole, yaml = ''] = /^---[ \t]*\n([^]*?)^(?:---+|\.\.\.)[ \t]*$/m.exec(text) ?? [];
  if (!whole || !text.startsWith(whole) || yaml.length > LONGEST_AT_ONCE) return null;
  const head = parseYaml(yaml) ?? parseYaml(withValuesQuoted(yaml)) ?? (yaml.trim() ? null : {});
  return isMapping(head) ? { head, body: text.slice(whole.length).trim() } : null;
}

/** Front matter is typed by hand, and `title: Soup: a classic` or `- *optional` is not YAML. */
function withValuesQuoted(yaml: string): string {
  return yaml.replace(
    /^([ \t]*- |[\w ]+: )[ \t]*([^\s"'[|>].*)$/gm,
    (_, lead: string, value: string) => lead.replace(/\t/g, '  ') + JSON.stringify(value),
  );
}

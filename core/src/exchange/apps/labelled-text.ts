// Pepperplate, Saffron and Plan to Eat write "Title: Flan", further labels, and then the lists.
import { fieldNamed } from './field-names';
import type { Fields, Reader } from './fields';
import { type Entry, fieldsOfEntries } from './named-fields';
import { piecesFrom } from './text-layout';

const LABEL = /^([A-Z][A-Za-z ()]{1,30}):(.*)/;
const LIST_LABEL = /^(?:Ingredients|Instructions|Directions|Notes)$/;
const DIVIDER = /^-{5,}|^Exported from Plan to Eat/i;

function fieldsOf(text: string): Fields {
  const entries: (Entry & { value: string })[] = [];
  for (const line of text.split('\n').filter((one) => !DIVIDER.test(one))) {
    const [, name = '', value = ''] = LABEL.exec(line) ?? [];
    const last = entries.at(-1);
    // Within a list, "Sauce:" or "Time: ten minutes" is one of its lines.
    const startsField = LIST_LABEL.test(last?.name ?? '') ? LIST_LABEL.test(name) : !!name;
    if (startsField) entries.push({ name, field: fieldNamed(name), value });
    else if (last) last.value += `\n${line.trim()}`;
  }
  const isList = ({ field }: Entry): boolean => field === 'ingredients' || field === 'steps';
  return fieldsOfEntries(
    entries.map((entry) => (isList(entry) ? { ...entry, value: [entry.value] } : entry)),
  );
}

export const readLabelledText: Reader = ({ text }) => {
  // Someone who types "Title:" themselves is better served by the reader of plain text.
  const isExport = /^(?:(?:Original|Photo|Public) U(?:RL|rl):|-{10,}.*\n+Title:)/m.test(text);
  if (!isExport || !/^Title:/m.test(text.slice(0, 300))) return null;
  return piecesFrom(text, /^Title:/gm).map((piece) => ({
    title: /^Title:(.*)/.exec(piece)?.[1]?.trim(),
    read: () => fieldsOf(piece),
  }));
};

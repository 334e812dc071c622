import { fold } from './fold';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const PLAIN_START = /^[a-z]+(?= |$)/;
const LONGEST_NAME = 200;

/** How short names are compared: folded words, without punctuation, Arabic articles or `fillers`. */
function nameKey(name: string, fillers: ReadonlySet<string>): string {
  return (fold(name).match(WORD) ?? [])
    .map((word) => word.replace(/^(?:ال){1,2}(?=..)/, ''))
    .filter((word) => !fillers.has(word))
    .join(' ');
}

/** Finds an id by any of its names. The table is built on first use. */
export function nameLookup<Id>(
  ids: readonly Id[],
  namesOf: (id: Id) => string[],
  fillerWords: string,
): (text: string) => Id | null {
  const fillers = new Set(fillerWords.split(' '));
  let table: Map<string, Id> | undefined;
  let firstWords: Set<string | undefined> | undefined;
  return (text) => {
    if (text.length > LONGEST_NAME) return null;
    table ??= new Map(ids.flatMap((id) => namesOf(id).map((name) => [nameKey(name, fillers), id])));
    firstWords ??= new Set([...fillers, ...table.keys()].map((key) => key.split(' ')[0]));
    // A search asks about every run of its words, and the first word rules nearly all of them out.
    const first = PLAIN_START.exec(text)?.[0];
    if (first && !firstWords.has(first)) return null;
    return table.get(nameKey(text, fillers)) ?? null;
  };
}

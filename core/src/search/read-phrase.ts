import type { SearchFilter } from './filter';
import type { Span, Word } from './words';

/** A filter found in the text. `cut` is what removing it deletes, if that is not its own span. */
export type Reading = Span & { filter: SearchFilter; cut?: Span };

const MOST_WORDS = 5;

/** The longest run of words from `first` on that `read` understands; `next` is the word after it. */
export function longestPhrase(
  text: string,
  words: readonly Word[],
  first: number,
  read: (phrase: string) => SearchFilter | null,
): (Reading & { next: number }) | null {
  const run = words.slice(first, first + MOST_WORDS);
  const start = run[0]?.start ?? 0;
  for (let last = run.pop(); last; last = run.pop()) {
    const filter = read(text.slice(start, last.end));
    if (filter) return { filter, start, end: last.end, next: first + run.length + 1 };
  }
  return null;
}

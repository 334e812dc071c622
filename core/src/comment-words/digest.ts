import type { CommentFacts } from '../comment';
import { indexedWords, isUnspaced, writtenWords } from '../search/words';
import { fold } from '../text';

/** With `LONGEST_DIGEST`, this keeps a document of digests under half of Firestore's 1 MiB. */
export const DIGESTS_A_DOCUMENT = 250;
const LONGEST_DIGEST = 600;

/** As much of a comment as finding it takes. */
export type Digest = { id: string; createdAt: number; isAnswered: boolean; words: string };

function termsOf(text: string): string[] {
  return [...indexedWords(text), ...new Set(text.match(/\p{Extended_Pictographic}/gu))];
}

/** One string, which Firestore stores and decodes far faster than a map. */
export function packDigest({ createdAt, kind, answerIds, text }: CommentFacts): string {
  const isAnswered = kind === 'question' && answerIds.length > 0;
  // Text without spaces stays whole, which is far shorter than its pairs of characters.
  const runs = writtenWords(fold(text)).filter((word) => [...word.text].some(isUnspaced));
  const words = [
    ...termsOf(text).filter((term) => !isUnspaced(term)),
    ...runs.map((run) => run.text),
  ];
  const packed = `${createdAt}|${Number(isAnswered)}| ${words.join(' ')}`;
  return [...packed].slice(0, LONGEST_DIGEST).join('');
}

export function unpackDigest(id: string, packed: string): Digest {
  const [createdAt, isAnswered, words = ''] = packed.split('|');
  return { id, createdAt: Number(createdAt), isAnswered: isAnswered === '1', words };
}

type Position = Pick<Digest, 'id' | 'createdAt'>;

export function newestFirst(first: Position, second: Position): number {
  return second.createdAt - first.createdAt || second.id.localeCompare(first.id, 'en');
}

/** Those in which each word of the search starts a word, newest first. */
export function digestsMatching(digests: readonly Digest[], search: string): Digest[] {
  const starts = termsOf(search).map((term) => (isUnspaced(term) ? term : ` ${term}`));
  if (starts.length === 0) return [];
  return digests
    .filter(({ words }) => starts.every((start) => words.includes(start)))
    .sort(newestFirst);
}

import { lookUpWord, type Word } from './lexicon';

export type Token = {
  word: Word;
  start: number;
  end: number;
  /** Only spaces, hyphens or quotation marks lie between it and the word before. */
  joined: boolean;
};

/** A run of tokens, by their indexes. */
export type Span = { first: number; last: number };

type CharacterKind = 'letter' | 'joiner' | 'symbol' | 'break';

const LETTER = /[\p{L}\p{M}\u00ad\u200c\u200d]/u;
const JOINER = /[\p{Zs}\p{Cf}\t'"‘’“”®™\u2010\u2011-]/u;
// Emoji count as words, unknown ones, since 🥜 may be all that a line says about peanuts.
const SYMBOL = /[&\ud800-\udbff]/;
const POSSESSIVE = /^['’]s(?!\p{L})/iu;

const kinds: (CharacterKind | undefined)[] = new Array<undefined>(0x700);

function kindAt(text: string, index: number): CharacterKind {
  return (kinds[text.charCodeAt(index)] ??= classify(text.charAt(index)));
}

function classify(character: string): CharacterKind {
  if (LETTER.test(character)) return 'letter';
  if (JOINER.test(character)) return 'joiner';
  return SYMBOL.test(character) ? 'symbol' : 'break';
}

function wordEnd(text: string, start: number): number {
  let end = start + 1;
  while (end < text.length && kindAt(text, end) === 'letter') end++;
  const next = text.charAt(end);
  return (next === "'" || next === '’') && POSSESSIVE.test(text.slice(end, end + 3))
    ? end + 2
    : end;
}

/** The dots of "c.à.soupe". */
function isInAbbreviation(text: string, index: number, before?: Token): boolean {
  const followsInitial = before?.end === index && before.word.key.length === 1;
  return text[index] === '.' && followsInitial && LETTER.test(text.charAt(index + 1));
}

/** The words of a text. Digits are not part of a word, so "200g" gives "g". */
export function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  let joined = false;
  for (let start = 0; start < text.length;) {
    const kind = kindAt(text, start);
    const end = kind === 'letter' ? wordEnd(text, start) : start + 1;
    if (kind === 'break') joined &&= isInAbbreviation(text, start, tokens.at(-1));
    else if (kind !== 'joiner') {
      const word = lookUpWord(text.slice(start, end));
      // "حليب ولوز" is milk and almonds, not almond milk.
      tokens.push({ word, start, end, joined: joined && !word.linked });
      joined = true;
    } else if (text[start] === '-' && text[start - 1] === ' ') joined = false;
    start = end;
  }
  return tokens;
}

export function keyAt(tokens: readonly Token[], index: number): string {
  return index < 0 ? '' : (tokens[index]?.word.key ?? '');
}

/** What lies between a token and the one before it. */
export function gapBefore(text: string, tokens: readonly Token[], index: number): string {
  return text.slice(tokens[index - 1]?.end ?? 0, tokens[index]?.start).trim();
}

export function singulars(tokens: readonly Token[]): string[] {
  return tokens.map(({ word }) => word.forms.at(-1)?.key ?? word.key);
}

/** How many of a text's words some list here has, for telling whether its language can be read. */
export function wordsKnown(text: string): { known: number; all: number } {
  const words = tokenise(text).filter(({ word }) => /^\p{L}{2}/u.test(word.key));
  return { known: words.filter(({ word }) => word.isListed).length, all: words.length };
}

/** For each token, the span that it lies in. */
export function byToken<T extends Span>(length: number, spans: readonly T[]): (T | null)[] {
  const owners = new Array<T | null>(length).fill(null);
  for (const span of spans) owners.fill(span, span.first, span.last + 1);
  return owners;
}

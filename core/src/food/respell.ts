import { Spellings } from '../text/spellings';
import { IN } from './language-set';
import { lazy } from './lazy';
import { foodNameTree, latinWords, lookUpWord, type Word } from './lexicon';
import { foodTraits } from './relations';
import type { Token } from './tokens';

const SHORTEST_PART = 3;
const SHORTEST_SLIP = 5;
/** From this length on, a word one slip from a food is hardly ever another real word. */
const LONG_WORD = 7;
const DERIVED = /(?:y|ed|ing|ish|less|ful)$/;

const spellings = lazy(() => new Spellings(latinWords()));

const isKnown = ({ knownIn }: Word): boolean => knownIn !== 0;

function hasTraits({ forms }: Word): boolean {
  return forms.some(({ key }) =>
    foodNameTree()
      .next?.get(key)
      ?.entries?.some(({ id }) => foodTraits(id).certain !== 0),
  );
}

/** Without doubled letters and inner vowels, which is how a long word is usually misspelt. */
function outline(key: string): string {
  return key.replace(/(.)\1/g, '$1').replace(/\B[aeiouy]+\B/g, '*');
}

/** The known word that is one slip away. Of several, one that someone may need to avoid. */
function respelled({ key }: Word, onlySurely: boolean): Word | undefined {
  if (key.length < SHORTEST_SLIP) return undefined;
  const near = [key, key.replace(/e?s$/, ''), key.replace(/s$/, '')]
    .filter((form) => form.length >= SHORTEST_SLIP)
    .flatMap((form) =>
      spellings()
        .near(form, 1)
        // One changed letter turns many a short word into another: perch, peach.
        .filter((other) => other.length !== form.length || form.length > SHORTEST_SLIP)
        // A letter added at the end is an ending, unless it repeats the last: creamy, batteries.
        .filter((other) => !form.startsWith(other) || /(.)\1$/.test(form))
        .filter(
          (other) => other[0] === key[0] && (!onlySurely || outline(other) === outline(form)),
        ),
    )
    .map(lookUpWord)
    // Among the short words of four languages, nearly anything has a neighbour.
    .filter(
      (word) =>
        key.length >= LONG_WORD || word.knownIn & IN.en || outline(word.key) === outline(key),
    );
  return near.find(hasTraits) ?? near.find(({ isName }) => isName) ?? near[0];
}

/** "Porkchops" as two known words. A fish is a fish whatever comes before it. */
function split({ key }: Word): Word[] | undefined {
  for (let at = key.length - SHORTEST_PART; at >= SHORTEST_PART; at--) {
    const parts = [key.slice(0, at), key.slice(at)].map(lookUpWord);
    const [first, second] = parts;
    if (!first || !second || !(isKnown(first) && second.isListed)) continue;
    if (second.isName || (first.isName && second.key.length > SHORTEST_PART)) return parts;
  }
  return /^(?!self|ro?[au]f|dwar).{3,}fish$/.test(key) ? [lookUpWord('fish')] : undefined;
}

function mended(token: Token, onlySurely: boolean): Token[] {
  const { word } = token;
  if (word.isListed || !/^[a-z]+$/.test(word.key)) return [token];
  const parts = split(word);
  const near = respelled(word, onlySurely);
  // "Wallnuts" are walnuts, and not wall nuts.
  const words = near && (near.isName || !parts) ? [near] : (parts ?? [word]);
  return words.map((each, at) => ({ ...token, word: each, joined: at > 0 || token.joined }));
}

/** Reads the words at these indexes as the compounds or misspellings that they may be. */
export function withWordsMended(tokens: readonly Token[], indexes: readonly number[]): Token[] {
  return tokens.flatMap((token, at) => (indexes.includes(at) ? mended(token, false) : token));
}

/**
 * Reads long unknown words so, wherever they stand. Running text is full of words that no list
 * here holds, so `onlySurely` takes just those that sound like a food.
 */
export function withLongWordsMended(tokens: Token[], { onlySurely = false } = {}): Token[] {
  const isLong = ({ word }: Token, at: number): boolean =>
    !word.isListed &&
    word.key.length >= LONG_WORD &&
    !DERIVED.test(word.key) &&
    !namesVariety(tokens[at + 1]);
  if (!tokens.some(isLong)) return tokens;
  return tokens.flatMap((token, at) => (isLong(token, at) ? mended(token, onlySurely) : token));
}

/** Honeycrisp apples hold no honey. */
function namesVariety(next?: Token): boolean {
  return !!next?.joined && next.word.isName && !hasTraits(next.word);
}

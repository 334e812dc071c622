import { Spellings } from '../text/spellings';
import { IN } from './language-set';
import { lazy } from './lazy';
import { foodNameTree, latinWords, lookUpWord, type Word } from './lexicon';
import { isPart } from './parts';
import { foodTraits } from './relations';
import type { Token } from './tokens';

const SHORTEST_PART = 3;
const SHORTEST_SLIP = 5;
/** From this length on, a word that sounds like a food is seldom another real word. */
const LONG_WORD = 7;
/** Running text has many more real words, so there other vowels must wait for this length. */
const VERY_LONG_WORD = 10;
const DERIVED = /(?:y|ed|ing|ish|less|ful)$/;

const undoubled = (key: string): string => key.replace(/(.)\1/g, '$1');

/** What is left of a word when the letters that people get wrong are taken alike. */
function soundsOf(key: string): [spelt: string, withAnyVowels: string] {
  const spelt = undoubled(key.replace(/c(?=[ei])|z/g, 's'));
  return [spelt, spelt.replace(/(?!^)[aeiouy]+(?!$)/g, '*')];
}

const spellings = lazy(() => new Spellings(latinWords()));
const namesBySound = lazy(() => {
  const names = latinWords().filter((key) => foodNameTree().next?.get(key)?.entries);
  return new Map(names.reverse().flatMap((key) => soundsOf(key).map((sound) => [sound, key])));
});

function hasTraits({ forms }: Word): boolean {
  return forms.some(({ key }) =>
    foodNameTree()
      .next?.get(key)
      ?.entries?.some(({ id }) => foodTraits(id).certain !== 0),
  );
}

function slipsOf(form: string): string[] {
  if (form.length < SHORTEST_SLIP) return [];
  return spellings()
    .near(form, 1)
    .filter(
      (other) =>
        other[0] === form[0] &&
        // One changed letter turns many a short word into another: perch, peach.
        (other.length !== form.length || form.length > SHORTEST_SLIP || isSwap(form, other)) &&
        // A letter added at the end is an ending, unless it repeats the last: creamy, batteries.
        (!form.startsWith(other) || undoubled(form) === undoubled(other)),
    );
}

function isSwap(first: string, second: string): boolean {
  return [...first].sort().join() === [...second].sort().join();
}

/** How readily a word is taken for another: where a food must stand, elsewhere in a line, or in prose. */
type Setting = 'food' | 'line' | 'prose';

const isEnglishName = ({ forms }: Word): boolean =>
  forms.some(({ key }) =>
    foodNameTree()
      .next?.get(key)
      ?.entries?.some(({ language }) => language & IN.en),
  );

/** The known word that is meant. Of several, one that someone may need to avoid. */
function respelled({ key }: Word, setting: Setting): Word | undefined {
  const forms = [...new Set([key, key.replace(/s$/, ''), key.replace(/es$/, '')])];
  const alike = forms.flatMap((form) => {
    const [spelt, withAnyVowels] = soundsOf(form);
    const isLong = form.length >= (setting === 'prose' ? VERY_LONG_WORD : LONG_WORD);
    const name = namesBySound().get(spelt) ?? (isLong && namesBySound().get(withAnyVowels));
    const isClose = name && spellings().near(form, 2).concat(undoubled(form)).includes(name);
    return isClose && (setting === 'food' || name.length >= SHORTEST_SLIP) ? name : [];
  });
  const takesSlips = setting === 'food' || (setting === 'line' && key.length >= VERY_LONG_WORD);
  const near = [
    ...alike.map(lookUpWord),
    ...(takesSlips ? forms.flatMap(slipsOf) : [])
      .map(lookUpWord)
      // Among the short words of four languages, nearly anything has a neighbour.
      .filter(({ knownIn }) => key.length >= LONG_WORD || knownIn & IN.en),
  ];
  return near.find(hasTraits) ?? near.find(({ isName }) => isName) ?? near[0];
}

/** "Porkchops" as two words. Where a food must stand, a fish is a fish whatever comes before it. */
function split({ key }: Word, setting: Setting): Word[] | undefined {
  for (let at = key.length - SHORTEST_PART; at >= SHORTEST_PART; at--) {
    const [first, second] = [lookUpWord(key.slice(0, at)), lookUpWord(key.slice(at))];
    const isFoodOrCut = isEnglishName(second) || isPart(second);
    const startsWell = isEnglishName(first) || (setting === 'food' && first.harmlessIn & IN.en);
    if (startsWell && isFoodOrCut && first.forms.length === 1) return [first, second];
  }
  return setting === 'food' && /...fish$/.test(key) ? [lookUpWord('fish')] : undefined;
}

/** Honeycrisp apples hold no honey. */
function namesVariety(next?: Token): boolean {
  return !!next?.joined && next.word.isName && !hasTraits(next.word);
}

type Readings = { parts?: Word[]; near?: Word };
const remembered = new WeakMap<Word, Partial<Record<Setting, Readings>>>();

function readingsOf(word: Word, setting: Setting): Readings {
  const known = remembered.get(word) ?? {};
  remembered.set(word, known);
  return (known[setting] ??= { parts: split(word, setting), near: respelled(word, setting) });
}

function mended(token: Token, next: Token | undefined, setting: Setting): Token[] {
  const { word } = token;
  if (word.isListed || !/^[a-z]{4,}$/.test(word.key)) return [token];
  const readings = readingsOf(word, setting);
  const parts = setting !== 'food' && namesVariety(next) ? undefined : readings.parts;
  const { near } = readings;
  // "Wallnuts" are walnuts, and not wall nuts.
  const words = near && (near.isName || !parts) ? [near] : (parts ?? [word]);
  return words.map((each, at) => ({ ...token, word: each, joined: at > 0 || token.joined }));
}

/** Reads the words at these indexes, which stand for foods, as compounds or misspellings. */
export function withWordsMended(tokens: readonly Token[], indexes: readonly number[]): Token[] {
  const chosen = new Set(indexes);
  return tokens.flatMap((token, at) =>
    chosen.has(at) ? mended(token, tokens[at + 1], 'food') : token,
  );
}

/**
 * Reads long unknown words so wherever they stand, but more warily: most are ordinary words that
 * no list here holds, and peasant bread has no pheasant.
 */
export function withLongWordsMended(tokens: Token[], setting: 'line' | 'prose'): Token[] {
  const isLong = ({ word }: Token): boolean =>
    !word.isListed && word.key.length >= LONG_WORD && !DERIVED.test(word.key);
  if (!tokens.some(isLong)) return tokens;
  return tokens.flatMap((token, at) =>
    isLong(token) ? mended(token, tokens[at + 1], setting) : token,
  );
}

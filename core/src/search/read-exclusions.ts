import { dietNamed } from '../diet';
import { exclusionsNamed } from '../diet-check';
import { foodNamed } from '../food';
import type { Language } from '../language';
import { fold } from '../text';
import { AND, OR, WITHOUT, wordSet } from '../words';
import type { SearchFilter } from './filter';
import { allergenNamed } from './lexicon';
import { longestPhrase, type Reading } from './read-phrase';
import { isMinorWord, phraseKey, type Word } from './words';

// Matched against phrase keys.
const REFUSES = wordSet(
  `with_out w_o excluding free_of free_from allergic_to libre_de libres_de
  من_دون من_غير خال_من خالي_من خاليه_من`,
  WITHOUT,
);
/** These refuse only a food. Before anything else they are part of a name: no-knead, no bake. */
const NO = wordSet('no not except minus nada_de excepto pas pas_de sauf لا عدا ما_عدا');
const QUANTIFIER = /^(?:any|all|the|added|de)$/;
const CONJUNCTION = wordSet('nor ni ولا', AND, OR);
const JOINED_AND = /^و../;
const LIST_MARK = /[,،&/]/;
const FREE = /^(?:free|allergy)$/;
/** "Chicken free range" and "cake free of nuts" refuse neither chicken nor cake. */
const AFTER_ANOTHER_FREE = /^(?:range|of|from)$/;
/** Not any food: seedless grapes and boneless chicken refuse nothing. */
const ONE_WORD =
  /^(egg|meat|flour|sugar|butter|milk|cheese|nut|peanut|oil|yeast|wheat|gluten|dairy|soy|fish)(?:less|free)$/;
/** Every wording of an exclusion has one of these, once folded. Most texts have none. */
const SIGN_OF_EXCLUSION =
  /(?:^|\s)-|(?:free|less)\b|\b(?:without|out|w|excluding|except|excepto|minus|allerg(?:y|ic)|not?|nada|sin|libres?|sans|pas|sauf)\b|دون|لا|غير|خال|عدا/;
const LONGEST_NAME = 3;

function namedExclusion(name: string, language: Language): SearchFilter | null {
  // Gluten and dairy are no single food, and a chip names them best as a diet.
  const diet = ['without', 'sin', 'sans', 'بدون']
    .map((without) => dietNamed(`${without} ${name}`))
    .find((id) => id === 'gluten-free' || id === 'dairy-free');
  if (diet) return { kind: 'diet', value: diet };
  const food = foodNamed(name, language);
  const value = food ?? allergenNamed(name);
  if (!food && value === 'milk') return { kind: 'diet', value: 'dairy-free' };
  if (value) return { kind: 'without', value };
  return JOINED_AND.test(name) ? namedExclusion(name.slice(1), language) : null;
}

/** The food whose name starts at a word, or that one word if the food check can make it out. */
function readItem(
  text: string,
  words: Word[],
  first: number,
  language: Language,
): (Reading & { next: number }) | null {
  const named = longestPhrase(text, words, first, (name) => namedExclusion(name, language));
  const word = words[first];
  if (named || !word || isMinorWord(phraseKey(word.text))) return named;
  const [{ kind = 'words' } = {}] = exclusionsNamed(word.text, language);
  if (kind !== 'food' && kind !== 'allergen') return null;
  const { start, end } = word;
  return { filter: { kind: 'without', value: word.text }, start, end, next: first + 1 };
}

/** "peanuts, cashews or sesame" */
function readList(text: string, words: Word[], first: number, language: Language): Reading[] {
  const item = readItem(text, words, first, language);
  return item ? [item, ...readRestOfList(text, words, item.next, language)] : [];
}

function readRestOfList(text: string, words: Word[], next: number, language: Language): Reading[] {
  const word = words[next];
  if (!word) return [];
  if (CONJUNCTION.has(phraseKey(word.text))) return readList(text, words, next + 1, language);
  const gap = text.slice(words[next - 1]?.end, word.start);
  return LIST_MARK.test(gap) || JOINED_AND.test(word.text)
    ? readList(text, words, next, language)
    : [];
}

/** "without peanuts or sesame" */
function readNegated(text: string, words: Word[], at: number, language: Language): Reading[] {
  const [key = '', ...following] = words.slice(at, at + 3).map((word) => phraseKey(word.text));
  const pair = `${key}_${following[0]}`;
  const length = REFUSES.has(pair) || NO.has(pair) ? 2 : 1;
  const isFirm = REFUSES.has(length === 2 ? pair : key);
  if (length === 1 && !isFirm && !NO.has(key)) return [];
  const first = at + length + (QUANTIFIER.test(following[length - 1] ?? '') ? 1 : 0);
  const items = readList(text, words, first, language);
  const word = words[first];
  if (items.length === 0 && isFirm && word && !isMinorWord(phraseKey(word.text))) {
    items.push(
      { filter: { kind: 'without', value: word.text }, start: word.start, end: word.end },
      ...readRestOfList(text, words, first + 1, language),
    );
  }
  // Removing one item of a list must leave the "without" for the others.
  return items.map(({ filter, start, end }, position) => {
    const previous = items[position - 1];
    if (previous) return { filter, start, end, cut: { start: previous.end, end } };
    const cut = items[1] && { start, end: items[1].start };
    return { filter, start: words[at]?.start ?? start, end, cut };
  });
}

/** A diet keeps its own name on the chip. It refuses the same. */
function asFreeOf(item: Reading, text: string): SearchFilter {
  const diet = dietNamed(`${text.slice(item.start, item.end)} free`);
  return diet ? { kind: 'diet', value: diet } : item.filter;
}

/** The food whose name ends just before a word, and the word with which that name starts. */
function itemBefore(
  text: string,
  words: Word[],
  next: number,
  language: Language,
): (Reading & { first: number }) | null {
  const before = words.slice(0, next);
  for (let first = Math.max(0, next - LONGEST_NAME); first < next; first += 1) {
    const item = readItem(text, before, first, language);
    if (item?.next === next) return { ...item, first };
  }
  return null;
}

/** In "chicken and egg free" the chicken may be wanted, so only what labels name is joined. */
function isOnLabels(name: string): boolean {
  return allergenNamed(name) !== null || ONE_WORD.test(`${phraseKey(name)}free`);
}

/** "peanut-free", "gluten and dairy free" */
function readFreeOf(text: string, words: Word[], at: number, language: Language): Reading[] {
  const [free, following] = words.slice(at, at + 2);
  if (!free || !FREE.test(phraseKey(free.text))) return [];
  if (AFTER_ANOTHER_FREE.test(phraseKey(following?.text ?? ''))) return [];
  let later = itemBefore(text, words, at, language);
  if (!later) return [];
  const last: Reading = { filter: asFreeOf(later, text), start: later.start, end: free.end };
  const items = [last];
  for (;;) {
    const isJoined: boolean = CONJUNCTION.has(phraseKey(words[later.first - 1]?.text ?? ''));
    const item = itemBefore(text, words, later.first - (isJoined ? 1 : 0), language);
    if (!item || !isOnLabels(text.slice(item.start, item.end))) return items;
    if (!isJoined && !LIST_MARK.test(text.slice(item.end, later.start))) return items;
    const { start, end } = item;
    // Removing one item of a list must leave the "free" for the others.
    last.cut ??= { start: end, end: words[at - 1]?.end ?? end };
    items.push({ filter: asFreeOf(item, text), start, end, cut: { start, end: later.start } });
    later = item;
  }
}

/** "eggless" */
function readOneWord(word: Word, language: Language): Reading[] {
  const name = ONE_WORD.exec(phraseKey(word.text))?.[1];
  const diet = name && dietNamed(word.text);
  const filter = diet
    ? ({ kind: 'diet', value: diet } as const)
    : name && namedExclusion(name, language);
  return filter ? [{ filter, start: word.start, end: word.end }] : [];
}

/** "-mint" */
function readMinus(text: string, words: Word[], at: number, language: Language): Reading[] {
  if (!/(?:^|\s)-$/.test(text.slice(0, words[at]?.start))) return [];
  const item = readItem(text, words, at, language);
  return item ? [{ ...item, start: item.start - 1 }] : [];
}

/** Every way of refusing a food in typed text. Of two readings that overlap, the first holds. */
export function readExclusions(text: string, words: Word[], language: Language): Reading[] {
  if (!SIGN_OF_EXCLUSION.test(fold(text))) return [];
  return words.flatMap((word, at) => [
    ...readNegated(text, words, at, language),
    ...readMinus(text, words, at, language),
    ...readFreeOf(text, words, at, language),
    ...readOneWord(word, language),
  ]);
}

import { LANGUAGES, type Language } from '../language';
import { EQUIPMENT } from './data/equipment';
import { IN, type LanguageSet } from './language-set';
import { lazy } from './lazy';
import { addPhrase, type PhraseTree } from './phrase-tree';
import { allFoods, type FoodId } from './vocabulary';
import { ARABIC, phraseKeys, wordForms, wordKey, type WordForm } from './word-forms';
import {
  CUES,
  FALSE_FRIENDS,
  HARMLESS_WORDS,
  HIDING,
  IDIOMS,
  PARTS,
  PLAIN_MIXTURES,
  QUALIFIERS,
} from './words';

export type FoodName = { id: FoodId; language: LanguageSet; spelling: string };

/** The id of an idiom. Idioms compete with names, so that "cuillère à café" holds no coffee. */
export const NO_FOOD: FoodId = '-';
/** The id of a piece of equipment, which competes with names in the same way. */
export const TOOL: FoodId = '-tool';

export function isFood(id: FoodId): boolean {
  return id !== NO_FOOD && id !== TOOL;
}

export type Word = {
  /** In lower case, with its accents. */
  spelling: string;
  /** Folded, and without Arabic clitics. */
  key: string;
  forms: WordForm[];
  /** Languages that have this word, in a food's name or otherwise. */
  knownIn: LanguageSet;
  /** Some list has it, if only as a part of a food, which belongs to no language. */
  isListed: boolean;
  /** Languages in which it is a unit, size, preparation or other word that adds no food. */
  harmlessIn: LanguageSet;
  /** Languages in which it has an everyday meaning that is not a food's name. */
  ordinaryIn: LanguageSet;
  /** It is a whole name in some language. */
  isName: boolean;
  /** Starts with Arabic "and", "with" or "for", and so starts a new item. */
  linked: boolean;
};

type WordList = Map<string, LanguageSet>;

const REMEMBERED_WORDS = 30_000;
const LONGEST_WORD = 40;

function note(list: WordList, key: string, language: LanguageSet): void {
  list.set(key, (list.get(key) ?? 0) | language);
}

type Lexicon = { names: PhraseTree<FoodName> } & Record<
  'known' | 'harmless' | 'falseFriends',
  WordList
>;

function withLanguage(lists: Lexicon, code: Language): Lexicon {
  const { names, known, harmless, falseFriends } = lists;
  const language = IN[code];
  const addName = (id: FoodId, name: string): void => {
    const keys = phraseKeys(name);
    addPhrase(names, keys, { id, language, spelling: name.toLowerCase() });
    keys.forEach((key) => note(known, key, language));
  };
  const addWords = (list: WordList, words: string): void =>
    phraseKeys(words).forEach((key) => {
      note(list, key, language);
      note(known, key, language);
    });
  allFoods().forEach((food) => food.names[code].forEach((name) => addName(food.id, name)));
  for (const idiom of IDIOMS[code].split(/,\s+/)) addName(NO_FOOD, idiom);
  for (const tool of EQUIPMENT[code].split(/,\s+/)) addName(TOOL, tool);
  addWords(harmless, HARMLESS_WORDS[code]);
  addWords(falseFriends, FALSE_FRIENDS[code]);
  for (const { phrases } of QUALIFIERS) addWords(known, phrases[code].replace(/, /g, ' '));
  return lists;
}

const lexicon = lazy(() => {
  const lists: Lexicon = {
    names: {},
    known: new Map(),
    harmless: new Map(),
    falseFriends: new Map(),
  };
  // Listed in no language, so that their plurals are found and they cast no vote.
  for (const { words } of PARTS) for (const key of phraseKeys(words)) note(lists.known, key, 0);
  const cues = Object.values(CUES).flatMap(({ en }) => phraseKeys(en.replace(/,/g, ' ')));
  for (const key of [...HIDING, ...PLAIN_MIXTURES, ...cues]) note(lists.known, key, 0);
  return LANGUAGES.filter((code) => code !== 'ar').reduce(withLanguage, lists);
});
/** Arabic shares no word with the others and is the slowest to fold, so it waits for its first word. */
const lexiconWithArabic = lazy(() => withLanguage(lexicon(), 'ar'));

export function foodNameTree(): PhraseTree<FoodName> {
  return lexicon().names;
}

/** Every listed word of the Latin alphabet. */
export function latinWords(): string[] {
  return [...lexicon().known.keys()].filter((key) => !ARABIC.test(key));
}

function describe(typed: string): Word {
  const folded = wordKey(typed);
  const { names, known, harmless, falseFriends } = ARABIC.test(folded)
    ? lexiconWithArabic()
    : lexicon();
  const forms = wordForms(folded, (key) => known.has(key));
  const key = forms[0]?.key ?? folded;
  const listedIn = (list: WordList): LanguageSet =>
    forms.reduce((set, form) => set | ((list.get(form.key) ?? 0) & form.languages), 0);
  return {
    spelling: typed.toLowerCase().normalize('NFC'),
    key,
    forms,
    knownIn: listedIn(known),
    isListed: forms.some((form) => known.has(form.key)),
    harmlessIn: listedIn(harmless),
    ordinaryIn: listedIn(harmless) | listedIn(falseFriends),
    isName: forms.some((form) => names.next?.get(form.key)?.entries),
    linked: /^[وبل]/.test(folded) && !folded.startsWith(key.slice(0, 2)),
  };
}

const words = new Map<string, Word>();

/** Recipes repeat a few thousand words, so each is folded and analysed once. */
export function lookUpWord(typed: string): Word {
  const clipped = typed.length > LONGEST_WORD ? typed.slice(0, LONGEST_WORD) : typed;
  let word = words.get(clipped);
  if (!word) {
    if (words.size >= REMEMBERED_WORDS) words.clear();
    words.set(clipped, (word = describe(clipped)));
  }
  return word;
}

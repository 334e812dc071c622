import { LANGUAGES } from '../language';
import { IN, type LanguageSet } from './language-set';
import { lazy } from './lazy';
import { addPhrase, type PhraseTree } from './phrase-tree';
import { allFoods, type FoodId } from './vocabulary';
import { phraseKeys, wordForms, wordKey, type WordForm } from './word-forms';
import { FALSE_FRIENDS, HARMLESS_WORDS, IDIOMS, PARTS, QUALIFIERS } from './words';

export type FoodName = { id: FoodId; language: LanguageSet; spelling: string };

/** The id of an idiom. Idioms compete with names, so that "cuillère à café" holds no coffee. */
export const NO_FOOD: FoodId = '-';

export type Word = {
  /** In lower case, with its accents. */
  spelling: string;
  /** Folded, and without Arabic clitics. */
  key: string;
  forms: WordForm[];
  /** Languages that have this word, in a food's name or otherwise. */
  knownIn: LanguageSet;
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

const lexicon = lazy(() => {
  const names: PhraseTree<FoodName> = {};
  const known: WordList = new Map();
  const harmless: WordList = new Map();
  const falseFriends: WordList = new Map();
  for (const code of LANGUAGES) {
    const language = IN[code];
    const addName = (id: FoodId, name: string): void => {
      const keys = phraseKeys(name);
      addPhrase(names, keys, { id, language, spelling: name.toLowerCase() });
      for (const key of keys) note(known, key, language);
    };
    for (const food of allFoods()) for (const name of food.names[code]) addName(food.id, name);
    for (const idiom of IDIOMS[code].split(/,\s+/)) addName(NO_FOOD, idiom);
    for (const [list, words] of [
      [harmless, HARMLESS_WORDS],
      [falseFriends, FALSE_FRIENDS],
    ] as const) {
      for (const key of phraseKeys(words[code])) {
        note(list, key, language);
        note(known, key, language);
      }
    }
    for (const { phrases } of QUALIFIERS)
      for (const key of phrases[code].split(', ').flatMap(phraseKeys)) note(known, key, language);
  }
  // Listed in no language, so that their plurals are found and they cast no vote.
  for (const { words } of PARTS) for (const key of phraseKeys(words)) note(known, key, 0);
  return { names, known, harmless, falseFriends };
});

export function foodNameTree(): PhraseTree<FoodName> {
  return lexicon().names;
}

function describe(typed: string): Word {
  const { names, known, harmless, falseFriends } = lexicon();
  const folded = wordKey(typed);
  const forms = wordForms(folded, (key) => known.has(key));
  const key = forms[0]?.key ?? folded;
  const listedIn = (list: WordList): LanguageSet =>
    forms.reduce((set, form) => set | ((list.get(form.key) ?? 0) & form.languages), 0);
  return {
    spelling: typed.toLowerCase().normalize('NFC'),
    key,
    forms,
    knownIn: listedIn(known),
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

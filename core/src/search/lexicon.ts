import { CUISINE_IDS, cuisineName } from '../cuisine';
import { DIET_IDS, dietName } from '../diet';
import { ALLERGEN_IDS, allergenName, allFoods, foodNames, type AllergenId } from '../food';
import { lazy, remembered } from '../food/lazy';
import { LANGUAGES, type Language } from '../language';
import { nameLookup } from '../text/name-lookup';
import { DISH_NAMES } from './dish-names';
import { KITCHEN_WORDS } from './dish-words';
import { isArabic, phraseKey, wordsIn } from './words';

/** A name that the app knows whatever the index holds, so that using it reveals nothing. */
export type KnownName = {
  kind: 'food' | 'cuisine' | 'diet';
  id: string;
  label: string;
  key: string;
};

const namesIn = remembered((language: Language): KnownName[] => {
  const named = (kind: KnownName['kind'], id: string, label: string): KnownName => ({
    kind,
    id,
    label,
    key: phraseKey(label),
  });
  return [
    ...DIET_IDS.map((id) => named('diet', id, dietName(id, language))),
    ...CUISINE_IDS.map((id) => named('cuisine', id, cuisineName(id, language))),
    ...allFoods().flatMap(({ id }) =>
      foodNames(id, language).map((label) => named('food', id, label)),
    ),
  ];
});

const GROUPING_LETTERS = 3;

const namesByStart = remembered((language: Language) => {
  const groups = new Map<string, KnownName[]>();
  for (const name of namesIn(language)) {
    for (let letters = Math.min(GROUPING_LETTERS, name.key.length); letters > 0; letters -= 1) {
      const start = name.key.slice(0, letters);
      const group = groups.get(start) ?? [];
      group.push(name);
      groups.set(start, group);
    }
  }
  return groups;
});

/** Names that start with a phrase key, in the languages that this person is likely to type. */
export function namesStarting(key: string, language: Language): KnownName[] {
  const starting = (each: Language): KnownName[] =>
    namesByStart(each)
      .get(key.slice(0, GROUPING_LETTERS))
      ?.filter((name) => name.key.startsWith(key)) ?? [];
  if (isArabic(key)) return starting('ar');
  return language === 'en' ? starting('en') : [...starting(language), ...starting('en')];
}

/** Names in which a later word starts with the key: "olive oil" for "oil". */
export function namesWithWord(key: string, language: Language): KnownName[] {
  return namesIn(isArabic(key) ? 'ar' : language).filter((name) => name.key.includes(`_${key}`));
}

/** Every word of every known name, with the way it is written. */
export const knownWords = lazy((): ReadonlyMap<string, string> => {
  const spellings = new Map<string, string>();
  const labels = LANGUAGES.flatMap(namesIn).map(({ label }) => label);
  for (const label of [...labels, KITCHEN_WORDS, DISH_NAMES, 'without']) {
    for (const { text, start, end } of wordsIn(label)) {
      if (!spellings.has(text)) spellings.set(text, label.slice(start, end).toLowerCase());
    }
  }
  return spellings;
});

const DAIRY_NAMES =
  'dairy,dairy products,lactose,lácteos,lactosa,produits laitiers,laitages,ألبان,منتجات الألبان,لاكتوز'.split(
    ',',
  );

export const allergenNamed: (text: string) => AllergenId | null = nameLookup(
  ALLERGEN_IDS,
  (id) => [
    id,
    ...LANGUAGES.map((language) => allergenName(id, language)),
    ...(id === 'milk' ? DAIRY_NAMES : []),
  ],
  '',
);

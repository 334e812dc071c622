// "Luke Smith chicken" asks for that cook's chicken, and "chicken tikka masala" for nobody's.
import { mayBeReal } from './dictionary';
import type { SearchDocument } from './document';
import { knownWords } from './lexicon';
import { anyDish, match, type Match } from './match';
import { postingsOf, type Scope } from './pattern';
import type { SearchQuery } from './query';
import { LAST_PLACE, PLACE, PLACE_BITS, SIGN, signed } from './terms';
import { indexedWords, isMinorWord, overlaps, wordsIn, type Span, type Word } from './words';

/** A name that was read from the text as a filter. */
export type NamedCreators<Document> = {
  /** As typed, with its "by". */
  text: string;
  creators: Document[];
  /** The search for the rest of the text among what they posted. */
  query: SearchQuery;
};

/** `witnesses` are the documents because of which a name was read, or was not. */
type NameReading<Document> = { named: NamedCreators<Document> | null; witnesses: Document[] };

const LONGEST_NAME = 6;
const MOST_TRIES = 4;
const MOST_NAMESAKES = 3;

// Folded. The first kind introduces only people, and the second also foods.
const BEFORE_PERSON = new Set(['by', 'par', 'por', 'chef', 'cheffe', 'شيف', 'بواسطه', 'تقديم']);
const BEFORE_ANYTHING = new Set(['from', 'de', 'del', 'du', 'من', 'طريقه', 'علي']);
const POSSESSIVE = /^d['’]|['’]s$/i;

function documentsWith<Document extends SearchDocument>(
  { index, allowed }: Scope<Document>,
  terms: string[],
  isWanted: (place: number) => boolean,
  most = Infinity,
): Document[] {
  const found: Document[] = [];
  for (const postings of postingsOf(
    index,
    terms.map((term) => [term]),
  )) {
    for (const posting of postings) {
      const document = isWanted(posting & LAST_PLACE) && index.slots[posting >> PLACE_BITS];
      if (document && allowed(document) && found.push(document) >= most) return found;
    }
  }
  return found;
}

/** A run of words that may be a name. Its span takes in the "by" before it. */
type Candidate = Span & {
  name: string[];
  /** What sets it apart as a person: a word such as "by", a possessive, or a weaker "de". */
  mark: 'introduced' | 'owner' | 'linked' | null;
  /** It has a word that is no food, dish or filler. */
  isPersonal: boolean;
};

function candidateAt(text: string, words: Word[], first: number, next: number): Candidate {
  const isLink = (word = ''): boolean => BEFORE_PERSON.has(word) || BEFORE_ANYTHING.has(word);
  let from = first;
  while (isLink(words[from - 1]?.text)) from -= 1;
  const name = words.slice(first, next).map((word) => word.text);
  const [start = 0, end = 0] = [words[from]?.start, words[next - 1]?.end];
  let mark: Candidate['mark'] = from < first ? 'linked' : null;
  if (POSSESSIVE.test(text.slice(words[first]?.start, end))) mark = 'owner';
  if (words.slice(from, first).some((word) => BEFORE_PERSON.has(word.text))) mark = 'introduced';
  const isPersonal = name.some((word) => !knownWords().has(word) && !isMinorWord(word));
  return { name, start, end, mark, isPersonal };
}

/** The runs of words that all stand in some profile, the longest first. */
function candidatesIn({
  index,
  query: { text, literals },
  chips,
}: Pick<Match<SearchDocument>, 'index' | 'query' | 'chips'>): Candidate[] {
  const words = wordsIn(text);
  // "French" may be a surname. No name ever takes the place of a refusal or another filter.
  const isFree = (word: Word): boolean =>
    chips.every((chip) => chip.filter.kind === 'cuisine' || !overlaps(chip, word));
  const fits = words.map((word) => index.has(SIGN.profileWord + word.text) && isFree(word));
  if (!fits.includes(true)) return [];
  const candidates: Candidate[] = [];
  for (let length = Math.min(LONGEST_NAME, words.length - 1); length > 0; length -= 1) {
    for (let first = 0; first + length <= words.length; first += 1) {
      if (!fits.slice(first, first + length).every(Boolean)) continue;
      candidates.push(candidateAt(text, words, first, first + length));
    }
  }
  const undone = new Set(literals.flatMap(indexedWords));
  return candidates.filter(
    ({ name }) => !name.every(isMinorWord) && !name.some((word) => undone.has(word)),
  );
}

/** One bare word is a name only if it is no word, and the search would otherwise find nothing. */
function mayBeName({ name, mark, isPersonal }: Candidate, findsDishes: boolean): boolean {
  if (name.length > 1 || mark === 'introduced' || mark === 'owner') return true;
  return !findsDishes && isPersonal && (mark === 'linked' || !mayBeReal(name.join(), 'en'));
}

function withoutName(query: SearchQuery, start: number, end: number): string {
  const rest = `${query.text.slice(0, start).trim()} ${query.text.slice(end).trim()}`.trim();
  // "Recipes by Luke Smith" asks for all of them.
  return wordsIn(rest).every(({ text }) => isMinorWord(text)) ? '' : rest;
}

/** Those of the creators who have a match, the most followed first, and one such dish each. */
function withMatches<Document extends SearchDocument>(
  scope: Scope<Document>,
  query: SearchQuery,
  creators: Document[],
): { creator: Document; dish: Document }[] {
  const found = match(scope, query);
  const dishes = new Map<string, Document>();
  const ids = new Set(creators.map(({ id }) => id));
  found.candidates.forEach((slot, at) => {
    const dish = scope.index.slots[slot];
    if (!dish || !ids.has(dish.authorId) || dishes.has(dish.authorId)) return;
    if (found.accepts(at) || found.accepts(at, undefined, 'doubtful'))
      dishes.set(dish.authorId, dish);
  });
  return creators.flatMap((creator) => {
    const dish = dishes.get(creator.id);
    return dish ? { creator, dish } : [];
  });
}

/** Reads a creator's name in a search's text, among those whom the viewer may see. */
export function readNamedCreators<Document extends SearchDocument>(
  plain: Match<Document>,
): NameReading<Document> {
  const { query } = plain;
  const candidates = candidatesIn(plain);
  if (candidates.length === 0) return { named: null, witnesses: [] };
  const titled = [...plain.fullTitles].find((dish) => dish && plain.allowed(dish));
  if (titled) return { named: null, witnesses: [titled] };

  const plainDish = anyDish(plain);
  const likely = candidates.filter((one) => mayBeName(one, plainDish !== undefined));
  const witnesses: Document[] = [];
  let tries = 0;
  for (const { name, start, end, mark, isPersonal } of likely) {
    const terms = signed(SIGN.profileWord, name);
    const bearers = documentsWith(plain, terms, (place) => place === PLACE.creator)
      .filter(({ id }) => query.creators.length === 0 || query.creators.includes(id))
      .sort((a, b) => b.popularity - a.popularity || (a.id < b.id ? -1 : 1));
    if (!bearers[0]) continue;
    witnesses.push(bearers[0], ...(plainDish ? [plainDish] : []));
    if ((tries += 1) > MOST_TRIES) break;

    // Nobody takes over "lemon tart" by calling themselves that.
    const namesDish = (place: number): boolean =>
      place === PLACE.title || (!isPersonal && place !== PLACE.creator);
    const soCalled =
      plainDish && mark !== 'introduced' ? documentsWith(plain, name, namesDish, 1) : [];
    witnesses.push(...soCalled);
    if (soCalled.length > 0) continue;

    const rest = { ...query, text: withoutName(query, start, end) };
    const cooks = withMatches(plain, rest, bearers).slice(0, MOST_NAMESAKES);
    // With no match, a plain name still reads as one: the dish may be mistyped, or not theirs.
    const isSurelyName = !plainDish && isPersonal && (mark === 'introduced' || name.length > 1);
    if (cooks.length === 0 && !isSurelyName) continue;
    const creators =
      cooks.length > 0 ? cooks.map(({ creator }) => creator) : bearers.slice(0, MOST_NAMESAKES);
    const theirs = { ...rest, creators: creators.map(({ id }) => id) };
    return {
      named: { text: query.text.slice(start, end), creators, query: theirs },
      witnesses: [...witnesses, ...creators, ...cooks.map(({ dish }) => dish)],
    };
  }
  return { named: null, witnesses };
}

import { z } from 'zod';
import { foodName, foodNamed } from '../food';
import type { SearchDocument } from './document';
import { kindTerms } from './food-terms';
import { foodMeant, ingredientPattern } from './ingredient-pattern';
import { allergenNamed, knownWords } from './lexicon';
import { looseMatch } from './loose-match';
import { anyMatch, match, type Match } from './match';
import {
  foodsNear,
  knownWordsNear,
  mayBeSlip,
  mayBeTypo,
  orInSingular,
  SHORTEST_TYPO,
  soundAlikes,
} from './near-words';
import { readNamedCreators, type NamedCreators } from './named-creators';
import type { IsDoubtful } from './near-words';
import { witnessesOf, type Scope } from './pattern';
import type { SearchQuery } from './query';
import { SIGN } from './terms';
import { isMinorWord, wordsIn, type Word } from './words';

/** The results are those of `text`. `changes` were made to it, or to the ingredient filters. */
export const correctionSchema = z.object({
  text: z.string(),
  changes: z.array(z.object({ from: z.string(), to: z.string() })),
});
export type Correction = z.infer<typeof correctionSchema>;

export type Corrected<Document extends SearchDocument> = {
  found: Match<Document>;
  named?: NamedCreators<Document> | null;
  correction: Correction | null;
  /** The documents because of which a word was corrected, or was not. Any match is one too. */
  witnesses: Document[];
};

const SHORTEST_FOR_TWO_SLIPS = 7;
const MOST_TYPOS = 3;
const SPELLINGS_PER_WORD = 3;
const MOST_TRIES = 6;
const ENOUGH_USES = 50;

/** What the word may have been meant as: by its sound or the fewest slips, then the most used. */
function spellingsOf<Document extends SearchDocument>(
  found: Match<Document>,
  word: string,
): string[] {
  const usesOf = (spelling: string, enough: number): number => {
    const food = foodNamed(spelling, found.query.language);
    const terms = [spelling, SIGN.profileWord + spelling, ...(food ? kindTerms(food) : [])];
    return witnessesOf(found, [terms], enough).length;
  };
  const near = (slips: number): string[] =>
    [...new Set([...found.index.wordsNear(word, slips), ...knownWordsNear(word, slips)])]
      .filter((spelling) => !isMinorWord(spelling) || spelling.length > SHORTEST_TYPO)
      .filter((spelling) => knownWords().has(spelling) || usesOf(spelling, 1) > 0);
  const { language } = found.query;
  const bySound = soundAlikes(word, language);
  // English is seldom spelt by ear, so there a sound counts no more than a slip.
  let spellings =
    bySound.length > 0 && language !== 'en' ? bySound : [...new Set([...near(1), ...bySound])];
  if (spellings.length === 0) spellings = orInSingular(word, (form) => knownWordsNear(form, 1));
  if (spellings.length === 0 && word.length >= SHORTEST_FOR_TWO_SLIPS) spellings = near(2);
  if (spellings.length < 2) return spellings;
  return spellings
    .map((spelling) => ({ spelling, uses: usesOf(spelling, ENOUGH_USES) }))
    .sort((a, b) => b.uses - a.uses || (a.spelling < b.spelling ? -1 : 1))
    .slice(0, SPELLINGS_PER_WORD)
    .map(({ spelling }) => spelling);
}

/**
 * The words that no vocabulary knows, each with a document that uses it, if any does. A search
 * with results has none, except after "without", where a typo would quietly exclude nothing.
 */
function doubtfulWords<Document extends SearchDocument>(
  found: Match<Document>,
  isDoubtful: IsDoubtful,
): { word: Word; required: boolean; user: Document | undefined }[] {
  const { text, language } = found.query;
  const isEmpty = found.loosened !== null || !anyMatch(found);
  const isExcluded = ({ start, end, text: word }: Word): boolean =>
    found.chips.some(
      ({ filter }) => filter.kind === 'without' && filter.value === text.slice(start, end),
    ) && !(end === text.length && [...knownWords().keys()].some((known) => known.startsWith(word)));
  return found.clauses
    .filter(
      ({ word, required, food }) =>
        !food && (required ? isEmpty : isExcluded(word)) && isDoubtful(word.text, language),
    )
    .map(({ word, required, options }) => {
      const asName = found.index.termsStarting(SIGN.profileWord + word.text);
      const meanings = options.map(({ pattern }) => (pattern.length === 1 && pattern[0]) || []);
      return { word, required, user: witnessesOf(found, [asName.concat(...meanings)])[0] };
    });
}

function rewrite(text: string, typos: Word[], spellings: { written: string }[]): Correction {
  const changes = typos.map(({ start, end }, at) => ({
    from: text.slice(start, end),
    to: spellings[at]?.written ?? '',
  }));
  const corrected = typos.reduceRight(
    (rest, { start, end }, at) => rest.slice(0, start) + changes[at]?.to + rest.slice(end),
    text,
  );
  return { text: corrected, changes };
}

type Spelling<Document> = { written: string; users: Document[] };

/** Terms are folded; a known name or a title shows the word with its accents. */
function spellingOf<Document extends SearchDocument>(
  found: Match<Document>,
  term: string,
): Spelling<Document> {
  const known = knownWords().get(term);
  if (known) return { written: known, users: [] };
  const users = witnessesOf(found, [[term, SIGN.profileWord + term]]);
  const title = users[0]?.title ?? '';
  const word = wordsIn(title).find(({ text }) => text === term);
  return { written: word ? title.slice(word.start, word.end).toLowerCase() : term, users };
}

function filtersOf({ chips }: Pick<Match<SearchDocument>, 'chips'>): string {
  return JSON.stringify(chips.map(({ filter }) => filter));
}

/**
 * Corrects only words that nothing allowed uses, and only if that finds something, or if the word
 * is a filter that would otherwise let through what it was typed to hide.
 */
function withTextCorrected<Document extends SearchDocument>(
  typed: Match<Document>,
  isDoubtful: IsDoubtful,
): Corrected<Document> {
  const { query } = typed;
  const doubtful = query.correctTypos && query.text !== '' ? doubtfulWords(typed, isDoubtful) : [];
  const witnesses = [...typed.handleWitnesses];
  if (doubtful.length === 0) return { found: typed, correction: null, witnesses };

  const isGarbled = doubtful.filter(({ required, user }) => required && !user).length > MOST_TYPOS;
  const typos: Word[] = [];
  let tries: Spelling<Document>[][] = [[]];
  for (const { word, required, user } of doubtful) {
    if (user) witnesses.push(user);
    const terms = user || (required && isGarbled) ? [] : spellingsOf(typed, word.text);
    if (terms.length === 0) continue;
    const heads = tries;
    typos.push(word);
    tries = terms
      .map((term) => spellingOf(typed, term))
      .flatMap((one) => heads.map((head) => [...head, one]))
      .slice(0, MOST_TRIES);
  }
  const matchAgain = typed.loosened ? looseMatch : match;
  let narrower: Corrected<Document> | undefined;
  for (const spellings of typos.length > 0 ? tries : []) {
    const correction = rewrite(query.text, typos, spellings);
    const found = matchAgain(typed, { ...query, text: correction.text });
    const users = spellings.flatMap((spelling) => spelling.users);
    const attempt = { found, correction, witnesses: [...witnesses, ...users] };
    if (anyMatch(found)) return attempt;
    const unwanted = filtersOf(found) !== filtersOf(typed) && anyMatch(typed);
    if (unwanted) narrower ??= { ...attempt, witnesses: [...attempt.witnesses, unwanted] };
  }
  return narrower ?? { found: typed, correction: null, witnesses };
}

/** Matches a query, with its typos corrected and a creator's name read. A mistyped "without" would quietly exclude nothing. */
export function corrected<Document extends SearchDocument>(
  scope: Scope<Document>,
  query: SearchQuery,
  matcher = match,
): Corrected<Document> {
  const { correctTypos, language } = query;
  const changes: Correction['changes'] = [];
  const users: Document[] = [];

  function meant(name: string): string {
    if (!correctTypos || foodMeant(name, language) || allergenNamed(name)) return name;
    const [food, ...others] = foodsNear(name, language, mayBeTypo);
    if (!food || others.length > 0) return name;
    const [user] = witnessesOf(scope, ingredientPattern(scope.index, name, language, kindTerms));
    if (user) users.push(user);
    else changes.push({ from: name, to: foodName(food, language) });
    return user ? name : food;
  }

  const foods = {
    ingredients: query.ingredients.map(meant),
    without: query.without.map(meant),
    pantry: query.pantry.map(meant),
  };
  const asked = changes.length > 0 ? { ...query, ...foods } : query;
  const plain = match(scope, asked);
  const { named, witnesses: namers } = readNamedCreators(plain);
  const typed = named || matcher !== match ? matcher(scope, named?.query ?? asked) : plain;
  const { found, correction, witnesses } = withTextCorrected(typed, mayBeTypo);
  changes.push(...(correction?.changes ?? []));
  const text = named ? `${named.text} ${found.query.text}` : found.query.text;
  return {
    found,
    named,
    correction: changes.length > 0 ? { text, changes } : null,
    witnesses: [...witnesses, ...users, ...namers],
  };
}

/** Corrects even a real word, "desert" to "dessert", so it is only ever offered. */
export function respelled<Document extends SearchDocument>(
  typed: Match<Document>,
): Corrected<Document> {
  return withTextCorrected(typed, mayBeSlip);
}

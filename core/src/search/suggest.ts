import { z } from 'zod';
import { fitsLength } from '../text';
import type { SearchDocument } from './document';
import { kindTerms } from './food-terms';
import { foodMeant } from './ingredient-pattern';
import { namesStarting, type KnownName } from './lexicon';
import { anyMatch, match, matchProfiles, type Match } from './match';
import { witnessesOf, type Allowed } from './pattern';
import { SEARCH_LIMITS, searchQuerySchema, type SearchQueryInput } from './query';
import { contentOrder, creatorOrder } from './ranking';
import { explainer } from './reasons';
import type { SearchIndex } from './search-index';
import { PLACE, SIGN, unpackTerms } from './terms';
import { hashtagKey, phraseKey, writtenWords } from './words';

export const suggestionSchema = z.object({
  kind: z.enum(['diet', 'cuisine', 'food', 'hashtag', 'title', 'creator']),
  /** The id of the diet, cuisine, food, recipe or creator; a hashtag is its own. */
  id: z.string(),
  label: z.string(),
  /** What the box holds once the suggestion is taken. */
  text: z.string(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** `witnesses` are the allowed documents that the suggestion names or finds. */
export type Suggested<Document> = Suggestion & { witnesses: Document[] };

const MOST_SUGGESTIONS = 6;
const PER_KIND = 3;
const TRIED_PER_KIND = 6;
const TITLES_TRIED = 20;
const LONGEST_NAME = 3;
const ENOUGH_USES = 200;
const LAST_HASHTAG = /(?:^|\s)(#[\p{L}\p{N}\p{M}_]*)$/u;

/** `typed` is how much of the text it completes. */
type Completion = Suggestion & { terms: string[]; typed: number };

function termsOf({ kind, id }: KnownName): string[] {
  if (kind === 'food') return kindTerms(id);
  return [(kind === 'cuisine' ? SIGN.cuisine : SIGN.tagged) + id];
}

function nameCompletions({ text, language }: Match<SearchDocument>['query']): Completion[] {
  const completions = new Map<string, Completion>();
  for (const { start } of writtenWords(text).slice(-LONGEST_NAME)) {
    const label = text.slice(start);
    const key = phraseKey(label);
    const names = namesStarting(key, language);
    const food = foodMeant(label, language);
    if (food) names.push({ kind: 'food', id: food, label, key });
    for (const name of names) {
      if (completions.has(name.kind + name.id)) continue;
      completions.set(name.kind + name.id, {
        ...name,
        text: text.slice(0, start) + name.label,
        terms: termsOf(name),
        typed: label.length,
      });
    }
  }
  return [...completions.values()];
}

function hashtagCompletions(index: SearchIndex, text: string, typed: string): Completion[] {
  return index.termsStarting(SIGN.hashtag + hashtagKey(typed)).map((term) => ({
    kind: 'hashtag',
    id: hashtagKey(term),
    label: term,
    text: text.slice(0, -typed.length) + term,
    terms: [term],
    typed: typed.length,
  }));
}

/** The most used completions that find something under the query's filters. */
function fruitful<Document extends SearchDocument>(
  found: Match<Document>,
  completions: Completion[],
): Suggested<Document>[] {
  const ranked = completions
    .map((one) => ({ ...one, users: witnessesOf(found, [one.terms], ENOUGH_USES) }))
    // A dish need not be tagged to keep to a diet.
    .filter(
      ({ kind, users, text }) =>
        (users.length > 0 || kind === 'diet') && fitsLength(text, SEARCH_LIMITS.text),
    )
    .sort((a, b) => b.typed - a.typed || b.users.length - a.users.length || (a.id < b.id ? -1 : 1));
  const suggestions: Suggested<Document>[] = [];
  for (const { kind, id, label, text, users } of ranked.slice(0, TRIED_PER_KIND)) {
    const result = anyMatch(match(found, { ...found.query, text }));
    if (result)
      suggestions.push({ kind, id, label, text, witnesses: [result, ...users.slice(0, 1)] });
    if (suggestions.length === PER_KIND) break;
  }
  return suggestions;
}

function titles<Document extends SearchDocument>(found: Match<Document>): Suggested<Document>[] {
  const reasonsOf = explainer(found);
  const byTitle = new Map<string, Suggested<Document>>();
  for (const { document: witness } of contentOrder(found, 'recipes').first(TITLES_TRIED)) {
    const { id, title } = witness;
    const isInTitle = reasonsOf(witness).some(
      (reason) =>
        reason.kind === 'full-title' || (reason.kind === 'text' && reason.field === 'title'),
    );
    if (!isInTitle || byTitle.has(phraseKey(title))) continue;
    byTitle.set(phraseKey(title), {
      kind: 'title',
      id,
      label: title,
      text: title,
      witnesses: [witness],
    });
  }
  return [...byTitle.values()].slice(0, PER_KIND);
}

function creators<Document extends SearchDocument>(found: Match<Document>): Suggested<Document>[] {
  const order = creatorOrder(found.index, matchProfiles(found));
  return order.first(PER_KIND).map(({ document }) => {
    const facts = unpackTerms(document.terms)[PLACE.facts];
    const text = facts?.find((term) => term.startsWith(SIGN.handle)) ?? document.title;
    return { kind: 'creator', id: document.id, label: document.title, text, witnesses: [document] };
  });
}

/** The best of every kind comes before the second of any. */
function fewOfEach<One>(kinds: One[][]): One[] {
  const inTurn = Array.from({ length: PER_KIND }, (_, rank) =>
    kinds.flatMap((kind) => kind.slice(rank, rank + 1)),
  );
  const kept = inTurn.flat().slice(0, MOST_SUGGESTIONS);
  return kinds.flat().filter((one) => kept.includes(one));
}

/** Ways to finish what is being typed, grouped by kind. Each of them has results. */
export function suggest<Document extends SearchDocument>(
  index: SearchIndex<Document>,
  input: SearchQueryInput,
  allowed: Allowed<Document>,
): Suggested<Document>[] {
  const query = searchQuerySchema.parse({ ...input, sort: 'relevance' });
  const { text } = query;
  if (text === '') return [];
  const typed = match({ index, allowed }, query);
  const hashtag = LAST_HASHTAG.exec(text)?.[1];
  if (hashtag) return fruitful(typed, hashtagCompletions(index, text, hashtag));
  const handle = /(?:^|\s)(@\w+)$/.exec(text)?.[1];
  if (handle) {
    return creators(match(typed, { ...query, text: handle }))
      .map((one) => ({ ...one, text: text.slice(0, -handle.length) + one.text }))
      .filter((one) => fitsLength(one.text, SEARCH_LIMITS.text))
      .flatMap((one) => {
        const result = anyMatch(match(typed, { ...query, text: one.text }));
        return result ? { ...one, witnesses: [...one.witnesses, result] } : [];
      });
  }

  const names = nameCompletions(query);
  const ofKind = (kind: KnownName['kind']): Completion[] =>
    names.filter((one) => one.kind === kind);
  const hashtags = hashtagKey(text).length > 1 ? hashtagCompletions(index, text, text) : [];
  const completions = [ofKind('diet'), ofKind('cuisine'), ofKind('food'), hashtags];
  return fewOfEach([
    ...completions.map((kind) => fruitful(typed, kind)),
    titles(typed),
    creators(typed),
  ]);
}

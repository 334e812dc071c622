import { findFoods } from '../food';
import { corrected, respelled } from './correction';
import { dishSynonyms } from './dish-words';
import type { SearchDocument } from './document';
import { anyDish, anyMatch, match, type Match } from './match';
import type { Scope } from './pattern';
import type { SearchQuery } from './query';
import { isMinorWord, overlaps, wordsIn, type Span } from './words';

/** `witnesses` show that the text has results. */
type Rewording<Document> = { text: string; witnesses: Document[] };

const MOST_TRIES = 6;
const BEFORE_OCCASION = /\b(?:for|para|pour) $/i;

/** Without "Christmas", "mulled wine for Christmas" loses its "for" too. */
function without(text: string, { start, end }: Span): string {
  const before = wordsIn(text.slice(0, start)).filter((word) => !isMinorWord(word.text));
  return (text.slice(0, before[before.length - 1]?.end ?? 0) + text.slice(end)).trim();
}

/** Each with one part less: an occasion first, then a kind of dish, a food, and last a name. */
function shorterTexts<Document extends SearchDocument>(found: Match<Document>): string[] {
  const { text, language } = found.query;
  const foods = findFoods(text, language);
  const parts = found.clauses
    .filter(({ required }) => required)
    .map(({ word }) => {
      const food = foods.find((span) => overlaps(span, word));
      const kinds = [
        BEFORE_OCCASION.test(text.slice(0, word.start)),
        !food && dishSynonyms(word.text).length > 0,
        food !== undefined,
        true,
      ];
      return { span: food ?? word, weight: kinds.indexOf(true) };
    })
    .sort((a, b) => a.weight - b.weight || b.span.start - a.span.start);
  const texts = new Set(parts.map(({ span }) => without(text, span)));
  return texts.size > 1 ? [...texts].slice(0, MOST_TRIES) : [];
}

/** For an empty search, another text to offer: a real word respelled, or one word left out. */
export function reworded<Document extends SearchDocument>(
  scope: Scope<Document>,
  query: SearchQuery,
): Rewording<Document> | null {
  const typed = match(scope, query);
  const { found, correction, witnesses } = respelled(typed);
  const result = correction && anyMatch(found);
  if (result) return { text: correction.text, witnesses: [result, ...witnesses] };
  for (const text of shorterTexts(typed)) {
    const shorter = corrected(scope, { ...query, text });
    const dish = anyDish(shorter.found);
    if (dish) return { text: shorter.found.query.text, witnesses: [dish, ...shorter.witnesses] };
  }
  return null;
}

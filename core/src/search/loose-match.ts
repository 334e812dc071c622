import { foodLineage } from '../food';
import { optional, textClauses, type Clause } from './clauses';
import type { SearchDocument } from './document';
import { kindTerms } from './food-terms';
import { sift, type Match } from './match';
import type { Scope } from './pattern';
import type { SearchQuery } from './query';
import { readChips } from './read-query';
import { Sieve } from './sieve';
import { PLACE } from './terms';
import { ROLE_WEIGHT, textParts, type TextPart } from './text-parts';
import { anyOf, QUALITY } from './word-options';

/** Folded words that refuse something. No chip has read them, but they are never left out. */
const REFUSALS = [
  'no|non|not|nor|dont|cant|without|except|minus|instead|avoid.*|free|.{3,}less',
  'sin|ni|excepto|sans|sauf|pas|all?erg.*|intoleran.*',
  'لا|ليس|بلا|ب?دون|غير|عدا|خال(?:يه?)?|حساسيه',
];
const REFUSAL = new RegExp(`^(?:${REFUSALS.join('|')})$`);

/** A recipe with lemon in it is a lemon dish, but one with cake in it is no cake. */
const CREDIT = { title: 3, food: 2, word: 1 };
const LEAST_CLOSENESS = ROLE_WEIGHT.detail * CREDIT.title;

/** Of the recipes that lack penne, those with another pasta come first. */
function relatedFood({ clauses: [first] }: TextPart): Clause[] {
  const wider = first?.food && foodLineage(first.food.id)[1];
  if (!wider || !first) return [];
  return [optional(first.word, [anyOf(kindTerms(wider), QUALITY.relatedFood)])];
}

function inTitle(clause: Clause): Clause {
  const options = clause.options.map((option) => ({ ...option, lastPlace: PLACE.title }));
  return { ...clause, options };
}

/** As `match`, but a dish needs only some of the text's parts. No filter is loosened. */
export function looseMatch<Document extends SearchDocument>(
  scope: Scope<Document>,
  query: SearchQuery,
): Match<Document> {
  const chips = readChips(query);
  const clauses = textClauses(scope.index, query, chips);
  const parts = textParts(query, clauses).filter(
    (part) => !part.clauses.some(({ word }) => REFUSAL.test(word.text)),
  );
  const spared = new Set(parts.flatMap((part) => part.clauses));
  const found = sift(scope, query, chips, [
    ...clauses.map((clause) => (spared.has(clause) ? { ...clause, required: false } : clause)),
    ...parts.flatMap(relatedFood),
  ]);

  const closeness = new Int32Array(found.candidates.length);
  function credit(required: Clause[], points: number): void {
    const sieve = new Sieve(scope.index);
    sieve.score(required);
    found.candidates.forEach((slot, at) => {
      if (sieve.has(slot)) closeness[at] = (closeness[at] ?? 0) + points;
    });
  }
  for (const part of parts) {
    const anywhere = part.role === 'food' ? CREDIT.food : CREDIT.word;
    credit(part.clauses, part.weight * anywhere);
    credit(part.clauses.map(inTitle), part.weight * (CREDIT.title - anywhere));
  }
  return {
    ...found,
    clauses,
    loosened: { parts, closeness },
    accepts: (at, group, outcome) =>
      (closeness[at] ?? 0) >= LEAST_CLOSENESS && found.accepts(at, group, outcome),
  };
}

import { profileClauses, textClauses, type Clause } from './clauses';
import { IN_GROUP } from './columns';
import type { SearchDocument } from './document';
import { allOf, exclusionsOf } from './exclusions';
import type { SearchChip } from './filter';
import { narrowByChips, narrowByChoices } from './narrow';
import { Outcomes, type Outcome } from './outcomes';
import { NOTHING_AT_HAND, PantryCover } from './pantry';
import { witnessesOf, type Scope } from './pattern';
import type { SearchQuery } from './query';
import { readChips } from './read-query';
import type { SearchIndex } from './search-index';
import { Sieve } from './sieve';
import { PLACE_BITS, SIGN } from './terms';
import type { TextPart } from './text-parts';
import { phraseKey } from './words';

/** Above anything that words can add up to. */
export const EXACT_SCORE = 10_000_000;

/** One query's matches, not yet in order. It holds slots, so it is void once the index changes. */
export type Match<Document extends SearchDocument> = Scope<Document> & {
  query: SearchQuery;
  chips: SearchChip[];
  clauses: Clause[];
  /** The slots that the postings leave. Those that `accepts` too are the sure matches. */
  candidates: Int32Array;
  /** These two are in step with the candidates. */
  scores: Int32Array | null;
  missingCounts: Int32Array | null;
  /** It reads the candidate's document, so a page asks it only of those that rank high enough. */
  accepts: (at: number, group?: keyof typeof IN_GROUP, outcome?: Outcome) => boolean;
  outcomes: Outcomes;
  /** Those whose title is the whole text. */
  fullTitles: ReadonlySet<Document | undefined>;
  pantry: PantryCover | null;
  /** The documents that said whose a typed handle is. */
  handleWitnesses: Document[];
  /** Of a loose match: what may be left out, and how much of it each candidate has. */
  loosened: { parts: TextPart[]; closeness: Int32Array } | null;
};

function slotsWith(index: SearchIndex, term: string): number[] {
  return index.has(term) ? [...index.postings(term)].map((posting) => posting >> PLACE_BITS) : [];
}

function isWithin({ minutes }: SearchDocument, limit: number | null): boolean {
  return limit === null || (minutes !== null && minutes <= limit);
}

function passesChoices(document: SearchDocument, query: SearchQuery): boolean {
  return (
    isWithin(document, query.maxMinutes) &&
    (query.minRating === null || (document.rating ?? 0) >= query.minRating) &&
    (query.creators.length === 0 || query.creators.includes(document.authorId))
  );
}

/** A handle that nobody has may be unfinished, and stands for all that start with it. */
function resolveHandles<Document extends SearchDocument>(
  scope: Scope<Document>,
  chips: SearchChip[],
): { authors: Set<string> | null; witnesses: Document[] } {
  const handles = chips.filter(({ filter }) => filter.kind === 'handle');
  const witnesses: Document[] = [];
  if (handles.length === 0) return { authors: null, witnesses };
  const bearers = handles.flatMap(({ filter }) => {
    const term = SIGN.handle + filter.value;
    const exact = witnessesOf(scope, [[term]], Infinity);
    witnesses.push(...exact.slice(0, 1));
    if (exact.length > 0) return exact;
    return witnessesOf(scope, [scope.index.termsStarting(term)], Infinity);
  });
  return { authors: new Set(bearers.map(({ authorId }) => authorId)), witnesses };
}

/** The score of each creator found by their own profile, by slot. */
export function matchProfiles<Document extends SearchDocument>({
  index,
  allowed,
  query: { text, creators },
}: Match<Document>): Map<number, number> {
  const clauses = text.startsWith(SIGN.hashtag) ? [] : profileClauses(index, text);
  const exact = slotsWith(index, SIGN.handle + text.replace(/^@/, '').toLowerCase());
  if (clauses.length + exact.length === 0) return new Map();
  const sieve = new Sieve(index);
  if (clauses.length === 0) sieve.requireAny([]);
  sieve.score(clauses);
  const { slots, scores } = sieve.remaining(exact, EXACT_SCORE);
  const found = new Map<number, number>();
  slots.forEach((slot, at) => {
    const document = index.slots[slot];
    if (document?.kind !== 'creator' || !allowed(document)) return;
    if (creators.length === 0 || creators.includes(document.id)) found.set(slot, scores?.[at] ?? 0);
  });
  return found;
}

export function match<Document extends SearchDocument>(
  scope: Scope<Document>,
  query: SearchQuery,
): Match<Document> {
  const chips = readChips(query);
  return sift(scope, query, chips, textClauses(scope.index, query, chips));
}

/** Matches a query whose text has been read as these chips and clauses. */
export function sift<Document extends SearchDocument>(
  scope: Scope<Document>,
  query: SearchQuery,
  chips: SearchChip[],
  clauses: Clause[],
): Match<Document> {
  const { index, allowed } = scope;
  const sieve = new Sieve(index);

  // A title typed in full overrules what was read from the text, but no exclusion and no choice.
  narrowByChoices(sieve, index, query);
  const titled = slotsWith(index, SIGN.fullTitle + phraseKey(query.text)).filter((slot) =>
    sieve.has(slot),
  );
  narrowByChips(sieve, chips);
  if (query.text !== '' && clauses.length + chips.length === 0) sieve.requireAny([]);
  sieve.score(clauses);
  const { slots: candidates, scores } = sieve.remaining(titled, EXACT_SCORE);
  const fullTitles = new Set(titled.map((slot) => index.slots[slot]));

  const { authors, witnesses: handleWitnesses } = resolveHandles(scope, chips);
  const times = chips.flatMap(({ filter }) => (filter.kind === 'time' ? [filter.value] : []));
  const typedMinutes = times.length > 0 ? Math.min(...times) : null;
  const outcomes = new Outcomes(index, exclusionsOf(query, chips));
  const pantry =
    query.pantry.length > 0
      ? new PantryCover(index, query.pantry, query.language, allOf(outcomes.exclusions))
      : null;
  const namesDish = clauses.some(({ required }) => required);
  const missingCounts = pantry?.missingCounts(candidates, namesDish) ?? null;
  const { groups } = index.columns;

  const accepts: Match<Document>['accepts'] = (at, group, outcome = 'sure') => {
    const slot = candidates[at] ?? 0;
    if (outcomes.of(slot) !== outcome) return false;
    if (((groups[slot] ?? 0) & (group ? IN_GROUP[group] : ~0)) === 0) return false;
    if (missingCounts?.[at] === NOTHING_AT_HAND) return false;
    const document = index.slots[slot];
    if (!document) return false;
    const asTyped = isWithin(document, typedMinutes) && (authors?.has(document.authorId) ?? true);
    return (
      (asTyped || fullTitles.has(document)) && passesChoices(document, query) && allowed(document)
    );
  };
  return {
    index,
    allowed,
    query,
    chips,
    clauses,
    pantry,
    handleWitnesses,
    candidates,
    scores,
    missingCounts,
    fullTitles,
    accepts,
    outcomes,
    loosened: null,
  };
}

/** Some dish that would be listed, as sure or as doubtful. */
export function anyDish<Document extends SearchDocument>(
  found: Match<Document>,
): Document | undefined {
  const slot = found.candidates.find(
    (_, at) => found.accepts(at) || found.accepts(at, undefined, 'doubtful'),
  );
  return slot === undefined ? undefined : found.index.slots[slot];
}

/** Some dish or creator among the matches, if there is any. */
export function anyMatch<Document extends SearchDocument>(
  found: Match<Document>,
): Document | undefined {
  const dish = anyDish(found);
  const [creator] = dish ? [] : matchProfiles(found).keys();
  return creator === undefined ? dish : found.index.slots[creator];
}

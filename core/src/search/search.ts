import type { Exclusion } from '../diet-check';
import { lazy } from '../food/lazy';
import { corrected, type Corrected, type Correction } from './correction';
import type { SearchDocument } from './document';
import { allOf } from './exclusions';
import type { SearchChip } from './filter';
import { looseMatch } from './loose-match';
import { EXACT_SCORE, matchProfiles, type Match } from './match';
import type { NamedCreators } from './named-creators';
import { cursorAt, type Order } from './order';
import type { Outcome } from './outcomes';
import type { MissingIngredient } from './pantry';
import type { Allowed } from './pattern';
import { searchQuerySchema } from './query';
import type { SearchGroup, SearchQuery, SearchQueryInput } from './query';
import { contentOrder, creatorOrder } from './ranking';
import { explainer, partsLacking, type MatchReason } from './reasons';
import type { SearchIndex } from './search-index';

/** A result costs the server up to four reads: the post, its author and a follow each way. */
export const SEARCH_PAGE_SIZE = 10;

export type Explanation = {
  reasons: MatchReason[];
  /** Null unless the query has a pantry. */
  missing: MissingIngredient[] | null;
  /** The typed words that one of the closest results does not match. */
  leftOut: string[];
};

export type SearchHit<Document> = {
  document: Document;
  /** For a creator who cooks what was asked, one of the dishes. */
  witness?: Document;
  /** Continues the list after this hit. */
  cursor: () => string;
  explain: () => Explanation;
};

/** The chips' spans are in the corrected text, if there is one. */
export type QueryReading = {
  chips: SearchChip[];
  correction: Correction | null;
  /** All that the query refuses, to ask `findingsOf` why a dish is doubtful or held back. */
  exclusions: Exclusion[];
};

type Pager<Document> = (
  group: SearchGroup,
  limit?: number,
  cursor?: string | null,
) => SearchHit<Document>[];

export type SearchResult<Document> = QueryReading & {
  /** The documents on which the reading rests. If one proves stale, search again without it. */
  witnesses: Document[];
  named: NamedCreators<Document> | null;
  /** A page of one group's sure results. This and the rest are void once the index changes. */
  hits: Pager<Document>;
  /** A page of those that need a label check. Creators are found by sure dishes alone. */
  doubtful: Pager<Document>;
  /** The dish that the text seems to ask for, if it contains what is refused. */
  heldBack: (group: SearchGroup) => Document | undefined;
  isDueToAvoidList: (document: Document) => boolean;
};

type Listing<Document extends SearchDocument> = {
  order: Order<Document>;
  explain: (document: Document) => Explanation;
  witnessOf?: (document: Document) => Document | undefined;
};

function contentListing<Document extends SearchDocument>(
  found: Match<Document>,
  group?: 'recipes' | 'videos',
  outcome?: Outcome,
): Listing<Document> {
  const reasons = lazy(() => explainer(found));
  return {
    order: contentOrder(found, group, outcome),
    explain: (document) => ({
      reasons: reasons()(document),
      missing: found.pantry?.missing(document) ?? null,
      leftOut: partsLacking(found, document),
    }),
  };
}

/** What a creator cooks is counted from the matches, so only what this viewer may see counts. */
function creatorListing<Document extends SearchDocument>(
  found: Match<Document>,
): Listing<Document> {
  const { index, allowed, candidates, scores } = found;
  const dishes = new Map<string, { count: number; best: Document; score: number }>();
  for (let at = 0; at < candidates.length; at += 1) {
    const dish = index.slots[candidates[at] ?? 0];
    if (!dish || !found.accepts(at)) continue;
    const score = scores?.[at] ?? 0;
    const tally = dishes.get(dish.authorId) ?? { count: 0, best: dish, score };
    if (tally.count === 0) dishes.set(dish.authorId, tally);
    tally.count += 1;
    if (score > tally.score) Object.assign(tally, { best: dish, score });
  }
  const counts = new Map<number, number>();
  for (const [authorId, { count }] of dishes) {
    const slot = index.slotOf('creator', authorId) ?? -1;
    const creator = index.slots[slot];
    if (creator && allowed(creator)) counts.set(slot, count);
  }
  const profiles = matchProfiles(found);
  return {
    order: creatorOrder(index, profiles, counts),
    witnessOf: ({ id }) => dishes.get(id)?.best,
    explain: ({ id }) => {
      const dish = dishes.get(id)?.best;
      const reasons: MatchReason[] = [];
      const score = profiles.get(index.slotOf('creator', id) ?? -1);
      if (score) reasons.push({ kind: score === EXACT_SCORE ? 'handle' : 'profile' });
      if (dish) reasons.push({ kind: 'cooks', dish: dish.title });
      return { reasons, missing: null, leftOut: dish ? partsLacking(found, dish) : [] };
    },
  };
}

/** One whose title is the whole text, or else the best match of words that find nothing to list. */
function heldBackOf<Document extends SearchDocument>(
  found: Match<Document>,
  group?: 'recipes' | 'videos',
): Document | undefined {
  const { outcomes, candidates, accepts, fullTitles, clauses } = found;
  if (!outcomes.refusesAnything || found.loosened) return undefined;
  const byRelevance = {
    ...found,
    missingCounts: null,
    query: { ...found.query, sort: 'relevance' as const },
  };
  const best = contentOrder(byRelevance, group, 'held-back').first(1)[0]?.document;
  if (!best || fullTitles.has(best)) return best;
  const listsAny = candidates.some((_, at) => accepts(at, group) || accepts(at, group, 'doubtful'));
  return !listsAny && clauses.some(({ required }) => required) ? best : undefined;
}

function isDueToAvoidList(
  { index, outcomes }: Pick<Match<SearchDocument>, 'index' | 'outcomes'>,
  { kind, id }: SearchDocument,
): boolean {
  return outcomes.isDueToAvoidList(index.slotOf(kind, id) ?? -1);
}

function pageOf<Document extends SearchDocument>(
  listing: Listing<Document>,
  limit = SEARCH_PAGE_SIZE,
  cursor: string | null = null,
): SearchHit<Document>[] {
  return listing.order.first(limit, cursor).map(({ document, keys }) => ({
    document,
    witness: listing.witnessOf?.(document),
    cursor: () => cursorAt({ keys, id: document.id }),
    explain: () => listing.explain(document),
  }));
}

function resultOf<Document extends SearchDocument>({
  found,
  named = null,
  correction,
  witnesses,
}: Corrected<Document>): SearchResult<Document> {
  return {
    chips: found.chips,
    named,
    correction,
    exclusions: allOf(found.outcomes.exclusions),
    witnesses,
    hits: (group, limit, cursor) =>
      pageOf(
        group === 'creators' ? creatorListing(found) : contentListing(found, group),
        limit,
        cursor,
      ),
    doubtful: (group, limit, cursor) =>
      group === 'creators' || !found.outcomes.refusesAnything
        ? []
        : pageOf(contentListing(found, group, 'doubtful'), limit, cursor),
    heldBack: (group) => (group === 'creators' ? undefined : heldBackOf(found, group)),
    isDueToAvoidList: (document) => isDueToAvoidList(found, document),
  };
}

/** The answer is the one that an index of only the allowed would give. */
export function search<Document extends SearchDocument>(
  index: SearchIndex<Document>,
  query: SearchQuery,
  allowed: Allowed<Document>,
): SearchResult<Document> {
  return resultOf(corrected({ index, allowed }, query));
}

/** For a search that finds nothing: what passes all its filters and has most of its words. */
export function searchClosest<Document extends SearchDocument>(
  index: SearchIndex<Document>,
  query: SearchQuery,
  allowed: Allowed<Document>,
): SearchResult<Document> {
  return resultOf(corrected({ index, allowed }, query, looseMatch));
}

export type FullResult<Document> = QueryReading & {
  /** The sure results. */
  documents: Document[];
  /** Those that need a label check, in order. `limit` does not cut them short. */
  doubtful: Document[];
  /** Whether the avoid list raised any of the doubts. */
  avoidedInDoubt: boolean;
  /** The dish that the text seems to ask for, if it contains what is refused. */
  heldBack: Document | undefined;
  /** How many matches only the avoid list keeps out. */
  avoidedCount: number;
  /** Works for any of the documents, also after the index has changed. */
  explain: (document: Document) => Explanation;
};

/** The matching recipes and videos in order, for a list that explains only the rows on screen. */
export function searchAll<Document extends SearchDocument>(
  index: SearchIndex<Document>,
  query: SearchQueryInput,
  allowed: Allowed<Document>,
  limit = Infinity,
): FullResult<Document> {
  const { found, correction } = corrected({ index, allowed }, searchQuerySchema.parse(query));
  const { chips, outcomes, candidates, accepts } = found;
  const { order, explain } = contentListing(found);
  const doubtful = outcomes.refusesAnything ? contentOrder(found, undefined, 'doubtful').all() : [];
  const isAvoided = (slot: number, at: number): boolean =>
    outcomes.isDueToAvoidList(slot) && accepts(at, undefined, 'held-back');
  return {
    chips,
    correction,
    exclusions: allOf(outcomes.exclusions),
    documents:
      limit === Infinity ? order.all() : order.first(limit).map(({ document }) => document),
    doubtful,
    avoidedInDoubt: doubtful.some((document) => isDueToAvoidList(found, document)),
    heldBack: heldBackOf(found),
    avoidedCount: outcomes.exclusions.avoided.length > 0 ? candidates.filter(isAvoided).length : 0,
    explain,
  };
}

/** The sure recipes and videos, for a caller with an order of its own. */
export function matchingDishes<Document extends SearchDocument>(
  index: SearchIndex<Document>,
  query: SearchQuery,
  allowed: Allowed<Document>,
): Document[] {
  const { candidates, accepts } = corrected({ index, allowed }, query).found;
  return [...candidates.filter((_, at) => accepts(at))]
    .map((slot) => index.slots[slot])
    .filter((document) => document !== undefined);
}

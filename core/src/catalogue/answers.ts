import {
  filterToDrop,
  hashtagAsWritten,
  reworded,
  search,
  SEARCH_GROUPS,
  SEARCH_PAGE_SIZE,
  searchClosest,
  suggest,
} from '../search';
import type {
  SearchAnswer,
  SearchGroup,
  SearchHit,
  SearchQuery,
  SearchRequest,
  Suggestion,
} from '../search';
import type { CatalogueDocument } from './entry';
import type { Sight } from './sight';

type Hit = SearchHit<CatalogueDocument>;
type Proposal = Pick<SearchAnswer, 'group' | 'correction' | 'elsewhere' | 'rewording'> & {
  hits: Hit[];
  witnesses: CatalogueDocument[];
};

/** Starts a cursor that continues the closest results. */
const CLOSEST_MARK = '~';

function documentsOf(hits: Hit[]): CatalogueDocument[] {
  return hits.flatMap(({ document, witness }) => (witness ? [document, witness] : [document]));
}

function likeliestGroup(text: string): SearchGroup {
  if (/^@\w+$/.test(text)) return 'creators';
  return text.startsWith('#') ? 'videos' : 'recipes';
}

function propose(
  { index, allowed }: Sight,
  { query, group, cursor }: SearchRequest,
  engine = search,
): Proposal {
  // One more than a page, so that even "there is more" rests on a document that was read.
  const limit = SEARCH_PAGE_SIZE + 1;
  const first = group ?? likeliestGroup(query.text);
  const result = engine(index, query, allowed);
  const { correction, witnesses } = result;
  const proposal = {
    group: first,
    correction,
    witnesses,
    hits: result.hits(first, limit, cursor),
    elsewhere: null,
    rewording: null,
  };
  if (proposal.hits.length > 0) return proposal;
  // A correction is shown only beside a result that was read.
  if (cursor !== null) return { ...proposal, correction: null };

  for (const other of SEARCH_GROUPS) {
    const hits = other === first ? [] : result.hits(other, group === null ? limit : 1);
    if (hits.length === 0) continue;
    if (group === null) return { ...proposal, group: other, hits };
    return { ...proposal, elsewhere: other, witnesses: [...witnesses, ...documentsOf(hits)] };
  }
  return proposal;
}

function proposeClosest(sight: Sight, request: SearchRequest): Proposal {
  const closest = propose(sight, request, searchClosest);
  const other = request.cursor === null ? reworded(sight, request.query) : null;
  if (!other) return closest;
  return {
    ...closest,
    rewording: other.text,
    witnesses: [...closest.witnesses, ...other.witnesses],
  };
}

async function settledDrop(sight: Sight, query: SearchQuery): Promise<SearchAnswer['drop']> {
  const best = await sight.settle(
    () => filterToDrop(sight.index, query, sight.allowed),
    (drop) => drop?.witnesses ?? [],
  );
  return best ? { filter: best.filter, text: best.query.text } : null;
}

async function settledPage(sight: Sight, proposal: () => Proposal): Promise<SearchAnswer> {
  const { group, correction, elsewhere, rewording, hits } = await sight.settle(
    proposal,
    (proposed) => [...proposed.witnesses, ...documentsOf(proposed.hits)],
  );
  const page = hits.slice(0, SEARCH_PAGE_SIZE);
  return {
    group,
    correction,
    elsewhere,
    rewording,
    items: page.map((hit) => sight.found(hit.document, hit.explain())),
    next: hits.length > page.length ? (page.at(-1)?.cursor() ?? null) : null,
    drop: null,
    closest: false,
  };
}

async function closestPage(sight: Sight, request: SearchRequest): Promise<SearchAnswer> {
  const page = await settledPage(sight, () => proposeClosest(sight, request));
  return { ...page, closest: true, next: page.next && CLOSEST_MARK + page.next };
}

export async function answerSearch(sight: Sight, request: SearchRequest): Promise<SearchAnswer> {
  const { query, cursor } = request;
  if (cursor?.startsWith(CLOSEST_MARK)) {
    return closestPage(sight, { ...request, cursor: cursor.slice(CLOSEST_MARK.length) });
  }
  const exact = await settledPage(sight, () => propose(sight, request));
  const hasDish = exact.items.length > 0 || (exact.elsewhere ?? 'creators') !== 'creators';
  if (hasDish || cursor !== null) return exact;

  const drop = await settledDrop(sight, query);
  if (drop || exact.elsewhere) return { ...exact, drop };

  const closest = await closestPage(sight, request);
  if (closest.items.length > 0 || closest.elsewhere) return closest;
  return { ...exact, rewording: closest.rewording };
}

export async function answerSuggestions(sight: Sight, query: SearchQuery): Promise<Suggestion[]> {
  const suggestions = await sight.settle(
    () => suggest(sight.index, query, sight.allowed),
    (proposed) => proposed.flatMap(({ witnesses }) => witnesses),
  );
  return suggestions.map(({ witnesses, ...suggestion }) => {
    if (suggestion.kind !== 'hashtag') return suggestion;
    const written = witnesses.flatMap((witness) => sight.found(witness).post?.hashtags ?? []);
    return { ...suggestion, label: `#${hashtagAsWritten(suggestion.id, written)}` };
  });
}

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
  SearchResult,
  Suggestion,
} from '../search';
import type { CatalogueDocument } from './entry';
import type { Sight } from './sight';

type Hit = SearchHit<CatalogueDocument>;
type Proposal = Pick<
  SearchAnswer,
  'group' | 'correction' | 'elsewhere' | 'rewording' | 'refuses'
> & {
  hits: Hit[];
  named: SearchResult<CatalogueDocument>['named'];
  /** Why a group with no sure result is not simply empty. */
  setAside: 'doubtful' | 'held-back' | null;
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
  const { correction, named, witnesses } = result;
  const proposal: Proposal = {
    group: first,
    correction,
    named,
    witnesses,
    hits: result.hits(first, limit, cursor),
    elsewhere: null,
    rewording: null,
    refuses: result.exclusions.length > 0,
    setAside: null,
  };
  if (proposal.hits.length > 0) return proposal;
  // A correction is shown only beside a result that was read.
  if (cursor !== null) return { ...proposal, correction: null };

  const [doubtful] = documentsOf(result.doubtful(first, 1));
  if (doubtful) return { ...proposal, setAside: 'doubtful', witnesses: [...witnesses, doubtful] };
  const heldBack = result.heldBack(first);
  if (heldBack)
    Object.assign(proposal, { setAside: 'held-back', witnesses: [...witnesses, heldBack] });

  const mayMove = group === null && !heldBack;
  for (const other of SEARCH_GROUPS.filter((one) => one !== first)) {
    const hits = result.hits(other, mayMove ? limit : 1);
    const shown = documentsOf(hits.length > 0 ? hits : result.doubtful(other, 1));
    if (shown.length === 0) continue;
    const moved = { ...proposal, witnesses: [...proposal.witnesses, ...shown] };
    if (!mayMove) return { ...moved, elsewhere: other };
    return { ...moved, group: other, hits, setAside: hits.length > 0 ? null : 'doubtful' };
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

function settled(sight: Sight, proposal: () => Proposal): Promise<Proposal> {
  return sight.settle(proposal, ({ witnesses, hits }) => [...witnesses, ...documentsOf(hits)]);
}

function answerOf(sight: Sight, proposal: Proposal): SearchAnswer {
  const { group, correction, elsewhere, rewording, refuses, named, hits } = proposal;
  const page = hits.slice(0, SEARCH_PAGE_SIZE);
  return {
    group,
    correction,
    elsewhere,
    rewording,
    refuses,
    named: named && {
      text: named.text,
      handles: named.creators.map((one) => sight.found(one).person.handle),
    },
    items: page.map((hit) => sight.found(hit.document, hit.explain())),
    next: hits.length > page.length ? (page.at(-1)?.cursor() ?? null) : null,
    drop: null,
    closest: false,
  };
}

function closestAnswerOf(sight: Sight, proposal: Proposal): SearchAnswer {
  const page = answerOf(sight, proposal);
  return { ...page, closest: true, next: page.next && CLOSEST_MARK + page.next };
}

export async function answerSearch(sight: Sight, request: SearchRequest): Promise<SearchAnswer> {
  const { query, cursor } = request;
  if (cursor?.startsWith(CLOSEST_MARK)) {
    const rest = { ...request, cursor: cursor.slice(CLOSEST_MARK.length) };
    return closestAnswerOf(sight, await settled(sight, () => proposeClosest(sight, rest)));
  }
  const proposal = await settled(sight, () => propose(sight, request));
  const exact = answerOf(sight, proposal);
  const hasDish = exact.items.length > 0 || (exact.elsewhere ?? 'creators') !== 'creators';
  if (hasDish || proposal.setAside === 'doubtful' || cursor !== null) return exact;

  const drop = await settledDrop(sight, query);
  if (drop || exact.elsewhere || proposal.setAside) return { ...exact, drop };

  const closest = await settled(sight, () => proposeClosest(sight, request));
  if (closest.hits.length > 0 || closest.setAside || closest.elsewhere)
    return closestAnswerOf(sight, closest);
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

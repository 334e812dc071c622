import type { Page } from '../contract';
import type { Exclusion } from '../diet-check';
import type { Recipe } from '../recipe';
import { findingsOf, postedDish, search, searchClosest } from '../search';
import type {
  Doubtful,
  DoubtfulRequest,
  ExclusionFinding,
  FollowUp,
  SearchResult,
  SetAside,
} from '../search';
import { avoidsAnything } from '../search-lists';
import type { CatalogueDocument } from './entry';
import { hasAudience, type Sight } from './sight';

/** Shorter than a page of sure results, because each one's recipe is read too. */
export const DOUBTFUL_PAGE_SIZE = 8;

const MOST_COUNTED = 100;
/** A post that is not public costs up to four reads to count. */
const MOST_WITH_AUDIENCE = 6;

function resultOf(
  { index, allowed }: Sight,
  { query, closest }: FollowUp,
): SearchResult<CatalogueDocument> {
  return (closest ? searchClosest : search)(index, query, allowed);
}

/** The index keeps no lines, so the evidence comes from the recipe as it is now. */
function findingsIn(
  sight: Sight,
  document: CatalogueDocument,
  recipes: ReadonlyMap<string, Recipe>,
  exclusions: Exclusion[],
): ExclusionFinding[] {
  const recipe = recipes.get(document.recipeId ?? '') ?? null;
  return findingsOf(postedDish(sight.found(document).post, recipe), exclusions);
}

export async function answerSetAside(sight: Sight, request: FollowUp): Promise<SetAside> {
  const { counted, more, avoidedInDoubt, heldBack, exclusions } = await sight.settle(
    () => {
      const result = resultOf(sight, request);
      const all = result.doubtful(request.group, MOST_COUNTED).map(({ document }) => document);
      const tooDear = new Set(all.filter(hasAudience).slice(MOST_WITH_AUDIENCE));
      const counted = all.filter((document) => !tooDear.has(document));
      const more =
        all.length === MOST_COUNTED || all.filter(hasAudience).length >= MOST_WITH_AUDIENCE;
      return {
        counted,
        more,
        // Nothing is known of those past the count, so the avoid list is given the doubt.
        avoidedInDoubt: more
          ? avoidsAnything(request.query.avoid)
          : counted.some(result.isDueToAvoidList),
        heldBack: result.heldBack(request.group),
        exclusions: result.exclusions,
        witnesses: result.witnesses,
        // Whether a dish is named as held back may rest on there being a sure one.
        sure: result.hits(request.group, 1).map(({ document }) => document),
      };
    },
    ({ witnesses, heldBack }) => (heldBack ? [...witnesses, heldBack] : witnesses),
    ({ counted, sure }) => [...counted, ...sure.filter(({ kind }) => kind !== 'creator')],
  );
  const tally = { count: counted.length - (more ? 1 : 0), more, avoidedInDoubt };
  if (!heldBack) return { ...tally, heldBack: null };
  const findings = findingsIn(sight, heldBack, await sight.recipesOf([heldBack]), exclusions);
  const { post } = sight.found(heldBack);
  const title = post?.recipe?.title ?? post?.caption ?? '';
  return { ...tally, heldBack: { title, findings } };
}

export async function answerDoubtful(
  sight: Sight,
  request: DoubtfulRequest,
): Promise<Page<Doubtful>> {
  const { hits, exclusions } = await sight.settle(
    () => {
      const { doubtful, witnesses, exclusions } = resultOf(sight, request);
      return {
        hits: doubtful(request.group, DOUBTFUL_PAGE_SIZE + 1, request.cursor),
        witnesses,
        exclusions,
      };
    },
    ({ hits, witnesses }) => [...witnesses, ...hits.map(({ document }) => document)],
  );
  const page = hits.slice(0, DOUBTFUL_PAGE_SIZE);
  const recipes = await sight.recipesOf(page.map(({ document }) => document));
  const items = page.map(({ document, explain }) => ({
    ...sight.found(document, explain()),
    findings: findingsIn(sight, document, recipes, exclusions),
  }));
  return {
    // An edit may have added the food since the index heard of it.
    items: items.filter(({ findings }) => findings.every(({ verdict }) => verdict !== 'contains')),
    next: hits.length > page.length ? (page.at(-1)?.cursor() ?? null) : null,
  };
}

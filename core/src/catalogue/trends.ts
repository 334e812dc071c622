import { DAY_MS } from '../day';
import { hashtagAsWritten, hashtagsOf, matchingDishes, search } from '../search';
import type { SearchQuery, Trends } from '../search';
import type { CatalogueDocument, PostEntry } from './entry';
import type { Sight } from './sight';

const SHOWN = 6;
const POSTS_THAT_SET_TAGS = 200;

/** Activity, weighted by the effort that it takes, and fading as the post ages. */
function heatOf(post: PostEntry, now: number): number {
  const saves = post.document.popularity;
  const activity =
    post.viewCount / 10 + post.likeCount + 2 * post.commentCount + 3 * (post.shareCount + saves);
  return activity / (2 + Math.max(0, now - post.createdAt) / DAY_MS) ** 1.5;
}

type Heated = { document: CatalogueDocument; heat: number };

/** Each tag comes with its hottest post. */
function hottestTags(hottest: Heated[]): [string, Heated][] {
  const tags = new Map<string, Heated>();
  for (const { document, heat } of hottest.slice(0, POSTS_THAT_SET_TAGS)) {
    for (const tag of hashtagsOf(document)) {
      const known = tags.get(tag) ?? { document, heat: 0 };
      tags.set(tag, { ...known, heat: known.heat + heat });
    }
  }
  return [...tags].sort(([, first], [, second]) => second.heat - first.heat).slice(0, SHOWN);
}

export async function answerTrends(sight: Sight, query: SearchQuery, now: number): Promise<Trends> {
  const { catalogue, index, allowed } = sight;

  function newestRecipes(): CatalogueDocument[] {
    const hits = search(index, { ...query, sort: 'newest' }, allowed).hits('recipes', SHOWN);
    return hits.map(({ document }) => document);
  }

  const { recipes, newest, tags } = await sight.settle(
    () => {
      const hottest = matchingDishes(index, query, allowed)
        .map((document) => {
          const post = catalogue.get('post', document.id);
          return { document, heat: post ? heatOf(post, now) : 0 };
        })
        .filter(({ heat }) => heat > 0)
        .sort((first, second) => second.heat - first.heat);
      const recipes = hottest
        .map(({ document }) => document)
        .filter(({ kind }) => kind === 'recipe')
        .slice(0, SHOWN);
      return {
        recipes,
        newest: recipes.length > 0 ? [] : newestRecipes(),
        tags: hottestTags(hottest),
      };
    },
    ({ recipes, newest, tags }) => [
      ...recipes,
      ...newest,
      ...tags.map(([, { document }]) => document),
    ],
  );
  return {
    recipes: recipes.map((document) => sight.found(document)),
    newest: newest.map((document) => sight.found(document)),
    hashtags: tags.map(([tag, { document }]) =>
      hashtagAsWritten(tag, sight.found(document).post?.hashtags ?? []),
    ),
  };
}

import { indexCatalogue, Sight } from '@cooking/core/catalogue';
import type { Catalogue, CatalogueDocument, Fresh } from '@cooking/core/catalogue';
import { recipeSchema } from '@cooking/core/recipe';
import type { SearchIndex } from '@cooking/core/search';
import { setImmediate } from 'node:timers/promises';
import { currentCatalogue } from '../catalogue/replica';
import { loadPosts } from '../post/cards';
import { loadLikelyStandings } from '../relation/circle';
import { loadPeople } from '../relation/people';
import { loadBlocks, loadFollows } from '../relation/standings';
import { loadMany } from '../shared/documents';
import type { Caller } from '../shared/serve';
import { areStillPublic } from './still-public';

const indexes = new WeakMap<Catalogue, Promise<SearchIndex<CatalogueDocument>>>();

/** Built on the first search, and in slices, so that the feeds on this server never wait for it. */
function indexOf(catalogue: Catalogue): Promise<SearchIndex<CatalogueDocument>> {
  const index = indexes.get(catalogue) ?? indexCatalogue(catalogue, setImmediate);
  indexes.set(catalogue, index);
  return index;
}

export async function openSight({ userId, now }: Caller): Promise<Sight> {
  const [catalogue, likelyStandingTo] = await Promise.all([
    currentCatalogue(),
    loadLikelyStandings(userId),
  ]);

  async function readFresh(postIds: string[], personIds: string[]): Promise<Fresh> {
    const [posts, people, isBlocked] = await Promise.all([
      loadPosts(postIds),
      loadPeople(personIds),
      loadBlocks(userId, personIds),
    ]);
    return { posts, people, isBlocked };
  }

  return new Sight({
    catalogue,
    index: await indexOf(catalogue),
    likelyStandingTo,
    readFresh,
    readFollows: (personIds) => loadFollows(userId, personIds),
    readRecipes: (recipeIds) => loadMany('recipes', recipeSchema, recipeIds),
    readBlocks: (personIds) => loadBlocks(userId, personIds),
    areStillPublic,
    now,
  });
}

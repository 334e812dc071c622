import type { Content, CookbookEntry } from '@cooking/core/cookbook';
import { recipeSchema } from '@cooking/core/recipe';
import { maySee } from '@cooking/core/visibility';
import { loadPosts } from '../post/cards';
import { loadPeople } from '../relation/people';
import { loadStandings } from '../relation/standings';
import { loadMany } from '../shared/documents';
import type { Caller } from '../shared/serve';

type Pointer = Pick<CookbookEntry, 'id' | 'kind'>;

export type Found = Omit<Content, 'before'> & { visible: boolean };

/** What the entries point at, where it still exists, with whether the viewer may see it. */
export async function findContents(
  entries: readonly Pointer[],
  { userId, now }: Caller,
): Promise<Map<string, Found>> {
  const idsOf = (wanted: Pointer['kind']): string[] =>
    entries.flatMap(({ id, kind }) => (kind === wanted ? id : []));
  const recipes = await loadMany('recipes', recipeSchema, idsOf('recipe'));
  const postIds = [...recipes.values()].flatMap(({ postId }) => postId ?? []);
  const posts = await loadPosts([...postIds, ...idsOf('video')]);
  const authorIds = [...recipes.values(), ...posts.values()].map(({ authorId }) => authorId);
  const [people, standingTo] = await Promise.all([
    loadPeople(authorIds),
    loadStandings(userId, authorIds),
  ]);

  const found = new Map<string, Found>();
  for (const { id, kind } of entries) {
    const recipe = recipes.get(id) ?? null;
    const post = posts.get(kind === 'video' ? id : (recipe?.postId ?? '')) ?? null;
    const author = people.get((recipe ?? post)?.authorId ?? '');
    if (!author) continue;
    const visible = maySee(standingTo(author.id), post ?? { visibility: 'private' }, now);
    found.set(id, { recipe, post, author, visible });
  }
  return found;
}

export async function visibleContents(
  entries: readonly Pointer[],
  viewer: Caller,
): Promise<Map<string, Found>> {
  return new Map([...(await findContents(entries, viewer))].filter(([, { visible }]) => visible));
}

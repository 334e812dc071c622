import { blankEntry, itemOf, withChanges } from '@cooking/core/cookbook';
import type { Change, Cookbook, Item } from '@cooking/core/cookbook';
import type { RecipeView } from '@cooking/core/recipe';
import { RECIPE_WISH } from '@/entities/recipe';
import { outdates, type Entry } from '@/modules/outbox';
import { COOKBOOK_WISH } from '../api/change-api';
import type { Replica } from './replica';

const BLOCK_WISH = 'block/';

function about<Value>(prefix: string, wishes: readonly Entry[]): Entry<Value>[] {
  return wishes.filter(({ key }) => key.startsWith(prefix)) as Entry<Value>[];
}

/** The wishes that the replica may not know of. A block is weighed against each item's own age. */
export function wishesOver({ syncedAt }: Replica, entries: ReadonlyMap<string, Entry>): Entry[] {
  return [...entries.values()].filter((entry) =>
    entry.key.startsWith(BLOCK_WISH)
      ? entry.value === true
      : isCookbookWish(entry) && outdates(entry, syncedAt),
  );
}

export function isCookbookWish({ key }: Entry): boolean {
  return key.startsWith(COOKBOOK_WISH) || key.startsWith(RECIPE_WISH);
}

function withOwnRecipes(cookbook: Cookbook, wishes: Entry<RecipeView | null>[]): Cookbook {
  if (wishes.length === 0) return cookbook;
  const items = new Map(cookbook.items);
  for (const { key, value: view, queuedAt } of wishes) {
    const id = key.slice(RECIPE_WISH.length);
    if (view) {
      const entry = items.get(id) ?? blankEntry(id);
      const shelved = entry.own ? {} : { own: true, saved: true, savedAt: view.recipe.createdAt };
      items.set(id, itemOf({ ...entry, ...shelved }, { ...view, before: null }, queuedAt));
    } else items.delete(id);
  }
  return { items, collections: cookbook.collections };
}

function withoutBlocked(cookbook: Cookbook, blocks: Entry[]): Cookbook {
  if (blocks.length === 0) return cookbook;
  const byKey = new Map(blocks.map((block) => [block.key, block]));
  const hidden = [...cookbook.items.values()].flatMap((item): [string, Item][] => {
    const block = item.face && byKey.get(BLOCK_WISH + item.face.author.id);
    return block && outdates(block, item.fetchedAt) ? [[item.id, { ...item, face: null }]] : [];
  });
  if (hidden.length === 0) return cookbook;
  return { items: new Map([...cookbook.items, ...hidden]), collections: cookbook.collections };
}

/** The cookbook as it will be once the server has these wishes. */
export function withWishes(replica: Cookbook, wishes: readonly Entry[]): Cookbook {
  const changes = about<Change[]>(COOKBOOK_WISH, wishes).flatMap(({ value }) => value);
  const written = withOwnRecipes(replica, about(RECIPE_WISH, wishes));
  return withoutBlocked(withChanges(written, changes), about(BLOCK_WISH, wishes));
}

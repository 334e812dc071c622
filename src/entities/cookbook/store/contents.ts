import type { Content, Item } from '@cooking/core/cookbook';
import type { RecipeView } from '@cooking/core/recipe';
import { RECIPE_WISH } from '@/entities/recipe';
import { useOutbox, type Entry } from '@/modules/outbox';
import { contentsOf } from './replica';

/** Undefined for a placeholder, and for what was saved from a card while offline. */
export async function readContent(uid: string, item: Item): Promise<Content | undefined> {
  if (!item.face) return undefined;
  const { entries } = useOutbox.getState();
  const written = (entries.get(RECIPE_WISH + item.id) as Entry<RecipeView | null> | undefined)
    ?.value;
  if (written?.recipe.updatedAt === item.version) return { ...written, before: null };
  return contentsOf(uid).read(item.id);
}

import { copyOf } from '@cooking/core/cookbook';
import type { RecipeView } from '@cooking/core/recipe';
import { randomUUID } from 'expo-crypto';
import { useSaveRecipe } from '@/entities/recipe';
import { useMyId } from '@/entities/session';
import { deviceMediaStore } from '@/modules/media-store';
import { config } from '@/shared/config';
import { routes } from '@/shared/navigation';
import { wishChanges } from '../api/change-api';
import { useCookbookStore } from '../store/cookbook-store';
import { downloadPicture, keptPathOf } from '../store/pictures';

/** Null when the picture is neither on the device nor within reach. */
async function copyPicture(uid: string, path: string): Promise<string | null> {
  const file = await deviceMediaStore.getUrl(keptPathOf(uid, path)).then(
    (uri) => ({ uri }),
    () => downloadPicture(path).then((bytes) => bytes && { bytes }),
  );
  if (!file) return null;
  const copy = `${uid}/${randomUUID()}${path.slice(path.lastIndexOf('.'))}`;
  await deviceMediaStore.put(copy, file);
  return copy;
}

/** Makes a private, credited copy with my notes and collections, and answers with its id. */
export function useKeepCopy(): (view: RecipeView) => Promise<string> {
  const uid = useMyId();
  const saveRecipe = useSaveRecipe();
  return async (view) => {
    const id = randomUUID();
    const picture = view.recipe.photoPath ?? view.post?.thumbPath;
    const photoPath = picture ? await copyPicture(uid, picture) : null;
    const url = config.webUrl + routes.recipe(view.recipe.id);
    await saveRecipe({ id, content: copyOf(view, { photoPath, url }) });
    const original = useCookbookStore.getState().items.get(view.recipe.id);
    if (original?.saved) {
      const { rating, usualServings, collectionIds, notes, cookedAt } = original;
      const add = { collectionIds, notes, cookedAt };
      await wishChanges(uid, [{ ids: [id], set: { rating, usualServings }, add }]);
    }
    return id;
  };
}

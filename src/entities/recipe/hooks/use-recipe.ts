import { isRefusal, Refusal } from '@cooking/core/contract';
import { personSchema } from '@cooking/core/profile';
import type { RecipeView } from '@cooking/core/recipe';
import { useQuery } from '@tanstack/react-query';
import { useProfile } from '@/entities/profile';
import { useMyId } from '@/entities/session';
import { useWish } from '@/modules/outbox';
import type { Loadable } from '@/shared/components';
import { fetched, keptOnDevice, useRefreshOnReturn } from '@/shared/query';
import { fetchRecipe, RECIPE_WISH, recipeKeys, wishRecipe } from '../api/recipe-api';
import type { RecipeSave } from '../api/recipe-api';

const DELETED = new Refusal('unavailable');

/** `fetchedAt` is when the server was asked, or 0 for what only this device knows. */
export type RecipeQuery = Loadable<RecipeView> & { fetchedAt: number };

/** A recipe with my unsent edit. `kept` is a copy on the device, shown unless the server's is as new. */
export function useRecipe(id: string, kept?: RecipeView): RecipeQuery {
  const queryKey = recipeKeys.one(id);
  // Asked about a new recipe that is still on its way, the server would say that there is none.
  const unsent = useWish(RECIPE_WISH + id, Infinity) !== undefined;
  const { data, error, errorUpdatedAt, refetch } = useQuery({
    queryKey,
    queryFn: () => fetched(fetchRecipe(id)),
    enabled: !unsent,
    ...keptOnDevice,
  });
  useRefreshOnReturn(queryKey);

  const fetchedAt = data?.fetchedAt ?? 0;
  const wished = useWish<RecipeView | null>(
    RECIPE_WISH + id,
    isRefusal(error) ? errorUpdatedAt : fetchedAt,
  );
  if (wished?.value === null) return { data: undefined, error: DELETED, refetch, fetchedAt };
  const known = wished?.value ?? data;
  const keptIsNewer =
    wished?.outcome.state !== 'waiting' &&
    kept !== undefined &&
    kept.recipe.updatedAt > (known?.recipe.updatedAt ?? -Infinity);
  return { data: keptIsNewer ? kept : known, error: wished ? null : error, refetch, fetchedAt };
}

/** Shows at once, and resolves when the recipe is safely on the device. */
export function useSaveRecipe(): (save: RecipeSave) => Promise<void> {
  const id = useMyId();
  // Offline, my profile may never have been loaded. The server's answer brings the name.
  const me = useProfile(id).data?.profile ?? { id, handle: '', displayName: '', avatarPath: null };
  return (save) => wishRecipe(personSchema.parse(me), save);
}

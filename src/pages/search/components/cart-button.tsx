import { missingLines, type MissingIngredient } from '@cooking/core/search';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { readContent, useCookbookStore } from '@/entities/cookbook';
import { fetchRecipe } from '@/entities/recipe';
import { useMyId } from '@/entities/session';
import { useAddToShoppingList } from '@/entities/shopping';
import { IconButton, showToast } from '@/shared/components';
import { describeError, useText } from '@/shared/i18n';

type CartButtonProps = { recipe: { id: string; title: string }; missing: MissingIngredient[] };

/** Adds the recipe's own lines for what the pantry lacks to the shopping list. */
export function CartButton({ recipe: { id, title }, missing }: CartButtonProps): ReactElement {
  const t = useText();
  const myId = useMyId();
  const addToList = useAddToShoppingList();
  const adding = useMutation({
    mutationFn: async () => {
      const item = useCookbookStore.getState().items.get(id);
      const kept = item && (await readContent(myId, item))?.recipe;
      return kept ?? (await fetchRecipe(id)).recipe;
    },
    onSuccess: (recipe) =>
      addToList([{ ...recipe, onlyLineIds: missingLines(recipe, missing).map((line) => line.id) }]),
    onError: (error) => showToast(describeError(t, error)),
  });
  return (
    <IconButton
      icon="cart-outline"
      color="action"
      label={t('search.shopMissing', { title })}
      disabled={adding.isPending}
      onPress={() => adding.mutate()}
    />
  );
}

import { adding, changesNothing, undoing, type RecipeToShopFor } from '@cooking/core/shopping';
import { router } from 'expo-router';
import { showToast } from '@/shared/components';
import { translate } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { currentEntries, useShoppingStore } from '../store/shopping-store';
import { useChangeShoppingList } from './use-shopping-list';

function hasLines({ ingredients, onlyLineIds }: RecipeToShopFor): boolean {
  return (onlyLineIds ?? ingredients.filter(({ heading }) => !heading)).length > 0;
}

/** Adds recipes' ingredients to what is on my list, and says so. */
export function useAddToShoppingList(): (recipes: readonly RecipeToShopFor[]) => void {
  const change = useChangeShoppingList();
  return (recipes) => {
    const entries = currentEntries();
    const byId = new Map(entries.map((entry) => [entry.id, entry]));
    const changes = recipes.filter(hasLines).map((recipe) => adding(byId.get(recipe.id), recipe));
    if (changes.length === 0) return showToast(translate('shopping.noIngredients'));
    // Sent even if it changes nothing here: another device may have removed the recipe.
    if (!change(changes)) return;
    const view = {
      label: translate('shopping.view'),
      onPress: () => router.push(routes.shoppingList),
    };
    if (changesNothing(entries, changes))
      return showToast(translate('shopping.alreadyThere'), view);
    const undo = {
      label: translate('common.undo'),
      onPress: () => change(undoing(entries, changes)),
    };
    // A device that has never had the list cannot know what to go back to.
    const canUndo = useShoppingStore.getState().fetchedAt > 0;
    showToast(translate('shopping.added'), ...(canUndo ? [undo, view] : [view]));
  };
}

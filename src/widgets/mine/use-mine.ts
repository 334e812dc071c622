import { blankEntry, type CookbookEntry, type EntryEdit } from '@cooking/core/cookbook';
import type { RecipeView } from '@cooking/core/recipe';
import { useCookbookActions, useFromCookbook } from '@/entities/cookbook';

export type MineProps = { entry: CookbookEntry; onEdit: (edit: EntryEdit) => void };

/** What is mine on a recipe. An edit saves the recipe, if it is not saved yet. */
export function useMine(view: RecipeView): MineProps {
  const { id } = view.recipe;
  const { save } = useCookbookActions();
  const entry = useFromCookbook(({ items }) => items.get(id)) ?? blankEntry(id);
  return { entry, onEdit: (edit) => save(view, edit) };
}

import type { Recipe } from '@cooking/core/recipe';
import { following, type ShoppingEntry } from '@cooking/core/shopping';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useFromCookbook, useKeptRecipe } from '@/entities/cookbook';
import { useRecipe } from '@/entities/recipe';
import { useChangeShoppingList } from '@/entities/shopping';

type EntryProps = { entry: ShoppingEntry };

function useFollowing(entry: ShoppingEntry, recipe: Recipe | undefined): void {
  const change = useChangeShoppingList();
  const follow = useEffectEvent(() => recipe && change(following(entry, recipe)));
  // Once for each version of the recipe, so that a refused write is not made again and again.
  useEffect(() => void follow(), [recipe?.updatedAt]);
}

function FromCookbook({ entry }: EntryProps): null {
  useFollowing(entry, useKeptRecipe(entry.id)?.recipe);
  return null;
}

function FromServer({ entry }: EntryProps): null {
  useFollowing(entry, useRecipe(entry.id).data?.recipe);
  return null;
}

/**
 * Keeps a listed recipe's lines as its author has them now. One in my cookbook costs no read. One
 * that is deleted or hidden keeps the lines that it had.
 */
export function Corrections({ entry }: EntryProps): ReactElement | null {
  const complete = useFromCookbook((cookbook) => cookbook.complete);
  const item = useFromCookbook(({ items }) => items.get(entry.id));
  if (!item?.saved) return complete ? <FromServer entry={entry} /> : null;
  return item.version > entry.recipeVersion ? <FromCookbook entry={entry} /> : null;
}

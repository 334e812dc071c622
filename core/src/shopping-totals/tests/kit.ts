import { adding, applyChanges, isListed } from '../../shopping';
import type { RecipeToShopFor, ShoppingEntry } from '../../shopping';
import { shoppingItems, type ShoppingItem } from '..';

export function recipeOf(
  id: string,
  lines: string[],
  more: Partial<RecipeToShopFor> = {},
): RecipeToShopFor {
  const ingredients = lines.map((text, at) => ({ id: `i${at}`, heading: false, text }));
  return { id, title: id, language: null, servings: 4, updatedAt: 1, ingredients, ...more };
}

export function withRecipe(entries: ShoppingEntry[], recipe: RecipeToShopFor): ShoppingEntry[] {
  return applyChanges(entries, [
    adding(
      entries.find(({ id }) => id === recipe.id),
      recipe,
    ),
  ]);
}

export function itemsOf(entries: ShoppingEntry[]): ShoppingItem[] {
  return shoppingItems(entries.filter(isListed), 'en');
}

export function listed(entries: ShoppingEntry[]): string[] {
  return itemsOf(entries).map(
    ({ name, amount, bought }) => `${bought ? '✓ ' : ''}${name}${amount && `: ${amount}`}`,
  );
}

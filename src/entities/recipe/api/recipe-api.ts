import { idSchema, Refusal } from '@cooking/core/contract';
import type { Person } from '@cooking/core/profile';
import { deleteRecipe, getRecipe, saveRecipe } from '@cooking/core/recipe';
import type { Recipe, RecipeContent, RecipeView } from '@cooking/core/recipe';
import { call } from '@/modules/firebase';
import { callStep, useOutbox, wish, type Step } from '@/modules/outbox';

export const recipeKeys = { one: (id: string): string[] => ['recipe', id] };

/** Followed by the recipe's id. The value is the `RecipeView` as saved, or null once deleted. */
export const RECIPE_WISH = 'recipe/';

export async function fetchRecipe(id: string): Promise<RecipeView> {
  if (!idSchema.safeParse(id).success) throw new Refusal('unavailable');
  return call(getRecipe, { id });
}

export type RecipeSave = {
  id: string;
  /** A photo that `before` does not have must be in the device's media store. */
  content: RecipeContent;
  /** Absent for a new recipe. */
  before?: RecipeView;
};

function uploadsOf({ content: { photoPath: path }, before }: RecipeSave): Step[] {
  if (path === null) return [];
  // This wish replaces any earlier one, and so takes over an upload that still waits.
  const onDeviceOnly = path !== before?.recipe.photoPath || useOutbox.getState().uploads.has(path);
  return onDeviceOnly ? [{ type: 'upload', path }] : [];
}

function typedText({ title, description, ingredients, steps }: RecipeContent): string {
  const lists = [ingredients, steps].map((lines) => lines.map(({ text }) => text).join('\n'));
  return [title, description, ...lists].filter(Boolean).join('\n\n');
}

export function wishRecipe(me: Person, save: RecipeSave): Promise<void> {
  const { id, content, before } = save;
  const now = Date.now();
  const stored = before?.recipe ?? { id, authorId: me.id, postId: null, createdAt: now };
  return wish<RecipeView>({
    key: RECIPE_WISH + id,
    value: {
      recipe: { ...stored, ...content, updatedAt: now },
      author: before?.author ?? me,
      post: before?.post ?? null,
    },
    what: content.title,
    text: typedText(content),
    steps: [...uploadsOf(save), callStep(saveRecipe, { id, content })],
    refresh: [recipeKeys.one(id), ['post']],
  });
}

export function wishRecipeDeleted({ id, title }: Pick<Recipe, 'id' | 'title'>): Promise<void> {
  return wish({
    key: RECIPE_WISH + id,
    value: null,
    what: title,
    steps: [callStep(deleteRecipe, { id })],
    refresh: [recipeKeys.one(id), ['post']],
  });
}

import { idSchema, Refusal } from '@cooking/core/contract';
import type { Person } from '@cooking/core/profile';
import {
  deleteRecipe,
  editRecipe,
  EDITS_A_CALL,
  getRecipe,
  saveRecipe,
} from '@cooking/core/recipe';
import type { Conflict, Recipe, RecipeContent, RecipeEdit, RecipeView } from '@cooking/core/recipe';
import { applyEdit, editOf, photosInUse } from '@cooking/core/recipe-merge';
import { randomUUID } from 'expo-crypto';
import chunk from 'lodash/chunk';
import { call } from '@/modules/firebase';
import { callStep, useOutbox, waitingInputs, wish, type Step } from '@/modules/outbox';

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
  /** What the cook started from, if that is not `before`. */
  base?: RecipeContent;
  undecided?: Conflict[];
  decidedIds?: string[];
};

/** A wish replaces any earlier one, and so takes over the edits that have had no answer. */
function waitingEdits(key: string): RecipeEdit[] {
  return [
    ...waitingInputs(key, saveRecipe).map(({ content }) => editOf(randomUUID(), null, content)),
    ...waitingInputs(key, editRecipe).flatMap(({ edits }) => edits),
  ];
}

function typedText({ title, description, ingredients, steps }: RecipeContent): string {
  const lists = [ingredients, steps].map((lines) => lines.map(({ text }) => text).join('\n'));
  return [title, description, ...lists].filter(Boolean).join('\n\n');
}

export async function wishRecipe(me: Person, save: RecipeSave): Promise<void> {
  const { id, content, before, base = before?.recipe, undecided = [], decidedIds = [] } = save;
  const key = RECIPE_WISH + id;
  const edit = { ...editOf(randomUUID(), base ?? null, content), undecided, decidedIds };
  const known = before ? { content: before.recipe, conflicts: before.conflicts ?? [] } : null;
  const merged = applyEdit(known, edit);

  const { uploads } = useOutbox.getState();
  const onServer = known ? photosInUse(known).filter((path) => !uploads.has(path)) : [];
  const steps = [
    ...photosInUse(merged)
      .filter((path) => !onServer.includes(path))
      .map((path): Step => ({ type: 'upload', path })),
    ...chunk([...waitingEdits(key), edit], EDITS_A_CALL).map((edits) =>
      callStep(editRecipe, { id, edits }),
    ),
  ];
  const now = Date.now();
  const stored = before?.recipe ?? { id, authorId: me.id, postId: null, createdAt: now };
  await wish<RecipeView>({
    key,
    value: {
      recipe: { ...stored, ...merged.content, updatedAt: now },
      author: before?.author ?? me,
      post: before?.post ?? null,
      conflicts: merged.conflicts,
    },
    what: content.title,
    text: typedText(content),
    steps,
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

import type { Post } from '@cooking/core/post';
import type { RecipeContent } from '@cooking/core/recipe';
import type { RecipeDraft, RecipeValues, RecipeVersion } from '@cooking/core/recipe-edit';
import type { UseFormReturn } from 'react-hook-form';

export type Form = UseFormReturn<RecipeValues, unknown, RecipeContent>;

/** What the typing started from, and what it has met with since. */
export type Origin = Omit<RecipeDraft, 'values'>;

export type RecipeFormProps = {
  /** Names the draft that is kept while typing, and reopened the next time. */
  draftKey: string;
  /** A stored recipe, or `blankRecipe`. */
  content: RecipeVersion;
  /** The post in whose video the steps can have moments. */
  post?: Post | null;
  /** Stores the result. A new photo is in the device's media store. The draft goes once it resolves. */
  onSave: (content: RecipeContent, origin: Origin) => Promise<void>;
  onSaved: () => void;
};

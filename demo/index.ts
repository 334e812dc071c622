import type { Language } from '@cooking/core/language';
import type { RecipeContent } from '@cooking/core/recipe';
import { findDurations } from '@cooking/core/recipe-text';
import { linesOf, stepsOf, type Kitchen, type WrittenPost, type WrittenRecipe } from './kitchen';
import { KITCHENS } from './kitchens';
import { avatarFileOf, clipFileOf, pictureFilesOf, SHOT_SECONDS } from './media-files';
import type { SeedContent, SeedPost } from './types';

/** Whom "Enter as a demo cook" opens. */
export const DEMO_COOK_HANDLE = 'sam_skillet';

function recipeOf(written: WrittenRecipe, language: Language): RecipeContent {
  const { title, caption, cuisine, diets, makes, minutes } = written;
  return {
    title,
    description: caption,
    language,
    cuisine,
    diets,
    servings: typeof makes === 'number' ? makes : null,
    yieldText: typeof makes === 'string' ? makes : null,
    totalMinutes: minutes,
    ingredients: linesOf(written.ingredients).map((line, place) => ({
      id: `ingredient-${place + 1}`,
      heading: line.endsWith(':'),
      text: line.replace(/\s*:$/, ''),
    })),
    steps: stepsOf(written).map(({ text }, place) => ({
      id: `step-${place + 1}`,
      heading: false,
      text,
      timerSec: findDurations(text)[0]?.seconds ?? null,
      videoSec: clipFileOf(written) ? (place + 1) * SHOT_SECONDS : null,
    })),
    photoPath: null,
    source: null,
  };
}

function postOf(written: WrittenPost, cook: Kitchen['cook']): SeedPost {
  const { key, caption, hashtags, cuisine, diets, hoursAgo } = written;
  return {
    key,
    authorHandle: cook.handle,
    kind: 'kind' in written ? written.kind : 'recipe',
    caption,
    hashtags,
    cuisine,
    diets,
    hoursAgo,
    pictureFiles: pictureFilesOf(written),
    clipFile: clipFileOf(written),
    recipe: 'kind' in written ? null : recipeOf(written, cook.language),
  };
}

export function demoContent(): SeedContent {
  return {
    cooks: KITCHENS.map(({ cook }) => ({ ...cook, avatarFile: avatarFileOf(cook.handle) })),
    posts: KITCHENS.flatMap(({ cook, posts }) => posts.map((post) => postOf(post, cook))),
  };
}

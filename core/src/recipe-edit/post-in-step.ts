import type { Post } from '../post';
import type { Recipe, RecipeContent } from '../recipe';
import { recipeOnPost } from '../recipe-time';
import { unbrokenDiets } from '../search';

/** Whether the post shows nothing but its recipe and that recipe's photo. */
export function isOnlyItsRecipe(post: Post, { photoPath }: RecipeContent): boolean {
  return post.type === 'recipe' && post.mediaPaths.every((path) => path === photoPath);
}

/**
 * What changes on a post when its recipe is edited. A cuisine or diet that was chosen for the post
 * alone stays, unless the recipe now breaks it.
 */
export function postInStep(post: Post, before: Recipe, after: RecipeContent): Partial<Post> {
  const { photoPath } = after;
  const ownDiets = post.diets.filter((diet) => !before.diets.includes(diet));
  const followsPhoto = photoPath !== before.photoPath && isOnlyItsRecipe(post, before);
  return {
    recipe: recipeOnPost(before.id, after),
    cuisine: after.cuisine === before.cuisine ? post.cuisine : after.cuisine,
    diets: unbrokenDiets({ ...post, diets: ownDiets }, after),
    ...(followsPhoto && {
      mediaPaths: photoPath === null ? [] : [photoPath],
      thumbPath: photoPath,
      aspectRatio: null,
    }),
  };
}

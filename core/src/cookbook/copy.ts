import { recipeContentSchema, type RecipeContent, type RecipeView } from '../recipe';
import { isListed } from '../post';

/** A copy outlives its author's choice of audience, so only a public recipe may be copied. */
export function mayCopy({ recipe, post }: RecipeView, userId: string): boolean {
  return recipe.authorId !== userId && post?.visibility === 'everyone' && isListed(post);
}

/** A credited copy. It has no video, and `photoPath` is the copier's own file. */
export function copyOf(
  { recipe, author }: RecipeView,
  { photoPath, url }: { photoPath: string | null; url: string | null },
): RecipeContent {
  return recipeContentSchema.parse({
    ...recipe,
    steps: recipe.steps.map((step) => ({ ...step, videoSec: null })),
    photoPath,
    source: { name: `${author.displayName} (@${author.handle})`, url },
  });
}

import type { ContentKind } from '@cooking/core/post';
import type { Dish } from './artwork/dish';
import type { SeedCook, SeedPost } from './types';

type Written = Pick<SeedPost, 'key' | 'caption' | 'hashtags' | 'cuisine' | 'diets' | 'hoursAgo'> & {
  /** What the poster shows. */
  dish: Dish;
  /** Makes it a post of this many pictures instead of a clip. */
  photos?: number;
  /** A line a step: the action and the emoji that its shot shows, then `|` and a recipe's text. */
  steps: string;
};

export type WrittenRecipe = Written & {
  title: string;
  /** A number of servings, or any other yield in words. */
  makes: number | string;
  minutes: number;
  /** A line each. A heading ends with a colon. */
  ingredients: string;
};

export type WrittenPost = WrittenRecipe | (Written & { kind: Exclude<ContentKind, 'recipe'> });

/** A cook and all that they posted. `face` names the emoji of the avatar. */
export type Kitchen = { cook: Omit<SeedCook, 'avatarFile'>; face: string; posts: WrittenPost[] };

export type WrittenStep = { action: string; emoji: string[]; text: string };

export function linesOf(block: string): string[] {
  return block.trim().split(/\s*\n\s*/);
}

export function stepsOf(post: WrittenPost): WrittenStep[] {
  return linesOf(post.steps).map((line) => {
    const [shot = '', text = ''] = line.split(' | ');
    const [action = '', ...emoji] = shot.split(' ');
    return { action, emoji, text };
  });
}

import { HANDLE_LIMIT } from '@cooking/core/profile';

export function seededCookId(handle: string): string {
  return `cook-${handle.replaceAll('_', '-')}`;
}

export function seededPostId(key: string): string {
  return `post-${key}`;
}

export function seededRecipeId(key: string): string {
  return `recipe-${key}`;
}

/** `ana`, `ana_2`, `ana_3`, each cut to the longest that a handle may be. */
export function numberedHandle(stem: string, number: number): string {
  const ending = number > 1 ? `_${number}` : '';
  return stem.slice(0, HANDLE_LIMIT - ending.length) + ending;
}

/**
 * Queries that use only `==`, `in` and `array-contains`, and so need no composite index, written
 * as `'posts: authorId, status'`. They are listed because the emulator reports them exactly as it
 * reports a query that sorts upwards by its last field, which fails in production without one.
 */
export const EQUALITY_ONLY_QUERIES: readonly string[] = [
  'boosts: buyerId, postId',
  'comments: authorId, creatorId, state',
  'entries: collectionIds, saved',
  'posts: authorId, mediaPaths',
  'posts: authorId, thumbPath',
  'posts: expiresAt, recipe.id, status, visibility',
  'posts: expiresAt, status, visibility',
  'recipes: authorId, morePhotoPaths',
  'recipes: authorId, photoPath',
  'reports: status, targetId, targetType',
  'saves: authorId, userId',
];

import { UNDECORATED, type StoredPost } from '@cooking/core/post';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import { versioned } from '../shared/documents';

export type NewPost = Pick<StoredPost, 'authorId' | 'type' | 'kind' | 'visibility' | 'createdAt'> &
  Partial<Omit<StoredPost, 'id' | 'hasRecipe'>>;

/** A post's document. Every field is present, since queries and rules cannot match a missing one. */
export function postDocument({
  createdAt,
  expiresAt = null,
  recipe = null,
  ...fields
}: NewPost): DocumentData {
  return versioned({
    mediaPaths: [],
    thumbPath: null,
    durationSec: null,
    aspectRatio: null,
    ...UNDECORATED,
    caption: '',
    hashtags: [],
    cuisine: null,
    diets: [],
    commentsOn: true,
    allowRemix: true,
    remixOfId: null,
    remixMode: null,
    status: 'published',
    likeCount: 0,
    commentCount: 0,
    shareCount: 0,
    saveCount: 0,
    reactionCounts: {},
    viewCount: 0,
    completionCount: 0,
    ...fields,
    recipe: recipe && { id: recipe.id, title: recipe.title, totalMinutes: recipe.totalMinutes },
    hasRecipe: recipe !== null,
    expiresAt: expiresAt === null ? null : Timestamp.fromMillis(expiresAt),
    createdAt: Timestamp.fromMillis(createdAt),
  } satisfies Record<Exclude<keyof StoredPost, 'id'>, unknown>);
}

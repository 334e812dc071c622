import { isListed, type Post, type StoredPost } from '../post';
import type { Profile } from '../profile';
import type { Recipe } from '../recipe';
import {
  creatorDocument,
  postedDocument,
  SEARCH_DOCUMENT_VERSION,
  type SearchDocument,
} from '../search';
import type { Visibility } from '../visibility';

/** Raise it whenever an entry's shape or meaning changes. */
const ENTRY_VERSION = 1;

/** A catalogue of another format is never read: it is built afresh. */
export const CATALOGUE_FORMAT = `${ENTRY_VERSION}-${SEARCH_DOCUMENT_VERSION}`;

export type Medium = 'video' | 'photo' | 'text';

/** Analysed when it is written, so that a server that starts has only to list the terms. */
export type CatalogueDocument = SearchDocument & {
  visibility: Visibility;
  recipeId: string | null;
};

export type PostTallies = Pick<
  StoredPost,
  'viewCount' | 'completionCount' | 'likeCount' | 'commentCount' | 'shareCount'
>;

export type PostEntry = PostTallies &
  Pick<Post, 'id' | 'authorId' | 'visibility' | 'createdAt' | 'cuisine' | 'diets'> & {
    kind: 'post';
    medium: Medium;
    document: CatalogueDocument;
  };

export type PersonEntry = Pick<Profile, 'id' | 'handle' | 'displayName' | 'followerCount'> & {
  kind: 'person';
  document: CatalogueDocument;
};

/** What is kept in memory of a post or a person. It may be stale, so it only ever proposes. */
export type CatalogueEntry = PostEntry | PersonEntry;
export type EntryKind = CatalogueEntry['kind'];

function mediumOf(post: Post): Medium {
  if (post.durationSec !== null) return 'video';
  return post.mediaPaths.length > 0 ? 'photo' : 'text';
}

/** Null for a post that no feed or search lists. */
export function postEntry(post: StoredPost, recipe: Recipe | null): PostEntry | null {
  if (!isListed(post)) return null;
  return {
    kind: 'post',
    id: post.id,
    authorId: post.authorId,
    visibility: post.visibility,
    createdAt: post.createdAt,
    medium: mediumOf(post),
    cuisine: post.cuisine,
    diets: post.diets,
    viewCount: post.viewCount,
    completionCount: post.completionCount,
    likeCount: post.likeCount,
    commentCount: post.commentCount,
    shareCount: post.shareCount,
    document: {
      ...postedDocument(post, recipe),
      visibility: post.visibility,
      recipeId: recipe?.id ?? null,
    },
  };
}

export function personEntry(profile: Profile): PersonEntry {
  const { id, handle, displayName, followerCount } = profile;
  const document: CatalogueDocument = {
    ...creatorDocument(profile),
    visibility: 'everyone',
    recipeId: null,
  };
  return { kind: 'person', id, handle, displayName, followerCount, document };
}

import { idSchema, Refusal, type Page } from '@cooking/core/contract';
import { postSchema, type Post, type PostCard } from '@cooking/core/post';
import { personSchema } from '@cooking/core/profile';
import type { Visibility } from '@cooking/core/visibility';
import { collection, query, where } from 'firebase/firestore';
import { fetchStanding } from '@/entities/relation';
import { firestore, readDocument, readPage } from '@/modules/firebase';

const GRID_PAGE_SIZE = 18;

export type PostGrid = { authorId: string; audiences: Visibility[]; recipesOnly: boolean };

export const postKeys = {
  one: (id: string): string[] => ['post', 'one', id],
  grid: (grid: PostGrid): unknown[] => ['post', 'grid', grid],
};

/** Rules cannot filter, so the query asks only for the audiences that the viewer is in. */
export function fetchGridPage(
  { authorId, audiences, recipesOnly }: PostGrid,
  cursor: string | null,
): Promise<Page<Post>> {
  const from = query(
    collection(firestore, 'posts'),
    where('authorId', '==', authorId),
    where('status', '==', 'published'),
    where('expiresAt', '==', null),
    where('visibility', 'in', audiences),
    ...(recipesOnly ? [where('hasRecipe', '==', true)] : []),
  );
  return readPage({
    from,
    newestBy: 'createdAt',
    size: GRID_PAGE_SIZE,
    cursor,
    schema: postSchema,
  });
}

export async function fetchPostCard(myId: string, id: string): Promise<PostCard> {
  const post = idSchema.safeParse(id).success && (await readDocument(`posts/${id}`, postSchema));
  if (!post || post.status === 'removed') throw new Refusal('unavailable');
  const [author, { follows }] = await Promise.all([
    readDocument(`profiles/${post.authorId}`, personSchema),
    fetchStanding(myId, post.authorId),
  ]);
  if (!author) throw new Refusal('unavailable');
  return { ...post, author: { ...author, followed: follows } };
}

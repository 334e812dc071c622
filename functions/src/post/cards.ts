import { Refusal } from '@cooking/core/contract';
import { postSchema, type Post, type PostCard } from '@cooking/core/post';
import { maySee } from '@cooking/core/visibility';
import { loadPeople } from '../relation/people';
import { loadStanding, loadStandings, type StandingTo } from '../relation/standings';
import { loadMany, loadOne } from '../shared/documents';
import type { Caller } from '../shared/serve';

export function loadPosts(postIds: Iterable<string>): Promise<Map<string, Post>> {
  return loadMany('posts', postSchema, postIds);
}

/** Those of the posts that the viewer may see, in order, each with its author. */
export async function cardsOf(
  posts: Iterable<Post>,
  standingTo: StandingTo,
  now: number,
): Promise<PostCard[]> {
  const visible = [...posts].filter((post) => maySee(standingTo(post.authorId), post, now));
  const authors = await loadPeople(visible.map((post) => post.authorId));
  return visible.flatMap((post) => {
    const author = authors.get(post.authorId);
    return author
      ? { ...post, author: { ...author, followed: standingTo(author.id).follows } }
      : [];
  });
}

/** Loads posts as cards, in order, leaving out those that the caller may not see. */
export async function loadPostCards(
  postIds: Iterable<string>,
  { userId, now }: Caller,
): Promise<PostCard[]> {
  const posts = [...(await loadPosts(postIds)).values()];
  const authorIds = posts.map((post) => post.authorId);
  return cardsOf(posts, await loadStandings(userId, authorIds), now);
}

export async function requireVisiblePost(postId: string, { userId, now }: Caller): Promise<Post> {
  const post = await loadOne('posts', postSchema, postId);
  if (post && maySee(await loadStanding(userId, post.authorId), post, now)) return post;
  throw new Refusal('unavailable');
}

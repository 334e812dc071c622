import { isRefusal } from '@cooking/core/contract';
import type { FeedCard } from '@cooking/core/feed';
import { postSchema, type Post, type PostCard } from '@cooking/core/post';
import { create } from 'zustand';
import { watchDocument } from '@/modules/firebase';
import type { Fetched } from '@/shared/query';

/** `fetchedAt` dates the author's follow state, and `countsAt` the post's own fields. */
export type LivePost = Fetched<FeedCard> & { countsAt: number };

type Heard = Post & { countsAt: number };

const MOST_REMEMBERED = 50;

/** What listeners have heard of posts, which every list that holds those posts takes up. */
export const usePostNews = create<{
  heard: readonly Heard[];
  goneAt: ReadonlyMap<string, number>;
}>(() => ({ heard: [], goneAt: new Map() }));

export function withNews(card: Fetched<PostCard>, heard: Heard | undefined): LivePost {
  const newer = heard && heard.countsAt >= card.fetchedAt ? heard : undefined;
  return { countsAt: card.fetchedAt, ...card, ...newer };
}

/** Listens until the returned function is called. */
export function listenToPost(id: string, onGone: () => void): () => void {
  function noteGone(): void {
    usePostNews.setState(({ goneAt }) => ({ goneAt: new Map(goneAt).set(id, Date.now()) }));
    onGone();
  }

  function note(post: Post): void {
    const others = usePostNews.getState().heard.filter((other) => other.id !== id);
    usePostNews.setState({
      heard: [{ ...post, countsAt: Date.now() }, ...others].slice(0, MOST_REMEMBERED),
    });
  }

  return watchDocument(
    `posts/${id}`,
    postSchema,
    (post) => (post && post.status !== 'removed' ? note(post) : noteGone()),
    (error) => isRefusal(error) && noteGone(),
  );
}

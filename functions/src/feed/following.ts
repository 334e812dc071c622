import type { Page } from '@cooking/core/contract';
import { newestAfter, type FeedPlace } from '@cooking/core/feed';
import type { PostCard } from '@cooking/core/post';
import { cursorParts } from '../shared/paging';
import type { Caller } from '../shared/serve';
import { fillPage } from './fill-page';

function placeOf(cursor: string): FeedPlace {
  const [createdAt, id = ''] = cursorParts(cursor, /^(\d{1,15}):([A-Za-z0-9-]{1,128})$/);
  return { createdAt: Number(createdAt), id };
}

export async function followingPage(
  cursor: string | null,
  caller: Caller,
): Promise<Page<PostCard>> {
  const place = cursor === null ? null : placeOf(cursor);
  const { cards, hasMore } = await fillPage(
    {
      includesAuthor: (standing) => standing.follows,
      choose: (candidates, count) => newestAfter(candidates, place, count),
    },
    caller,
  );
  const last = cards.at(-1);
  return { items: cards, next: hasMore && last ? `${last.createdAt}:${last.id}` : null };
}

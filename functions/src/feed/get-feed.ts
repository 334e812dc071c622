import type { Page } from '@cooking/core/contract';
import type { getFeed } from '@cooking/core/feed';
import type { PostCard } from '@cooking/core/post';
import { requireAccount } from '../account/accounts';
import type { Caller, InputOf } from '../shared/serve';
import { followingPage } from './following';
import { forYouPage } from './for-you';

export async function handleGetFeed(
  { feed, cursor }: InputOf<typeof getFeed>,
  caller: Caller,
): Promise<Page<PostCard>> {
  const { interests } = await requireAccount(caller.userId);
  return feed === 'for-you' ? forYouPage(interests, cursor, caller) : followingPage(cursor, caller);
}

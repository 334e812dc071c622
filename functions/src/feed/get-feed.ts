import type { Page } from '@cooking/core/contract';
import type { FeedCard, getFeed } from '@cooking/core/feed';
import { requireAccount } from '../account/accounts';
import type { Caller, InputOf } from '../shared/serve';
import { followingPage } from './following';
import { forYouPage } from './for-you';
import { withTallies } from './tallies';

export async function handleGetFeed(
  { feed, cursor }: InputOf<typeof getFeed>,
  caller: Caller,
): Promise<Page<FeedCard>> {
  const { interests } = await requireAccount(caller.userId);
  const { items, next } = await (feed === 'for-you'
    ? forYouPage(interests, cursor, caller)
    : followingPage(cursor, caller));
  return { items: await withTallies(items, caller.userId), next };
}

import type { ReactElement } from 'react';
import { Notice, QueryState } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { useOnline, type PagedQuery } from '@/shared/query';
import { PostSkeleton } from './post-skeleton';

/** Stands for the next page of posts, and says why it has not come. */
export function MorePosts<Item>({ query }: { query: PagedQuery<Item> }): ReactElement {
  const t = useText();
  if (!useOnline()) {
    return (
      <Notice
        icon="cloud-offline-outline"
        title={t('common.offline')}
        hint={t('feed.offlineHint')}
      />
    );
  }
  const { data, error, fetchNextPage, refetch } = query;
  const more = { data: undefined, error, refetch: data ? fetchNextPage : refetch };
  return <QueryState query={more} skeleton={<PostSkeleton />} />;
}

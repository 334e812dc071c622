import type { FeedName } from '@cooking/core/feed';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import type { Feed } from '@/entities/post';
import { Notice, showToast } from '@/shared/components';
import { translate, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { MorePosts, PostPager } from '@/widgets/post-pager';

export function FeedView({ name, feed }: { name: FeedName; feed: Feed }): ReactElement {
  const { posts, query, refresh } = feed;

  const fellBack = query.isLoadingError && posts !== undefined;
  useEffect(() => {
    if (!fellBack) return;
    showToast(translate('feed.fellBack'), { label: translate('common.retry'), onPress: refresh });
  }, [fellBack, refresh]);

  const end = <FeedEnd name={name} feed={feed} />;
  if (!posts?.length) return end;
  return (
    <PostPager
      posts={posts}
      end={end}
      startIndex={feed.index}
      onArrive={feed.setIndex}
      onRefresh={refresh}
    />
  );
}

/** What stands where the posts stop, or in their place if there are none. */
function FeedEnd({ name, feed }: { name: FeedName; feed: Feed }): ReactElement {
  const t = useText();
  const startAgain = { label: t('feed.refresh'), onPress: feed.refresh };

  if (feed.hasMore) return <MorePosts query={feed.query} />;
  if (feed.posts?.length) {
    return (
      <Notice
        icon="checkmark-done-outline"
        title={t('feed.caughtUp')}
        hint={t('feed.caughtUpHint')}
        action={startAgain}
      />
    );
  }
  if (name === 'following') {
    return (
      <Notice
        icon="people-outline"
        title={t('feed.followCooks')}
        hint={t('feed.followCooksHint')}
        action={{ label: t('feed.findCooks'), onPress: () => router.navigate(routes.search()) }}
      />
    );
  }
  return (
    <Notice
      icon="videocam-outline"
      title={t('feed.noPosts')}
      hint={t('feed.noPostsHint')}
      action={startAgain}
    />
  );
}

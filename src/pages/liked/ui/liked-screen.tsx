import type { ReactElement } from 'react';
import { useLikedPosts, useStillLiked } from '@/entities/reaction';
import { useBlockedSince } from '@/entities/relation';
import { AppText, PagedList, Screen, ScreenHeader } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { goHome } from '@/shared/navigation';
import { POST_COLUMNS, PostTile, PostTilesSkeleton } from '@/widgets/post-tile';

export function LikedScreen(): ReactElement {
  const t = useText();
  const query = useLikedPosts();
  const stillLiked = useStillLiked();
  const blockedSince = useBlockedSince();
  return (
    <Screen>
      <ScreenHeader title={t('reaction.liked')} />
      <PagedList
        query={query}
        columns={POST_COLUMNS}
        keep={(post) => stillLiked(post) && !blockedSince(post.authorId, post.fetchedAt)}
        ListHeaderComponent={
          <AppText variant="small" color="secondary" style={{ padding: space.lg }}>
            {t('reaction.likedPrivate')}
          </AppText>
        }
        skeleton={<PostTilesSkeleton />}
        empty={{
          icon: 'heart-outline',
          title: t('reaction.noLiked'),
          hint: t('reaction.noLikedHint'),
          action: { label: t('common.goHome'), onPress: goHome },
        }}
        renderItem={({ item }) => <PostTile post={item} />}
      />
    </Screen>
  );
}

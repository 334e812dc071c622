import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStoryArchive } from '@/entities/story';
import { PagedList, Screen, ScreenHeader } from '@/shared/components';
import { formatDate, useLanguage, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { POST_COLUMNS, PostTile, PostTilesSkeleton } from '@/widgets/post-tile';

export function ArchiveScreen(): ReactElement {
  const t = useText();
  const language = useLanguage();
  return (
    <Screen>
      <ScreenHeader title={t('create.archive')} />
      <PagedList
        query={useStoryArchive()}
        columns={POST_COLUMNS}
        skeleton={<PostTilesSkeleton />}
        empty={{
          icon: 'time-outline',
          title: t('create.noStories'),
          hint: t('create.storyHint'),
          action: { label: t('create.camera'), onPress: () => router.push(routes.camera()) },
        }}
        renderItem={({ item }) => (
          <PostTile
            post={{ ...item, recipe: null, caption: formatDate(language, item.createdAt) }}
          />
        )}
      />
    </Screen>
  );
}

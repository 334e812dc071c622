import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useRings } from '@/entities/story';
import { Notice, QueryView, ScreenHeader, Skeleton } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { goHome } from '@/shared/navigation';
import { DarkScreen } from '@/widgets/dark-screen';
import { StoryView } from '../components/story-view';
import { useReel } from '../hooks/use-reel';

/** Plays one author's stories, and then those of the rings after theirs. */
export function StoriesScreen(): ReactElement {
  const t = useText();
  const query = useRings();
  const reel = useReel(query.data ?? [], useLocalSearchParams<{ id: string }>().id);
  if (reel) {
    return (
      <DarkScreen>
        <StoryView key={reel.story.id} reel={reel} />
      </DarkScreen>
    );
  }
  return (
    <DarkScreen>
      <ScreenHeader title={t('create.type-story')} />
      <QueryView query={query} skeleton={<Skeleton flex={1} margin={space.lg} />}>
        {() => (
          <Notice
            icon="time-outline"
            title={t('create.storyGone')}
            hint={t('create.storyGoneHint')}
            action={{ label: t('common.goHome'), onPress: goHome }}
          />
        )}
      </QueryView>
    </DarkScreen>
  );
}

import type { PostCard } from '@cooking/core/post';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Chip, IconButton, Tappable } from '@/shared/components';
import { sizes, space } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import { formatAge } from '@/shared/i18n/format-age';
import { goBack, routes } from '@/shared/navigation';
import { Avatar } from '@/widgets/picture';
import { MuteButton } from '@/widgets/video-controls';
import { RemixCredit } from '@/widgets/remix';

const row = { flexDirection: 'row', alignItems: 'center' } as const;

export function StoryHead({
  story,
  onMenu,
}: {
  story: PostCard;
  onMenu: () => void;
}): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { author } = story;
  return (
    <View style={[row, { paddingStart: space.md, paddingEnd: space.xs }]}>
      <Tappable
        role="link"
        label={author.displayName}
        style={[row, { flex: 1, gap: space.sm, minHeight: sizes.touch }]}
        onPress={() => router.push(routes.person(author.id))}
      >
        <Avatar person={author} size={space.huge} />
        <AppText variant="label" numberOfLines={1} style={{ flexShrink: 1 }}>
          {author.displayName}
        </AppText>
        <AppText variant="small">{formatAge(t, language, story.createdAt)}</AppText>
      </Tappable>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreOptions')} onPress={onMenu} />
      <IconButton icon="close" label={t('common.close')} onPress={goBack} />
    </View>
  );
}

type StoryFootProps = { story: PostCard; paused: boolean; onPaused: (paused: boolean) => void };

export function StoryFoot({ story, paused, onPaused }: StoryFootProps): ReactElement {
  const t = useText();
  const { recipe } = story;
  return (
    <>
      {story.caption ? (
        <AppText align="own" numberOfLines={3}>
          {story.caption}
        </AppText>
      ) : null}
      {story.remixOfId !== null && <RemixCredit sourceId={story.remixOfId} />}
      <View style={row}>
        <View style={[row, { flex: 1 }]}>
          {recipe && (
            <Chip
              role="link"
              icon="restaurant-outline"
              label={recipe.title}
              onPress={() => router.push(routes.recipe(recipe.id))}
            />
          )}
        </View>
        <IconButton
          icon="chatbubble-outline"
          label={t('create.likeOrComment')}
          onPress={() => router.push(routes.post(story.id))}
        />
        {story.durationSec !== null && <MuteButton />}
        <IconButton
          icon={paused ? 'play' : 'pause'}
          label={t(paused ? 'feed.play' : 'feed.pause')}
          onPress={() => onPaused(!paused)}
        />
      </View>
    </>
  );
}

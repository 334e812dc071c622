import { firstUnseen, type Ring } from '@cooking/core/story';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useMyId } from '@/entities/session';
import { useRings } from '@/entities/story';
import { AppText, Chip, Tappable } from '@/shared/components';
import { corners, sizes, space, stage, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { glyphShadow } from '@/shared/platform/over-video';
import { useOnline } from '@/shared/query';
import { Avatar } from '@/widgets/picture';

/** Lies over the feed, and takes no room while nobody has a story. */
export function StoryRings(): ReactElement | null {
  const t = useText();
  const online = useOnline();
  const { data: rings = [], error, refetch, loadMore } = useRings();
  if (rings.length > 0) {
    return (
      <FlatList
        horizontal
        data={rings}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.row}
        onEndReached={loadMore}
        onEndReachedThreshold={0}
        renderItem={({ item }) => <StoryRing ring={item} />}
      />
    );
  }
  if (!error || !online) return null;
  return (
    <View style={[styles.strip, styles.row]}>
      <Chip icon="refresh" label={t('create.storiesFailed')} onPress={() => refetch()} />
    </View>
  );
}

function StoryRing({ ring }: { ring: Ring }): ReactElement {
  const t = useText();
  const colors = useColors();
  const name = useMyId() === ring.id ? t('create.you') : ring.author.displayName;
  const unseen = firstUnseen(ring) !== undefined;
  // A new ring is thicker as well as coloured.
  const line = unseen
    ? { borderWidth: 3, padding: 2, borderColor: colors.accent }
    : { borderWidth: 1, padding: 4, borderColor: stage.track };
  return (
    <Tappable
      role="link"
      label={t(unseen ? 'create.ringUnseen' : 'create.ringSeen', { name })}
      style={[styles.ring, glyphShadow]}
      onPress={() => router.push(routes.stories(ring.id))}
    >
      <View style={[line, { borderRadius: corners.pill }]}>
        <Avatar person={ring.author} />
      </View>
      <AppText
        variant="caption"
        weight="SemiBold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={{ maxWidth: '100%' }}
      >
        {name}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  row: { gap: space.xs, paddingHorizontal: space.sm, paddingTop: space.sm },
  ring: { width: sizes.touch + space.xl, alignItems: 'center', gap: 2 },
});

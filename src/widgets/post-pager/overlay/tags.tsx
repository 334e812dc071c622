import type { Post } from '@cooking/core/post';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Tappable } from '@/shared/components';
import { corners, sizes, space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

/** What kind of post it is, then its hashtags. */
export function Tags({ kind, hashtags }: Pick<Post, 'kind' | 'hashtags'>): ReactElement {
  const t = useText();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      <View style={styles.kind}>
        <AppText variant="caption" weight="SemiBold">
          {t(`feed.kind-${kind}`)}
        </AppText>
      </View>
      {hashtags.map((tag) => (
        <Tappable
          key={tag}
          role="link"
          label={`#${tag}`}
          style={styles.tag}
          onPress={() => router.navigate(routes.search({ text: `#${tag}` }))}
        >
          <AppText variant="label">{`#${tag}`}</AppText>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { minHeight: sizes.touch, alignItems: 'center', gap: space.sm },
  kind: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.small,
    backgroundColor: stage.scrim,
  },
  tag: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

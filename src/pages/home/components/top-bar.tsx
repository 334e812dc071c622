import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { glyphShadow } from '@/shared/platform/over-video';
import { LivesButton } from '@/widgets/live-now';
import { FeedTabs, type FeedTabsProps } from './feed-tabs';

/** The two feeds, with a button on either side. */
export function TopBar(props: FeedTabsProps): ReactElement {
  const t = useText();
  return (
    <View style={[styles.bar, glyphShadow]}>
      <LivesButton />
      <FeedTabs {...props} />
      <IconButton
        icon="book-outline"
        label={t('cookbook.title')}
        onPress={() => router.push(routes.cookbook)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
});

import { FEED_NAMES, type FeedName } from '@cooking/core/feed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Tappable } from '@/shared/components';
import { corners, sizes, space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';

export type FeedTabsProps = { shown: FeedName; onChoose: (name: FeedName) => void };

export function FeedTabs({ shown, onChoose }: FeedTabsProps): ReactElement {
  const t = useText();
  return (
    <View role="tablist" style={styles.tabs}>
      {FEED_NAMES.map((name) => (
        <Tappable
          key={name}
          role="tab"
          label={t(`feed.${name}`)}
          aria-selected={name === shown}
          style={styles.tab}
          onPress={() => onChoose(name)}
        >
          <AppText
            weight={name === shown ? 'Bold' : 'Regular'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {t(`feed.${name}`)}
          </AppText>
          {name === shown && <View style={styles.underline} />}
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexShrink: 1 },
  tab: {
    flexShrink: 1,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  underline: {
    position: 'absolute',
    bottom: space.xs,
    width: space.xxl,
    height: 3,
    borderRadius: corners.pill,
    backgroundColor: stage.text,
  },
});

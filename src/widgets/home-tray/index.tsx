import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/shared/design';
import { StoryRings } from '@/widgets/story-rings';
import { UploadCards } from '@/widgets/uploads';

/** What lies under Home's top bar, clear of the buttons beside a post. */
export function HomeTray(): ReactElement {
  return (
    <View style={styles.tray}>
      <StoryRings />
      <UploadCards most={2} style={{ marginStart: space.md }} />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: space.sm, marginEnd: sizes.control + space.sm, pointerEvents: 'box-none' },
});

import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Paragraphs } from '@/shared/components';
import { textVariants } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { usePager } from '../pager/place-store';

const FOLDED_LINES = 2;
const OPEN_SHARE = 0.35;

/** Two lines, which open to the whole caption. */
export function Caption({ text }: { text: string }): ReactElement {
  const t = useText();
  const { height } = usePager();
  const line = textVariants.small.lineHeight * useWindowDimensions().fontScale;
  const [open, setOpen] = useState(false);
  const [lines, setLines] = useState(0);
  const toggle = (): void => setOpen(!open && lines > FOLDED_LINES);

  const words = (
    <Pressable
      accessible={false}
      tabIndex={open ? 0 : -1}
      onPress={toggle}
      onLayout={({ nativeEvent }) => setLines(Math.round(nativeEvent.layout.height / line))}
    >
      <Paragraphs text={text} variant="small" align="start" />
    </Pressable>
  );

  return (
    <View style={styles.row}>
      {open ? (
        <ScrollView nestedScrollEnabled style={{ flex: 1, maxHeight: height * OPEN_SHARE }}>
          {words}
        </ScrollView>
      ) : (
        <View style={[styles.folded, { maxHeight: FOLDED_LINES * line }]}>{words}</View>
      )}
      {(open || lines > FOLDED_LINES) && (
        <IconButton
          icon={open ? 'chevron-down' : 'chevron-up'}
          size={18}
          label={t(open ? 'feed.showLess' : 'feed.showMore')}
          aria-expanded={open}
          onPress={toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  folded: { flex: 1, overflow: 'hidden' },
});

import { REACTION_EMOJI, REACTIONS } from '@cooking/core/reaction';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/shared/components';
import { sizes, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { Emoji } from '@/widgets/reaction';

/** Writes a short comment without calling up the keyboard. */
export function QuickEmoji({ onPick }: { onPick: (emoji: string) => void }): ReactElement {
  const t = useText();
  return (
    <View style={styles.strip}>
      {REACTIONS.map((reaction) => (
        <Tappable
          key={reaction}
          label={t('comment.typeEmoji', { emoji: REACTION_EMOJI[reaction] })}
          style={styles.key}
          onPress={() => onPick(REACTION_EMOJI[reaction])}
        >
          <Emoji of={[reaction]} size={24} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    paddingTop: space.xs,
    paddingHorizontal: space.sm,
    marginBottom: -space.xs,
  },
  key: { flex: 1, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center' },
});

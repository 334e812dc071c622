import { REACTION_GAP_MS } from '@cooking/core/live';
import { REACTIONS, type Reaction } from '@cooking/core/reaction';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Say } from '@/entities/live';
import { Tappable } from '@/shared/components';
import { corners, sizes, space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { Emoji } from '@/widgets/reaction';

export function ReactionBar({ say }: { say: Say | null }): ReactElement {
  const t = useText();
  const isResting = useRef(false);

  // Taps that come faster than the rules allow are dropped, and nobody misses them.
  function react(reaction: Reaction): void {
    if (isResting.current) return;
    isResting.current = true;
    setTimeout(() => (isResting.current = false), REACTION_GAP_MS);
    say?.('reaction', reaction).catch(() => undefined);
  }

  return (
    <View style={styles.bar}>
      {REACTIONS.map((reaction) => (
        <Tappable
          key={reaction}
          label={t(`reaction.${reaction}`)}
          disabled={!say}
          style={styles.reaction}
          onPress={() => react(reaction)}
        >
          <Emoji of={[reaction]} size={22} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    paddingHorizontal: space.xs,
    borderRadius: corners.pill,
    backgroundColor: stage.scrim,
  },
  reaction: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { chosenReactions, reactionCountOf } from '@cooking/core/reaction';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePostReacting, type CountedPost, type Reacting } from '@/entities/reaction';
import { AppText, Icon, Tappable } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { formatCount, useText } from '@/shared/i18n';
import { Emoji } from './emoji';
import { useHeart } from './heart';
import { ReactionSheet } from './reaction-sheet';

const EMOJI_SHOWN = 2;

type InlineReactionsProps = { reacting: Reacting; small?: boolean; onChoose: () => void };

/** A like button and a reaction button for a row, each with its count beside it. */
export function InlineReactions({ reacting, small, onChoose }: InlineReactionsProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const size = small ? 18 : 24;
  const color = small ? 'secondary' : 'text';
  const heart = useHeart(reacting, size, color);
  const { tally } = reacting;
  const count = reactionCountOf(tally);
  const number = (value: number, isMine: boolean): ReactElement | null =>
    value === 0 ? null : (
      <AppText
        variant={small ? 'caption' : 'small'}
        weight="SemiBold"
        color={isMine ? 'action' : color}
      >
        {formatCount(t, value)}
      </AppText>
    );

  return (
    <>
      <Tappable {...heart.button} style={[styles.line, styles.button]} onLongPress={onChoose}>
        {heart.icon}
        {number(heart.count, tally.liked)}
      </Tappable>
      <Tappable
        label={t('reaction.reactWithCount', { count })}
        style={[styles.line, styles.button]}
        onPress={onChoose}
      >
        {count === 0 ? (
          <Icon name="happy-outline" size={size} color={color} />
        ) : (
          <View
            style={[
              styles.line,
              styles.pill,
              { backgroundColor: colors[tally.reaction ? 'tint' : 'chip'] },
            ]}
          >
            <Emoji of={chosenReactions(tally).slice(0, EMOJI_SHOWN)} size={size - 5} />
            {number(count, tally.reaction !== null)}
          </View>
        )}
      </Tappable>
    </>
  );
}

export function PostReactions({ post }: { post: CountedPost }): ReactElement {
  const reacting = usePostReacting(post);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <InlineReactions reacting={reacting} onChoose={() => setChoosing(true)} />
      {choosing && <ReactionSheet reacting={reacting} onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  button: { minWidth: sizes.touch, minHeight: sizes.touch, paddingHorizontal: space.xs },
  pill: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: corners.pill },
});

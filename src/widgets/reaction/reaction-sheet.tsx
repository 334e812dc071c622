import { likeCountOf, reactionCountOf, REACTIONS, type Reaction } from '@cooking/core/reaction';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reacting } from '@/entities/reaction';
import { AppText, Icon, MenuRow, Sheet, Tappable } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { formatCount, useText } from '@/shared/i18n';
import { Emoji } from './emoji';
import { ReactorsSheet } from './reactors-sheet';

type ReactionSheetProps = { reacting: Reacting; onClose: () => void };

export function ReactionSheet({ reacting, onClose }: ReactionSheetProps): ReactElement {
  const t = useText();
  const [listing, setListing] = useState(false);
  const { tally, setReaction } = reacting;
  if (listing) return <ReactorsSheet reacting={reacting} onClose={onClose} />;

  function choose(reaction: Reaction | null): void {
    setReaction(reaction);
    onClose();
  }

  return (
    <Sheet title={t('reaction.reactions')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('reaction.reactions')} style={styles.strip}>
        {REACTIONS.map((reaction) => (
          <Choice
            key={reaction}
            reaction={reaction}
            count={reactionCountOf(tally, reaction)}
            isMine={reaction === tally.reaction}
            onPress={() => choose(reaction === tally.reaction ? null : reaction)}
          />
        ))}
      </View>
      {likeCountOf(tally) + reactionCountOf(tally) > 0 && (
        <MenuRow
          icon="people-outline"
          label={t('reaction.seeWho')}
          end={<Icon name="chevron-forward" size={18} color="secondary" />}
          onPress={() => setListing(true)}
        />
      )}
      {tally.reaction && (
        <MenuRow
          danger
          icon="close-circle-outline"
          label={t('reaction.removeMine')}
          onPress={() => choose(null)}
        />
      )}
    </Sheet>
  );
}

type ChoiceProps = { reaction: Reaction; count: number; isMine: boolean; onPress: () => void };

function Choice({ reaction, count, isMine, onPress }: ChoiceProps): ReactElement {
  const t = useText();
  const { chip, tint, accent } = useColors();
  return (
    <Tappable
      role="radio"
      aria-checked={isMine}
      label={`${t(`reaction.${reaction}`)}, ${count}`}
      style={[
        styles.choice,
        isMine ? { backgroundColor: tint, borderColor: accent } : { backgroundColor: chip },
      ]}
      onPress={onPress}
    >
      <Emoji of={[reaction]} size={28} />
      <AppText variant="label" color={isMine ? 'action' : 'secondary'} align="center">
        {formatCount(t, count)}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2, marginHorizontal: -space.sm },
  choice: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: corners.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});

import { reactionCountOf, type Reaction } from '@cooking/core/reaction';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { usePostReacting, type CountedPost } from '@/entities/reaction';
import { useText } from '@/shared/i18n';
import { RAIL_ICON_SIZE, RailButton } from '@/widgets/video-controls';
import { Emoji } from './emoji';
import { useHeart } from './heart';
import { ReactionSheet } from './reaction-sheet';

export function RailReactions({ post }: { post: CountedPost }): ReactElement {
  const reacting = usePostReacting(post);
  const heart = useHeart(reacting, RAIL_ICON_SIZE, 'text');
  const [choosing, setChoosing] = useState(false);
  const choose = useCallback(() => setChoosing(true), []);
  const { tally } = reacting;
  return (
    <>
      <RailButton {...heart.button} count={heart.count} onLongPress={choose}>
        {heart.icon}
      </RailButton>
      <ReactButton reaction={tally.reaction} count={reactionCountOf(tally)} onPress={choose} />
      {choosing && <ReactionSheet reacting={reacting} onClose={() => setChoosing(false)} />}
    </>
  );
}

type ReactButtonProps = { reaction: Reaction | null; count: number; onPress: () => void };

const ReactButton = memo(function ReactButton(props: ReactButtonProps): ReactElement {
  const { reaction, count, onPress } = props;
  const t = useText();
  return (
    <RailButton
      icon={reaction ? undefined : 'happy-outline'}
      count={count}
      label={t('reaction.reactWithCount', { count })}
      onPress={onPress}
    >
      {reaction && <Emoji of={[reaction]} size={RAIL_ICON_SIZE - 4} />}
    </RailButton>
  );
});

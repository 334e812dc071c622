import { reactionCountOf } from '@cooking/core/reaction';
import { useState, type ReactElement } from 'react';
import { usePostReacting, type CountedPost } from '@/entities/reaction';
import { useText } from '@/shared/i18n';
import { RAIL_ICON_SIZE, RailButton } from '@/widgets/video-controls';
import { Emoji } from './emoji';
import { useHeart } from './heart';
import { ReactionSheet } from './reaction-sheet';

export function RailReactions({ post }: { post: CountedPost }): ReactElement {
  const t = useText();
  const reacting = usePostReacting(post);
  const heart = useHeart(reacting, RAIL_ICON_SIZE, 'text');
  const [choosing, setChoosing] = useState(false);
  const { reaction } = reacting.tally;
  const count = reactionCountOf(reacting.tally);
  return (
    <>
      <RailButton {...heart.button} count={heart.count} onLongPress={() => setChoosing(true)}>
        {heart.icon}
      </RailButton>
      <RailButton
        icon={reaction ? undefined : 'happy-outline'}
        count={count}
        label={t('reaction.reactWithCount', { count })}
        onPress={() => setChoosing(true)}
      >
        {reaction && <Emoji of={[reaction]} size={RAIL_ICON_SIZE - 4} />}
      </RailButton>
      {choosing && <ReactionSheet reacting={reacting} onClose={() => setChoosing(false)} />}
    </>
  );
}

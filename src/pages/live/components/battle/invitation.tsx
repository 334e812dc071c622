import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBattleMove, type ShownBattle } from '@/entities/battle';
import { AppText, Button, ErrorText } from '@/shared/components';
import { space, useColors } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { Plate } from '../room/plate';
import { useRivalName, useTimeLeft } from './use-battle-words';

/** An open invitation for both hosts, and its fate for the one who sent it. */
export function Invitation({ battle }: { battle: ShownBattle }): ReactElement | null {
  const t = useText();
  const { raised } = useColors();
  const name = useRivalName(battle);
  const timeLeft = useTimeLeft(battle);
  const move = useBattleMove(battle.id);
  const { phase } = battle;
  const isMine = battle.home.hostId === battle.hostAId;

  if (isMine && (phase === 'declined' || phase === 'expired') && !move.isSuccess) {
    return (
      <Plate role="status">
        <AppText variant="small">{t(`battle.${phase}`, { name })}</AppText>
      </Plate>
    );
  }
  if (phase !== 'invited') return null;
  return (
    <Plate
      style={{
        alignSelf: 'stretch',
        gap: space.sm,
        paddingVertical: space.md,
        backgroundColor: raised,
      }}
    >
      <View style={{ flexDirection: 'row', gap: space.sm }}>
        <AppText role="alert" variant="label" style={{ flex: 1 }}>
          {t(isMine ? 'battle.waiting' : 'battle.invited', { name })}
        </AppText>
        <AppText role="timer" variant="label" color="secondary">
          {timeLeft}
        </AppText>
      </View>
      {move.error && <ErrorText>{describeError(t, move.error)}</ErrorText>}
      <View style={{ flexDirection: 'row', gap: space.sm }}>
        <Button
          compact
          look="outlined"
          label={t(isMine ? 'common.cancel' : 'battle.decline')}
          disabled={move.isPending}
          style={{ flex: 1 }}
          onPress={() => move.mutate('leave')}
        />
        {!isMine && (
          <Button
            compact
            label={t('battle.accept')}
            disabled={move.isPending}
            style={{ flex: 1 }}
            onPress={() => move.mutate('accept')}
          />
        )}
      </View>
    </Plate>
  );
}

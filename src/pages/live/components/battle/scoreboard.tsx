import { winnerOf } from '@cooking/core/battle';
import type { Person } from '@cooking/core/profile';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShownBattle } from '@/entities/battle';
import { AppText } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { Plate } from '../room/plate';
import { useRivalName, useTimeLeft } from './use-battle-words';

/** The score while a battle runs, and its result afterwards. */
export function Scoreboard({ battle, host }: { battle: ShownBattle; host: Person }): ReactElement {
  const t = useText();
  const colors = useColors();
  const rivalName = useRivalName(battle);
  const timeLeft = useTimeLeft(battle);
  const { home, away, phase } = battle;
  const winnerId = winnerOf(battle);
  const name = winnerId === host.id ? host.displayName : rivalName;

  return (
    <Plate style={{ alignSelf: 'stretch', gap: space.xs }}>
      {phase === 'finished' && (
        <AppText role="alert" variant="heading" align="center" numberOfLines={2}>
          {winnerId === null ? t('battle.tie') : t('battle.won', { name })}
        </AppText>
      )}
      <View style={styles.sides}>
        <Score name={host.displayName} score={home.score} alignItems="flex-start" />
        {phase === 'active' && (
          <AppText role="timer" variant="strong" style={{ fontVariant: ['tabular-nums'] }}>
            {timeLeft}
          </AppText>
        )}
        <Score name={rivalName} score={away.score} alignItems="flex-end" />
      </View>
      <View style={styles.bar}>
        <View style={{ flex: home.score + 1, backgroundColor: colors.accent }} />
        <View style={{ flex: away.score + 1, backgroundColor: colors.text }} />
      </View>
    </Plate>
  );
}

type ScoreProps = { name: string; score: number; alignItems: 'flex-start' | 'flex-end' };

function Score({ name, score, alignItems }: ScoreProps): ReactElement {
  const t = useText();
  const label = t('battle.score', { name, score });
  return (
    <View accessible role="img" aria-label={label} style={{ flex: 1, alignItems }}>
      <AppText variant="caption" numberOfLines={1}>
        {name}
      </AppText>
      <AppText variant="heading">{String(score)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: { flexDirection: 'row', height: space.sm, borderRadius: corners.pill, overflow: 'hidden' },
});

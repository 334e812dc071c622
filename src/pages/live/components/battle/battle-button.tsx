import type { Live } from '@cooking/core/live';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBattleMove, type ShownBattle } from '@/entities/battle';
import { Button, ConfirmSheet, showToast } from '@/shared/components';
import { corners } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { RivalsSheet } from './rivals-sheet';

type BattleButtonProps = { live: Live; battle: ShownBattle | null };

export function BattleButton({ live, battle }: BattleButtonProps): ReactElement | null {
  if (battle?.phase === 'invited') return null;
  return battle?.phase === 'active' ? <Leave battleId={battle.id} /> : <Challenge live={live} />;
}

function Challenge({ live }: { live: Live }): ReactElement {
  const t = useText();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Button
        compact
        icon="flash"
        label={t('battle.battle')}
        style={styles.button}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <RivalsSheet live={live} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

function Leave({ battleId }: { battleId: string }): ReactElement {
  const t = useText();
  const move = useBattleMove(battleId);
  const [isAsking, setIsAsking] = useState(false);
  const onError = (error: Error): void => showToast(describeError(t, error));
  return (
    <>
      <Button
        compact
        look="outlined"
        label={t('battle.leave')}
        busy={move.isPending}
        style={styles.button}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('battle.leaveTitle')}
          hint={t('battle.leaveHint')}
          confirmLabel={t('battle.leave')}
          onConfirm={() => move.mutate('leave', { onError })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, marginStart: 'auto', borderRadius: corners.pill },
});

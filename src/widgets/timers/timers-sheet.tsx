import type { TimerRequest } from '@cooking/core/timer';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTimers } from '@/entities/timer';
import { localNotifications, useNotificationPermission } from '@/modules/local-notifications';
import { AppText, Button, Sheet } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { NewTimerForm } from './new-timer-form';
import { TimerRow } from './timer-row';
import { hideTimers } from './timers-sheet-store';

export function TimersSheet({ recipe }: Pick<TimerRequest, 'recipe'>): ReactElement {
  const t = useText();
  const { timers } = useTimers();
  const [adding, setAdding] = useState(timers.length === 0);
  const denied = useNotificationPermission() === 'denied';
  return (
    <Sheet title={t('recipe.timers')} onClose={hideTimers}>
      {denied && <AlertsOff />}
      {timers.map((timer) => (
        <TimerRow key={timer.id} timer={timer} />
      ))}
      {adding ? (
        <NewTimerForm recipe={recipe} onStarted={() => setAdding(false)} />
      ) : (
        <Button
          look="tinted"
          icon="add"
          label={t('recipe.newTimer')}
          onPress={() => setAdding(true)}
        />
      )}
    </Sheet>
  );
}

function AlertsOff(): ReactElement {
  const t = useText();
  const backgroundColor = useColors().cautionTint;
  const { openSettings } = localNotifications;
  return (
    <View
      style={{ gap: space.sm, padding: space.md, borderRadius: corners.field, backgroundColor }}
    >
      <AppText variant="small" color="caution">
        {t('recipe.alertsOff')}
      </AppText>
      {openSettings && (
        <Button compact look="outlined" label={t('recipe.openSettings')} onPress={openSettings} />
      )}
    </View>
  );
}

import { timerState, type Timer } from '@cooking/core/timer';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { chime } from '@/modules/chime';
import { reportFault } from '@/modules/crash-reports';
import { useNotificationPermission } from '@/modules/local-notifications';
import { translate } from '@/shared/i18n';
import { renewAlerts } from '../store/timer-store';

/** A timer rings once: by notification where that is allowed, and otherwise by the app's chime. */
export function useRinging(timers: readonly Timer[], now: number): void {
  const notifies = useNotificationPermission() === 'granted';
  const runningIds = useRef<string[]>([]);

  useEffect(() => {
    if (notifies) renewAlerts();
  }, [notifies]);

  useEffect(() => {
    const ended = timers.find(
      (timer) => timerState(timer, now) === 'done' && runningIds.current.includes(timer.id),
    );
    runningIds.current = timers
      .filter((timer) => timerState(timer, now) === 'running')
      .map(({ id }) => id);
    if (!ended || notifies) return;
    AccessibilityInfo.announceForAccessibility(translate('recipe.timerRang', { name: ended.name }));
    chime().catch(reportFault);
  }, [timers, now, notifies]);
}

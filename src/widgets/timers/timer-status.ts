import { secondsLeft, timerState, type Timer, type TimerState } from '@cooking/core/timer';
import type { IconName } from '@/shared/components';
import { formatClock, type Translate } from '@/shared/i18n';

const ICONS: Record<TimerState, IconName> = {
  running: 'timer-outline',
  paused: 'pause',
  done: 'alarm',
};

export function timerStatus(
  t: Translate,
  timer: Timer,
  now: number,
): { state: TimerState; icon: IconName; text: string } {
  const state = timerState(timer, now);
  const text = state === 'done' ? t('recipe.timeIsUp') : formatClock(secondsLeft(timer, now));
  return { state, icon: ICONS[state], text };
}

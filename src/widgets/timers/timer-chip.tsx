import type { Timer, TimerRequest } from '@cooking/core/timer';
import type { ReactElement } from 'react';
import { startTimer, useNow, useTimers } from '@/entities/timer';
import { Chip } from '@/shared/components';
import { formatDuration, useText } from '@/shared/i18n';
import { timerStatus } from './timer-status';
import { showTimers } from './timers-sheet-store';

/** Starts a timer with one tap, and then shows its countdown. */
export function TimerChip({ request }: { request: TimerRequest }): ReactElement {
  const t = useText();
  const timer = useTimers(({ timers }) => timers.find(({ id }) => id === request.id));
  if (timer) return <StartedChip timer={timer} />;
  const duration = formatDuration(t, request.seconds);
  return (
    <Chip
      icon="timer-outline"
      label={duration}
      aria-label={t('recipe.startTimerFor', { duration })}
      onPress={() => startTimer(request)}
    />
  );
}

function StartedChip({ timer }: { timer: Timer }): ReactElement {
  const { icon, text } = timerStatus(useText(), timer, useNow());
  return <Chip selected icon={icon} label={text} onPress={() => showTimers(timer.recipe)} />;
}

import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMyId } from '@/entities/session';
import { openTimers, useTimers } from '@/entities/timer';
import { deferred } from '@/shared/deferred';
import { TimerStrip } from './timer-strip';
import { useTimersSheet } from './timers-sheet-store';

const TimersSheet = deferred('TimersSheet');

/** Keeps timers in view above every screen, where they cover nothing. */
export function TimerFrame({ children }: { children: ReactNode }): ReactElement {
  const myId = useMyId();
  const insets = useSafeAreaInsets();
  const hasTimers = useTimers(({ timers }) => timers.length > 0);
  const { open, recipe } = useTimersSheet();
  const below = useMemo(() => (hasTimers ? { ...insets, top: 0 } : insets), [hasTimers, insets]);
  useEffect(() => openTimers(myId), [myId]);

  return (
    <>
      {hasTimers && <TimerStrip />}
      <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
      {open && <TimersSheet recipe={recipe} />}
    </>
  );
}

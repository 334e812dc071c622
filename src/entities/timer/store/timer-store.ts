import { byUrgency, ringsAt, started, type Timer, type TimerRequest } from '@cooking/core/timer';
import { create } from 'zustand';
import { reportFault } from '@/modules/crash-reports';
import { deviceTable, type DeviceTable } from '@/modules/device-store';
import { auth } from '@/modules/firebase';
import { askToNotify, localNotifications, type Channel } from '@/modules/local-notifications';
import { translate } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

/** The most urgent first. */
export const useTimers = create<{ timers: Timer[] }>(() => ({ timers: [] }));

let table: DeviceTable<Timer> | null = null;
let alerting = Promise.resolve();

function channel(): Channel {
  return { id: 'timers', name: translate('recipe.timers'), urgent: true };
}

/** One at a time, so that a quick pause cannot overtake the start before it. */
function setAlert(id: string, timer: Timer | null): void {
  const apply = (): Promise<void> => {
    const at = timer && ringsAt(timer, Date.now());
    if (!timer || at === null) return localNotifications.cancel(id);
    return localNotifications.show({
      id,
      at,
      title: translate('recipe.timerRang', { name: timer.name }),
      body: timer.recipe?.title ?? '',
      link: timer.recipe && routes.cookMode(timer.recipe.id),
      channel: channel(),
    });
  };
  alerting = alerting.then(apply).catch(reportFault);
}

function put(id: string, timer: Timer | null): void {
  const others = useTimers.getState().timers.filter((other) => other.id !== id);
  useTimers.setState({ timers: byUrgency(timer ? [...others, timer] : others) });
  setAlert(id, timer);
  table?.write([[id, timer]]).catch(reportFault);
}

/** A reload loses a browser's alerts, and iOS keeps none that were set without permission. */
export function renewAlerts(): void {
  for (const timer of useTimers.getState().timers) {
    if (ringsAt(timer, Date.now()) !== null) setAlert(timer.id, timer);
  }
}

export function startTimer(request: TimerRequest): void {
  put(request.id, started(request, Date.now()));
  askToNotify(channel()).catch(reportFault);
}

export function changeTimer(timer: Timer, change: (timer: Timer, now: number) => Timer): void {
  put(timer.id, change(timer, Date.now()));
}

export function removeTimer(id: string): void {
  put(id, null);
}

/** Loads an account's timers and keeps them, until the returned function is called. */
export function openTimers(uid: string): () => void {
  const opened = deviceTable<Timer>(uid, 'timers.v1');
  table = opened;
  opened.readAll().then((stored) => {
    if (table !== opened) return;
    const { timers } = useTimers.getState();
    const earlier = stored.filter(({ id }) => !timers.some((timer) => timer.id === id));
    useTimers.setState({ timers: byUrgency([...earlier, ...timers]) });
    renewAlerts();
  }, reportFault);
  return () => {
    table = null;
    // Android also unmounts the app when its window is closed, and then the alerts must stay.
    if (auth.currentUser?.uid !== uid) {
      for (const { id } of useTimers.getState().timers) setAlert(id, null);
    }
    useTimers.setState({ timers: [] });
  };
}

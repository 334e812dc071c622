export const TIMER_NAME_LIMIT = 60;

export type TimerRequest = {
  id: string;
  name: string;
  seconds: number;
  recipe: { id: string; title: string } | null;
};

/** A running timer holds only its end, so no time is lost while the app is not running. */
export type Timer = TimerRequest & { clock: { endsAt: number } | { leftMs: number } };

export type TimerState = 'running' | 'paused' | 'done';

function msLeft({ clock }: Timer, now: number): number {
  return 'leftMs' in clock ? clock.leftMs : Math.max(0, clock.endsAt - now);
}

export function secondsLeft(timer: Timer, now: number): number {
  return Math.ceil(msLeft(timer, now) / 1000);
}

export function timerState(timer: Timer, now: number): TimerState {
  if ('leftMs' in timer.clock) return 'paused';
  return timer.clock.endsAt > now ? 'running' : 'done';
}

/** When its alert is due. Null if it is paused or has already rung. */
export function ringsAt({ clock }: Timer, now: number): number | null {
  return 'endsAt' in clock && clock.endsAt > now ? clock.endsAt : null;
}

export function started(request: TimerRequest, now: number): Timer {
  return { ...request, clock: { endsAt: now + request.seconds * 1000 } };
}

export function paused(timer: Timer, now: number): Timer {
  const leftMs = msLeft(timer, now);
  return leftMs > 0 ? { ...timer, clock: { leftMs } } : timer;
}

export function resumed(timer: Timer, now: number): Timer {
  return { ...timer, clock: { endsAt: now + msLeft(timer, now) } };
}

/** A timer that has rung runs for a minute from now. */
export function withExtraMinute(timer: Timer, now: number): Timer {
  const leftMs = msLeft(timer, now) + 60_000;
  return { ...timer, clock: 'leftMs' in timer.clock ? { leftMs } : { endsAt: now + leftMs } };
}

/** Those that have rung, then the next to ring, then the paused. */
export function byUrgency(timers: readonly Timer[]): Timer[] {
  const due = ({ clock }: Timer) => ('endsAt' in clock ? clock.endsAt : Number.MAX_SAFE_INTEGER);
  return [...timers].sort((a, b) => due(a) - due(b));
}

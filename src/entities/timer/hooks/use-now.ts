import { useSyncExternalStore } from 'react';
import { useTimers } from '../store/timer-store';

const TICK_MS = 500;

const listeners = new Set<() => void>();
let now = Date.now();
let ticking: ReturnType<typeof setInterval> | undefined;

function tick(): void {
  now = Date.now();
  listeners.forEach((listener) => listener());
}

// A timer that was just started must not be measured against the tick before it.
useTimers.subscribe(tick);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  ticking ??= setInterval(tick, TICK_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(ticking);
    ticking = undefined;
  };
}

/** One clock for every countdown on screen, so that they change together. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, () => now);
}

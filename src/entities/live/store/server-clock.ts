import { useSyncExternalStore } from 'react';

const TICK_MS = 250;

let serverAheadMs = 0;

export function setServerTime(now: number): void {
  serverAheadMs = now - Date.now();
}

/** Deadlines are the server's, and a phone's own clock may be minutes out. */
export function serverNow(): number {
  return Date.now() + serverAheadMs;
}

function subscribe(onTick: () => void): () => void {
  const ticking = setInterval(onTick, TICK_MS);
  return () => clearInterval(ticking);
}

/** Something worked out from the server's time. It renders again only when that changes. */
export function useByServerClock<Value extends string | number | boolean | null>(
  valueAt: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => valueAt(serverNow()));
}

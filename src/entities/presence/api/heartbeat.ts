import { DOCUMENT_VERSION } from '@cooking/core/contract';
import { AWAY_AFTER_MS, HEARTBEAT_MS, type PresenceState } from '@cooking/core/presence';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { firestore } from '@/modules/firebase';
import { queryClient } from '@/shared/query';
import { presenceKeys } from './presence-api';

const LOOK_EVERY_MS = 5000;

let activeAt = 0;
let onActivity: (() => void) | null = null;

export function noteActivity(): void {
  activeAt = Date.now();
  onActivity?.();
}

function currentState(): PresenceState {
  if (!focusManager.isFocused()) return 'offline';
  return Date.now() - activeAt < AWAY_AFTER_MS ? 'online' : 'away';
}

/** Beats until the returned function is called. A late beat is worthless, so none is queued. */
export function startHeartbeat(myId: string): () => void {
  let last: { state: PresenceState; at: number } = { state: 'offline', at: 0 };

  function beatIfDue(): void {
    const state = currentState();
    const isStale = state !== 'offline' && Date.now() - last.at >= HEARTBEAT_MS;
    if (!onlineManager.isOnline() || (state === last.state && !isStale)) return;
    last = { state, at: Date.now() };
    const beat = { v: DOCUMENT_VERSION, userId: myId, state, lastSeenAt: serverTimestamp() };
    // It is refused if another device has hidden my presence.
    setDoc(doc(firestore, `presence/${myId}`), beat, { merge: true }).catch(() =>
      queryClient.invalidateQueries({ queryKey: presenceKeys.choice }),
    );
  }

  onActivity = beatIfDue;
  noteActivity();
  const timer = setInterval(beatIfDue, LOOK_EVERY_MS);
  const stopWatching = focusManager.subscribe(noteActivity);
  return () => {
    onActivity = null;
    clearInterval(timer);
    stopWatching();
  };
}

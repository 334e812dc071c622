import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { reportFault } from '@/modules/crash-reports';
import { deviceTable } from '@/modules/device-store';
import { auth, maySend } from '@/modules/firebase';
import { deviceMediaStore } from '@/modules/media-store';
import { queryClient } from '@/shared/query';
import { useOutbox } from './outbox-store';
import { performStep } from './perform-step';
import { openQueue, type Queue } from './queue';
import type { Entry, Wish } from './types';

// A timer, because a hidden app draws no frame to wait for.
const PAINT_MS = 50;

let current: Queue | null = null;

function uploadsOf({ steps }: Entry): string[] {
  return steps.flatMap((step) => (step.type === 'upload' ? [step.path] : []));
}

function finish(entry: Entry): void {
  const { uploads } = useOutbox.getState();
  for (const path of uploadsOf(entry)) {
    if (!uploads.has(path)) deviceMediaStore.remove(path).catch(reportFault);
  }
  if (entry.outcome.state !== 'sent') return;
  for (const queryKey of entry.refresh ?? []) void queryClient.invalidateQueries({ queryKey });
}

/** Loads an account's outbox and sends from it, until the returned function is called. */
export async function openOutbox(uid: string): Promise<() => void> {
  const queue = await openQueue({
    table: deviceTable(uid, 'outbox.v1'),
    perform: async (step) => {
      if (auth.currentUser?.uid !== uid) throw new Error('Another account is signed in.');
      return performStep(step);
    },
    isOnline: maySend,
    newId: randomUUID,
    afterPaint: (send) => setTimeout(send, PAINT_MS),
    onChange: (entries) =>
      useOutbox.setState({ entries, uploads: new Set([...entries.values()].flatMap(uploadsOf)) }),
    onFinished: finish,
    onStorageFault: reportFault,
  });
  const stops = [
    onlineManager.subscribe(queue.wake),
    focusManager.subscribe(queue.wake),
    queue.close,
  ];
  current = queue;
  return () => {
    stops.forEach((stop) => stop());
    current = null;
    useOutbox.setState(useOutbox.getInitialState());
  };
}

/**
 * Shows at once and resolves when the device has stored it or, if it is full, holds it to be stored.
 * Does nothing once signed out.
 */
export async function wish<Value>(wished: Wish<Value>): Promise<void> {
  await current?.add(wished);
}

export async function discardWish(key: string): Promise<void> {
  await current?.discard(key);
}

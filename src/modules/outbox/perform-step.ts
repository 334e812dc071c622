import { checkAppVersion, isRefusal, type Callable } from '@cooking/core/contract';
import {
  arrayRemove,
  arrayUnion,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import type { z } from 'zod';
import { asRefusal, call, callByName, firestore } from '@/modules/firebase';
import { deviceMediaStore, sharedMediaStore } from '@/modules/media-store';
import type { Step } from './types';

const WRITE_TIMEOUT_MS = 15_000;

type WriteStep = Exclude<Step, { type: 'call' | 'upload' }>;

export function callStep<Input extends z.ZodType>(
  contract: Callable<Input>,
  input: z.input<Input>,
): Step {
  return { type: 'call', name: contract.name, input };
}

async function write(step: WriteStep): Promise<void> {
  const reference = doc(firestore, step.path);
  if (step.type === 'delete') return deleteDoc(reference);
  const transforms = [
    ...(step.stamp ?? []).map((field) => [field, serverTimestamp()]),
    ...Object.entries(step.add ?? {}).map(([field, members]) => [field, arrayUnion(...members)]),
    ...Object.entries(step.drop ?? {}).map(([field, members]) => [field, arrayRemove(...members)]),
  ];
  const data = { ...step.data, ...Object.fromEntries(transforms) };
  if (step.type === 'update') return updateDoc(reference, data);
  return setDoc(reference, data, { merge: step.type === 'merge' });
}

export async function performStep(step: Step): Promise<unknown> {
  if (step.type === 'call') return callByName(step.name, step.input);
  if (step.type === 'upload') {
    return sharedMediaStore.put(step.path, { uri: await deviceMediaStore.getUrl(step.path) });
  }
  return writeInTime(step).catch(async (error: unknown) => {
    // The rules cannot say that they refuse an old format. If so this throws, and the wish waits.
    if (isRefusal(error)) await call(checkAppVersion, null);
    throw error;
  });
}

/** With no connection, a Firestore write never settles. */
function writeInTime(step: WriteStep): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error('The write got no answer.')),
      WRITE_TIMEOUT_MS,
    );
    write(step)
      .then(resolve, (error: unknown) => reject(asRefusal(error, 'not-allowed')))
      .finally(() => clearTimeout(timeout));
  });
}

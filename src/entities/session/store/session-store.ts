import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged } from 'firebase/auth';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { reportFault, tagReportsWith } from '@/modules/crash-reports';
import { eraseDeviceStore } from '@/modules/device-store';
import { auth } from '@/modules/firebase';
import { deviceMediaStore } from '@/modules/media-store';
import { openOutbox } from '@/modules/outbox';
import { keepQueriesOnDevice } from '@/modules/stored-queries';
import { eraseCachedMedia } from '@/modules/video';
import { queryClient } from '@/shared/query';
import { hideToast } from '@/shared/store/toast-store';

export type Session =
  | { status: 'opening' | 'signed-out' }
  | { status: 'signed-in'; uid: string }
  | { status: 'failed'; error: unknown };

export const useSession = create<Session>(() => ({ status: 'opening' }));

export const MyIdContext = createContext<string | null>(null);

/** For screens behind sign-in. They are unmounted before the account changes. */
export function useMyId(): string {
  const uid = use(MyIdContext);
  if (uid === null) throw new Error('This screen needs someone signed in.');
  return uid;
}

// Stored, so that a sign-out which is cut short is finished at the next launch.
const LEFT_BY_CHOICE = 'signing-out.v1';

/** The same, for a device that is too full to store it. */
let leftByChoice: string | null = null;

let stops: (() => void)[] = [];
let switching = Promise.resolve();

/** A session that merely expired keeps its data, so that nothing unsent is lost. */
async function eraseWhoeverLeft(signedInId: string | null): Promise<void> {
  const uid = leftByChoice ?? (await AsyncStorage.getItem(LEFT_BY_CHOICE));
  leftByChoice = null;
  if (uid === null) return;
  if (uid !== signedInId) {
    await Promise.all([
      eraseDeviceStore(uid),
      deviceMediaStore.removeAllOf(uid),
      eraseCachedMedia().catch(reportFault),
    ]);
  }
  await AsyncStorage.removeItem(LEFT_BY_CHOICE);
}

async function switchTo(uid: string | null): Promise<void> {
  useSession.setState({ status: 'opening' }, true);
  stops.splice(0).forEach((stop) => stop());
  hideToast();
  await eraseWhoeverLeft(uid);
  queryClient.clear();
  tagReportsWith(uid);
  if (uid !== null) stops = await Promise.all([keepQueriesOnDevice(uid), openOutbox(uid)]);
  useSession.setState(uid === null ? { status: 'signed-out' } : { status: 'signed-in', uid }, true);
}

/** Opens and closes an account's stored data as people sign in and out. */
export function watchSession(): () => void {
  useSession.setState({ status: 'opening' }, true);
  return onAuthStateChanged(auth, (user) => {
    switching = switching
      .then(() => switchTo(user?.uid ?? null))
      .catch((error: unknown) => useSession.setState({ status: 'failed', error }, true));
  });
}

/** Also clears what the account stored on this device. */
export async function signOut(): Promise<void> {
  leftByChoice = auth.currentUser?.uid ?? null;
  if (leftByChoice) await AsyncStorage.setItem(LEFT_BY_CHOICE, leftByChoice).catch(reportFault);
  await auth.signOut();
  await switching;
}

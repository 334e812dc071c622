import { DOCUMENT_VERSION } from '@cooking/core/contract';
import { signalSchema, type Signal } from '@cooking/core/live';
import { doc, setDoc } from 'firebase/firestore';
import { firestore, watchDocument } from '@/modules/firebase';

/** The two ends of one link. Each writes one document of its own, which only the other reads. */
export type Ends = { liveId: string; myId: string; otherId: string };

/** The rules refuse only once the live is over or out of my reach, which its screen reports. */
export function ignoreRefusal(): void {}

export function sendSignal({ liveId, myId, otherId }: Ends, signal: Signal): void {
  const fields = { v: DOCUMENT_VERSION, liveId, fromId: myId, toId: otherId, ...signal };
  setDoc(doc(firestore, `liveSignals/${liveId}_${myId}_${otherId}`), fields).catch(ignoreRefusal);
}

export function watchSignals(
  { liveId, myId, otherId }: Ends,
  onSignal: (signal: Signal) => void,
): () => void {
  const path = `liveSignals/${liveId}_${otherId}_${myId}`;
  return watchDocument(path, signalSchema, (signal) => signal && onSignal(signal), ignoreRefusal);
}

import { entriesPath } from '@cooking/core/cookbook';
import { collection, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';
import type { Query, Timestamp } from 'firebase/firestore';
import { firestore } from '@/modules/firebase';

export type Listeners = {
  /** `live` is false for the first answer, which tells of the past. */
  onWritten: (time: number, live: boolean) => void;
  onError: (error: unknown) => void;
};

/** Says when the newest of some documents was written: one read to start, and one for each write. */
function watchNewest(documents: Query, { onWritten, onError }: Listeners): () => void {
  let live = false;
  return onSnapshot(
    query(documents, orderBy('updatedAt', 'desc'), limit(1)),
    ({ docs: [newest], metadata }) => {
      const stamp: Timestamp | null | undefined = newest?.get('updatedAt');
      if (stamp) onWritten(stamp.toMillis(), live);
      live ||= !metadata.fromCache;
    },
    onError,
  );
}

export function watchEntries(uid: string, listeners: Listeners): () => void {
  return watchNewest(collection(firestore, entriesPath(uid)), listeners);
}

export function watchCollections(uid: string, listeners: Listeners): () => void {
  const mine = query(collection(firestore, 'collections'), where('ownerId', '==', uid));
  return watchNewest(mine, listeners);
}

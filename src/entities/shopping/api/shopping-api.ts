import { DOCUMENT_VERSION } from '@cooking/core/contract';
import { shoppingEntrySchema } from '@cooking/core/shopping';
import type { ShoppingChange, ShoppingEntry } from '@cooking/core/shopping';
import { randomUUID } from 'expo-crypto';
import { collection, onSnapshot } from 'firebase/firestore';
import { asRefusal, firestore, parseRows } from '@/modules/firebase';
import { wish, type Step } from '@/modules/outbox';
import { translate } from '@/shared/i18n';

export const SHOPPING_WISH = 'shopping/';

const listPath = (uid: string): string => `accounts/${uid}/shopping`;

export type ListListeners = {
  onEntries: (entries: ShoppingEntry[]) => void;
  /** The listener goes on trying. */
  onUnreachable: () => void;
  /** The listener has ended. */
  onError: (error: unknown) => void;
};

/** One read for each entry to start, and one for each write after that. */
export function watchShoppingList(uid: string, listeners: ListListeners): () => void {
  return onSnapshot(
    collection(firestore, listPath(uid)),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      if (metadata.fromCache) return listeners.onUnreachable();
      listeners.onEntries(parseRows(docs, shoppingEntrySchema));
    },
    (error) => listeners.onError(asRefusal(error)),
  );
}

function stepOf(uid: string, { id, patch }: ShoppingChange): Step {
  const path = `${listPath(uid)}/${id}`;
  if (!patch) return { type: 'delete', path };
  const { picked = {}, ticks = {}, marks, ...fields } = patch;
  return {
    type: 'merge',
    path,
    data: {
      v: DOCUMENT_VERSION,
      ...fields,
      // Merging an empty map would erase the stored one.
      ...(Object.keys(picked).length > 0 && { picked }),
      ...(Object.keys(ticks).length > 0 && { ticks }),
      // An installed release 0.1 cannot open a list in which an entry has no marks.
      marks: { ...marks, none: 'needed' },
    },
  };
}

export function wishShoppingChanges(uid: string, changes: readonly ShoppingChange[]): void {
  for (const change of changes) {
    const lane = SHOPPING_WISH + change.id;
    void wish({
      // A patch names only what it changes, so none may replace another.
      key: `${lane}/${randomUUID()}`,
      lane,
      value: change,
      what: translate('shopping.title'),
      text: change.patch?.text,
      steps: [stepOf(uid, change)],
    });
  }
}

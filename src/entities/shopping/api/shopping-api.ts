import { DOCUMENT_VERSION } from '@cooking/core/contract';
import { applyChanges, shoppingEntrySchema } from '@cooking/core/shopping';
import type { ShoppingChange, ShoppingEntry } from '@cooking/core/shopping';
import { collection } from 'firebase/firestore';
import { firestore, parseSnapshot, readSnapshots } from '@/modules/firebase';
import { discardWish, useOutbox, wish, type Step } from '@/modules/outbox';
import { translate } from '@/shared/i18n';
import { queryClient, type Fetched } from '@/shared/query';

export type StoredList = { entries: ShoppingEntry[] };

export const shoppingKeys = { mine: ['shopping'] };

export const SHOPPING_WISH = 'shopping/';

const listPath = (uid: string): string => `accounts/${uid}/shopping`;

export async function fetchShoppingList(uid: string): Promise<StoredList> {
  const snapshots = await readSnapshots(collection(firestore, listPath(uid)));
  return { entries: snapshots.map((snapshot) => parseSnapshot(snapshot, shoppingEntrySchema)) };
}

function stepOf(uid: string, change: ShoppingChange): Step {
  const path = `${listPath(uid)}/${change.id}`;
  if ('mark' in change) {
    return {
      type: 'merge',
      path,
      data: { v: DOCUMENT_VERSION, marks: { [change.line]: change.mark } },
    };
  }
  if (!change.entry) return { type: 'delete', path };
  const { id, ...fields } = change.entry;
  return { type: 'set', path, data: { v: DOCUMENT_VERSION, ...fields } };
}

function wishChange(uid: string, change: ShoppingChange): void {
  const lane = SHOPPING_WISH + change.id;
  if ('entry' in change) {
    // The new wish may take an older one's place in line, ahead of ticks that it should wipe.
    const ticks = [...useOutbox.getState().entries.keys()].filter((key) =>
      key.startsWith(`${lane}/`),
    );
    for (const key of ticks) void discardWish(key);
  }
  void wish({
    key: 'mark' in change ? `${lane}/${change.line}` : lane,
    lane,
    value: change,
    what: translate('shopping.title'),
    text: 'entry' in change ? change.entry?.text : undefined,
    steps: [stepOf(uid, change)],
  });
}

export function wishShoppingChanges(uid: string, changes: readonly ShoppingChange[]): void {
  for (const change of changes) wishChange(uid, change);
  // The outbox forgets old wishes, and the list may next be opened in a shop with no signal.
  queryClient.setQueryData<Fetched<StoredList>>(shoppingKeys.mine, (stored) => ({
    entries: applyChanges(stored?.entries ?? [], changes),
    fetchedAt: stored?.fetchedAt ?? 0,
  }));
}

import { finishing, keyedTicks, patched } from '../shopping';
import type { Mark, Patch, ShoppingChange, ShoppingEntry, Tick } from '../shopping';
import { isShown, type ShoppingItem } from './items';
import { sharesOf } from './shares';

function patchesOf(
  items: readonly ShoppingItem[],
  markOf: (item: ShoppingItem) => Mark,
): [ShoppingEntry, Patch][] {
  const byEntry = new Map<ShoppingEntry, Tick[]>();
  for (const item of items) {
    for (const { entry, tick } of item.shares) {
      byEntry.set(entry, [...(byEntry.get(entry) ?? []), { ...tick, mark: markOf(item) }]);
    }
  }
  return [...byEntry].map(([entry, ticks]) => [entry, { ticks: keyedTicks(ticks) }]);
}

export function marking(item: ShoppingItem, mark: 'bought' | 'needed'): ShoppingChange[] {
  return patchesOf([item], () => mark).map(([{ id }, patch]) => ({ id, patch }));
}

/** Takes items off the list. A recipe with nothing else left is finished. */
export function removing(items: readonly ShoppingItem[], now: number): ShoppingChange[] {
  return patchesOf(items, ({ bought }) => (bought ? 'cleared' : 'removed')).map(
    ([entry, patch]) => {
      const { id, title } = entry;
      const after = patched(entry, patch);
      if (sharesOf(after).some(isShown)) return { id, patch };
      return { id, patch: title === null ? null : { ...patch, ...finishing(after, now) } };
    },
  );
}

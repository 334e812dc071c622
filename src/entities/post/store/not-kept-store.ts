import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

/** The posts whose media turned out not to be on this device. Feeds skip them until it reconnects. */
export const useNotKept = create<{ ids: ReadonlySet<string> }>(() => ({ ids: new Set() }));

onlineManager.subscribe(() => useNotKept.setState(useNotKept.getInitialState()));

export function noteMediaFailed(postId: string): void {
  if (onlineManager.isOnline()) return;
  useNotKept.setState(({ ids }) => ({ ids: new Set(ids).add(postId) }));
}

import type { Cookbook } from '@cooking/core/cookbook';
import { create } from 'zustand';

export type CookbookState = Cookbook & {
  /** Whether what the device holds has been read. */
  loaded: boolean;
  /** Whether this device has ever had the whole cookbook. */
  complete: boolean;
  /** Why the last attempt to read or sync failed. */
  error: unknown;
  /** The media paths of which this device has a copy. */
  keptPictures: ReadonlySet<string>;
};

/** The cookbook as screens show it: the replica with my unsent changes. */
export const useCookbookStore = create<CookbookState>(() => ({
  items: new Map(),
  collections: new Map(),
  loaded: false,
  complete: false,
  error: null,
  keptPictures: new Set(),
}));

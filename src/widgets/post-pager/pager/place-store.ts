import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { Turn } from '@/shared/platform/paging';

/** About as long as a swipe takes to land. Only the video's start does not wait for it. */
export const SETTLE_MS = 200;

/** Where the pager stands. A store, so that a swipe redraws only the pages that it concerns. */
export type Place = StoreApi<{
  index: number;
  /** How far the video on screen has played, for when its page has to be laid out again. */
  playedTo?: { postId: string; sec: number };
}>;

export function createPlace(index: number): Place {
  return createStore(() => ({ index }));
}

export type Pager = {
  place: Place;
  width: number;
  height: number;
  /** The distance from one page to the next: at least the height. */
  stride: number;
  turn: Turn;
};

export const PagerContext = createContext<Pager | null>(null);

export function usePager(): Pager {
  const pager = use(PagerContext);
  if (!pager) throw new Error('A page needs a pager around it.');
  return pager;
}

import type { TimerRequest } from '@cooking/core/timer';
import { create } from 'zustand';

type ForRecipe = TimerRequest['recipe'];

export const useTimersSheet = create<{ open: boolean; recipe: ForRecipe }>(() => ({
  open: false,
  recipe: null,
}));

/** Opens the list of timers. One that is added there belongs to `recipe`. */
export function showTimers(recipe: ForRecipe = null): void {
  useTimersSheet.setState({ open: true, recipe });
}

export function hideTimers(): void {
  useTimersSheet.setState({ open: false, recipe: null });
}

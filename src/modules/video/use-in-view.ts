import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

/** Whether this screen is the top one and the app is in front. */
export function useInView(): boolean {
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && inFront;
}

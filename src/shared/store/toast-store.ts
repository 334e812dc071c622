import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTIONS_MS = 8000;

export type ToastAction = { label: string; onPress: () => void };
type Toast = { message: string; actions: ToastAction[] };

/** An open sheet covers the app, so it has a host of its own: the last host shows the toast. */
export const useToasts = create<{ toast: Toast | null; hosts: string[] }>(() => ({
  toast: null,
  hosts: [],
}));

let hiding: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(hiding);
  useToasts.setState({ toast: null });
}

export function showToast(message: string, ...actions: ToastAction[]): void {
  clearTimeout(hiding);
  useToasts.setState({ toast: { message, actions } });
  AccessibilityInfo.announceForAccessibility(message);
  hiding = setTimeout(hideToast, actions.length > 0 ? SHOWN_WITH_ACTIONS_MS : SHOWN_MS);
}

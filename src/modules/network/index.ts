import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

function follow({ isConnected }: NetworkState): void {
  onlineManager.setOnline(isConnected !== false);
}

/** Tells queries, the outbox and the banner when the network or the app comes and goes. */
export function watchConnection(): () => void {
  void getNetworkStateAsync().then(follow);
  const subscriptions = [
    addNetworkStateListener(follow),
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active')),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

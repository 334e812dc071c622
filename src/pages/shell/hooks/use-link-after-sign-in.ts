import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { reportFault } from '@/modules/crash-reports';

// Stored, because an e-mailed sign-in link may start the app afresh.
const HELD_LINK = 'held-link.v1';

const SHARED_PATH =
  /^(?:https?:\/\/[^/]+|[a-z]+:\/?\/)(\/(?:post|recipe|cook|collection|search|live)\b.*)$/;

let launchUrl = getLinkingURL();

function hold(url: string | null): void {
  const path = SHARED_PATH.exec(url ?? '')?.[1];
  if (path) AsyncStorage.setItem(HELD_LINK, path).catch(reportFault);
}

async function openHeld(): Promise<void> {
  const path = await AsyncStorage.getItem(HELD_LINK);
  if (path === null) return;
  await AsyncStorage.removeItem(HELD_LINK);
  router.push(path);
}

/** A link that arrives before sign-in opens once the person is let in. */
export function useLinkAfterSignIn(letIn: boolean): void {
  useEffect(() => {
    if (!letIn) hold(launchUrl);
    launchUrl = null;
    if (letIn) return void openHeld().catch(reportFault);
    const subscription = addEventListener('url', ({ url }) => hold(url));
    return () => subscription.remove();
  }, [letIn]);
}

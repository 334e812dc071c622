import { cellAt } from '@cooking/core/nearby';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

const FRESH_MS = 10 * 60_000;

/** Where the device is, to about 5 km. No position leaves this module. Null without permission. */
export async function readCell(): Promise<string | null> {
  if (!(await getForegroundPermissionsAsync()).granted) return null;
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
  return cellAt(coords);
}

/** Asks for the permission, or opens the phone's settings if the system will not ask again. */
export async function askForLocation(): Promise<void> {
  const { granted, canAskAgain } = await getForegroundPermissionsAsync();
  if (!granted) await (canAskAgain ? requestForegroundPermissionsAsync() : Linking.openSettings());
}

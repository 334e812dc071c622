import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { config } from '@/shared/config';

function listingUrl(): string {
  if (Platform.OS === 'android') {
    return `https://play.google.com/store/apps/details?id=${Constants.expoConfig?.android?.package}`;
  }
  return `itms-apps://apps.apple.com/${config.appStoreId ? `app/id${config.appStoreId}` : ''}`;
}

/** Leads to the newest version of the app. */
export async function getNewestApp(): Promise<void> {
  await Linking.openURL(listingUrl());
}

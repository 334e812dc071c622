import { appSettings, readSettings } from '@cooking/core/config';
import { env } from './env';

const settings = readSettings(appSettings, env);

export const config = {
  firebaseApiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
  firebaseProjectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  firebaseAuthDomain: settings.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
  googleWebClientId: settings.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  googleIosClientId: settings.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  webUrl: settings.EXPO_PUBLIC_WEB_URL,
  mediaUrl: settings.EXPO_PUBLIC_MEDIA_URL,
  appStoreId: settings.EXPO_PUBLIC_APP_STORE_ID,
  sentryDsn: settings.EXPO_PUBLIC_SENTRY_DSN,
};

export type Config = typeof config;

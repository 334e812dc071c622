import 'tsx/cjs';
import { appSettings, linkSettings, readSettings } from '@cooking/core/config';
import { APP_VERSION } from '@cooking/core/contract';
import { LANGUAGES, type Language } from '@cooking/core/language';
import type { ExpoConfig } from 'expo/config';
import mapValues from 'lodash/mapValues';
import { permissionReasons } from './src/shared/i18n/permission-reasons';

// A local build has none of these.
const settings = readSettings(appSettings.extend(linkSettings.shape).partial(), process.env);

const APP_ID = settings.APP_ID ?? 'app.cookingvideosocial';
const googleClientId = settings.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const webUrl = settings.EXPO_PUBLIC_WEB_URL;

// Shared links use the web address, and e-mailed sign-in links use Firebase's.
const linkHosts = [
  webUrl && new URL(webUrl).host,
  settings.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
].filter((host): host is string => Boolean(host));

const googlePlugins: [string, object][] = googleClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: googleClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

const reasonsIn = (language: Language): Record<string, string> =>
  mapValues(permissionReasons, language);

const config: ExpoConfig = {
  name: 'Cooking Video Social',
  slug: 'cooking-video-social',
  scheme: 'cookingvideosocial',
  version: APP_VERSION,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: reasonsIn(language) }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    infoPlist: { ...reasonsIn('en'), NSLocationDefaultAccuracyReduced: true },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: APP_ID,
    // A restored copy would bring one phone's session and unsent changes to another.
    allowBackup: false,
    permissions: [
      // Without these, Android may ring a kitchen timer minutes late.
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      // react-native-webrtc needs these, and declares none itself.
      'CAMERA',
      'RECORD_AUDIO',
      'MODIFY_AUDIO_SETTINGS',
      'ACCESS_NETWORK_STATE',
      'CHANGE_NETWORK_STATE',
    ],
    // Expo's template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      'ACCESS_FINE_LOCATION',
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#C4632B',
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      data: [{ scheme: 'https', host }],
      category: ['BROWSABLE', 'DEFAULT'],
    })),
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#1A1A1A' },
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-apple-authentication',
    'expo-font',
    'expo-notifications',
    'expo-sqlite',
    'expo-video',
    ...(settings.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : []),
    ...googlePlugins,
  ],
};

export default config;

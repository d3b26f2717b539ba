import type { ExpoConfig } from 'expo/config';

import firebaseFiles from './firebase.config.js';

const APPLICATION_ID = 'app.standlight';
const BRAND_BACKGROUND = '#0d0b08';

/** Returns what makes the server's sign-in and invite links open the app. Both systems need HTTPS. */
export function buildAppLinks(apiUrl: string | undefined): Pick<ExpoConfig, 'ios' | 'android'> {
  if (!apiUrl?.startsWith('https://')) return {};
  const host = new URL(apiUrl).hostname;
  const data = [
    { scheme: 'https', host, path: '/sign-in/link' },
    { scheme: 'https', host, pathPrefix: '/join/' },
  ];
  return {
    ios: { associatedDomains: [`applinks:${host}`, `webcredentials:${host}`] },
    android: {
      intentFilters: [
        { action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data },
      ],
    },
  };
}

const appLinks = buildAppLinks(process.env.EXPO_PUBLIC_API_URL);

const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  './plugins/withFirebaseStartup',
  // Firebase's Swift packages require dynamic linkage.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Standlight',
  slug: 'standlight',
  description: 'Your songs and setlists, in your key, on every stage.',
  version: '1.0.0',
  scheme: 'standlight',
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: BRAND_BACKGROUND,
  icon: './assets/icon.png',
  ios: {
    ...appLinks.ios,
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    ...appLinks.android,
    package: APPLICATION_ID,
    googleServicesFile: firebaseFiles.android,
    // Expo's template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND_BACKGROUND },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: BRAND_BACKGROUND },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Standlight uses the camera to photograph sheet music for a song.',
        photosPermission: 'Standlight attaches the photos that you choose to a song.',
        microphonePermission: false,
      },
    ],
    // The interface is in English, so a right-to-left system language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    './plugins/withManifestOverrides',
    ...(firebaseFiles.ios || firebaseFiles.android ? firebasePlugins : []),
  ],
  experiments: { typedRoutes: true },
};

export default config;

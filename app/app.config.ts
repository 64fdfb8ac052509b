import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'org.example.booklovers';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '2';
const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL;
/** Both platforms verify links only for an HTTPS host. */
const LINK_HOSTS = SERVER_URL?.startsWith('https://')
  ? [new URL(SERVER_URL).hostname]
  : [];
const LINK_PATH_PREFIXES = ['/invite/', '/books/', '/groups/'];
const LIGHT_BACKGROUND = '#FAF6EE';
const DARK_BACKGROUND = '#17140F';

if (!/^[1-9]\d*$/.test(BUILD_NUMBER)) {
  throw new Error(
    `BUILD_NUMBER must be a positive integer, not "${BUILD_NUMBER}"`,
  );
}

const config: ExpoConfig = {
  name: 'Book Lovers Social',
  slug: 'book-lovers-social',
  version: '0.2.0',
  scheme: 'booklovers',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: BUILD_NUMBER,
    associatedDomains: LINK_HOSTS.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // "Save Image" in the share sheet ends the app without this.
      NSPhotoLibraryAddUsageDescription:
        'Saves your card to your photos when you ask.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(BUILD_NUMBER),
    intentFilters: LINK_HOSTS.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({
        scheme: 'https',
        host,
        pathPrefix,
      })),
    })),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    // A backup would copy private notes to a third party.
    allowBackup: false,
    // Expo's template and libraries request these by default.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // A build with Xcode 27 stops at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission:
          'The camera scans book barcodes and invite codes. No picture is kept.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    './plugins/add-privacy-manifest.ts',
    './plugins/exclude-store-from-backup.ts',
    './plugins/remove-debug-signing.ts',
    './plugins/remove-log-uploader.ts',
  ],
};

export default config;

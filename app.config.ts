import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.lapful';
const BUILD_NUMBER = 1;

// As in src/design/themes.ts.
const BRAND_COLOR = '#0C5666';
const LIGHT_BACKGROUND_COLOR = '#F5F9F9';
const DARK_BACKGROUND_COLOR = '#0A1619';

const ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'Lapful uses the camera to take photos and videos for your pet’s album.',
  NSMicrophoneUsageDescription: 'Lapful uses the microphone to record sound with your videos.',
  NSPhotoLibraryUsageDescription:
    'Lapful adds the photos and videos you choose to your pet’s album.',
  NSPhotoLibraryAddUsageDescription:
    'Lapful saves the photos and videos you choose to your library.',
};

const SPANISH_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'Lapful usa la cámara para hacer fotos y vídeos para el álbum de tu mascota.',
  NSMicrophoneUsageDescription: 'Lapful usa el micrófono para grabar el sonido de tus vídeos.',
  NSPhotoLibraryUsageDescription:
    'Lapful añade al álbum de tu mascota las fotos y los vídeos que elijas.',
  NSPhotoLibraryAddUsageDescription:
    'Lapful guarda en tu fototeca las fotos y los vídeos que elijas.',
};

// Declared by the template or by libraries, for features that the app does not use. The system
// picker reads the library, and the system camera records sound, under their own permissions.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// Both systems verify a domain over HTTPS only, so a build for a local server is linked to none.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkedHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Lapful',
  slug: 'lapful',
  scheme: 'lapful',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: { en: { ios: ENGLISH_PERMISSION_TEXTS }, es: { ios: SPANISH_PERMISSION_TEXTS } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: linkedHosts.flatMap((host) => [
      `applinks:${host}`,
      `webcredentials:${host}`,
    ]),
    infoPlist: ENGLISH_PERMISSION_TEXTS,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: linkedHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/invite/' },
    })),
  },
  experiments: { typedRoutes: true },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    'expo-image-picker',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sharing',
    [
      'expo-splash-screen',
      {
        image: './assets/logo-teal.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/logo-mint.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    'expo-status-bar',
    'expo-video',
  ],
};

export default config;

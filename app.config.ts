// Lets this file and its plugins import TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { BRAND_COLORS } from './constants/logo';
import { version } from './package.json';
import { readBuildSettings } from './plugins/build-settings';
import { USAGE_DESCRIPTIONS } from './plugins/usage-descriptions';
import type { AppSettings } from './services/device/native/app-settings';

/** The project template or a library's manifest declares each of these, and the app uses none. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.NFC',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.oculus.permission.EYE_TRACKING',
];

/** A function, because Expo loads this file once, and may do so before it sets NODE_ENV. */
export default function createConfig(): ExpoConfig {
  const settings = readBuildSettings(process.env);
  const extra: AppSettings = {
    serverUrl: settings.SERVER_URL,
    hasGoogleMapsKey: settings.GOOGLE_MAPS_API_KEY !== undefined,
    ...(settings.EXPO_PROJECT_ID && { eas: { projectId: settings.EXPO_PROJECT_ID } }),
  };

  return {
    name: 'Mastline',
    slug: 'mastline',
    scheme: 'mastline',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLORS.darkBlue,
    icon: './assets/images/icon.png',
    experiments: { reactCompiler: true },
    locales: { en: { ios: USAGE_DESCRIPTIONS.en }, es: { ios: USAGE_DESCRIPTIONS.es } },
    ios: {
      bundleIdentifier: settings.IOS_BUNDLE_ID,
      buildNumber: settings.BUILD_NUMBER,
      supportsTablet: true,
      infoPlist: { ...USAGE_DESCRIPTIONS.en, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: settings.ANDROID_PACKAGE,
      versionCode: Number(settings.BUILD_NUMBER),
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
      // Device-to-device transfer ignores this. expo-secure-store's rules leave files out of that.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: BRAND_COLORS.darkBlue,
      },
    },
    plugins: [
      './plugins/with-ios-backup-exclusion.ts',
      './plugins/with-viro-corrections.ts',
      'expo-router',
      'expo-font',
      '@react-native-community/datetimepicker',
      ['expo-localization', { supportedLocales: Object.keys(USAGE_DESCRIPTIONS) }],
      ['expo-sqlite', { useSQLCipher: true }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false }],
      [
        'expo-location',
        { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/images/notification-icon.png',
          color: BRAND_COLORS.blue,
          defaultChannel: 'default',
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-icon.png',
          imageWidth: 140,
          backgroundColor: BRAND_COLORS.lightSplash,
          dark: {
            image: './assets/images/splash-icon.png',
            backgroundColor: BRAND_COLORS.darkSplash,
          },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_API_KEY }],
      [
        '@reactvision/react-viro',
        { provider: 'none', telemetry: false, android: { xRMode: ['AR'] } },
      ],
    ],
    extra,
  };
}

import type { ExpoConfig } from 'expo/config';

import en from './locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'hr.lahor.app';
const PRIMARY_COLOR = '#3D6B5C';

const buildNumber = process.env.BUILD_NUMBER ?? '1';
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

/** Permissions that the project template and libraries merge into the manifest. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badge counts, from a dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The union of the linked libraries' manifests; 1C8F.1 is the widgets' app group. */
const IOS_API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

/** An alert subscription: installation id and push token, chosen city, followed allergens. */
const IOS_COLLECTED_DATA_TYPES = ['DeviceID', 'CoarseLocation', 'Health'];

const config: ExpoConfig = {
  name: 'Lahor',
  slug: 'lahor',
  scheme: 'lahor',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', hr: './locales/hr.json' },
  extra: {
    hasMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocationDefaultAccuracyReduced: true,
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(IOS_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: IOS_COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    ['expo-localization', { supportedLocales: ['en', 'hr'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never requested, but the library links CoreMotion and the App Store rejects such a
        // binary without a purpose string (ITMS-90683).
        motionUsagePermission: en.ios.NSMotionUsageDescription,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: '#FDFBF9',
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: '#0F1613' },
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    './plugins/with-android-storage.ts',
    './plugins/with-manual-fcm-registration.ts',
    // Mods run in reverse order, and this one needs the Xcode target that the next one creates.
    './plugins/with-widget-extension-resources.ts',
    './plugins/with-widgets.ts',
  ],
};

export default config;

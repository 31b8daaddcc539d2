import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import palette from './src/theme/palette.json';

const APPLICATION_ID = 'app.bellpack';

const PERMISSION_TEXTS = {
  calendar: {
    en: 'Bellpack adds the school events that you choose to your calendar.',
    es: 'Bellpack agrega a tu calendario los eventos escolares que elijas.',
  },
  photos: {
    en: 'Bellpack uses only the picture that you choose, such as a screenshot for your feedback.',
    es: 'Bellpack solo usa la imagen que elijas, como una captura de pantalla para tus comentarios.',
  },
};

/** Apple's names for the data that the API stores about a user. None of it is used for tracking. */
const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'CustomerSupport',
  'OtherUserContent',
  'OtherDataTypes',
];

const config: ExpoConfig = {
  name: 'Bellpack',
  slug: 'bellpack',
  scheme: 'bellpack',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: palette.fixed.brand,
  locales: {
    es: {
      ios: {
        NSCalendarsUsageDescription: PERMISSION_TEXTS.calendar.es,
        NSCalendarsWriteOnlyAccessUsageDescription: PERMISSION_TEXTS.calendar.es,
        NSPhotoLibraryUsageDescription: PERMISSION_TEXTS.photos.es,
      },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // `pod install` adds the libraries' reasons for using restricted APIs.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the cached schedule and ID card off the phone.
    allowBackup: false,
    // The operator's Firebase configuration. Without it, the app receives no push on Android.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palette.fixed.brand,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template, plugins and libraries add these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    'expo-background-task',
    'expo-font',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    '@react-native-vector-icons/material-design-icons',
    ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: PERMISSION_TEXTS.calendar.en,
        writeOnlyCalendarPermission: PERMISSION_TEXTS.calendar.en,
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: PERMISSION_TEXTS.photos.en, cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: palette.fixed.brand,
        defaultChannel: 'announcement',
        enableBackgroundRemoteNotifications: true,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: palette.light.background,
        dark: { image: './assets/splash.png', backgroundColor: palette.dark.background },
      },
    ],
  ],
};

export default config;

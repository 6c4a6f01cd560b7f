import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const NAME = 'Wildlife Field Guide';
const APP_ID = process.env.APP_ID ?? 'org.example.fieldguide';
const TEAL = '#008284';
const PAPER = '#F5EBD9';
const DARK_PAPER = '#1F1814';

const MICROPHONE_REASON = 'The guide uses the microphone so you can record a sound that you hear.';

const config: ExpoConfig = {
  name: NAME,
  slug: 'wildlife-field-guide',
  version,
  scheme: 'fieldguide',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: TEAL },
    // A backup would copy children's sign-ins and journals to whoever owns the tablet's account.
    allowBackup: false,
    // Without it, Android blanks the position in a photo from the library.
    permissions: ['android.permission.ACCESS_MEDIA_LOCATION'],
    // WRITE_EXTERNAL_STORAGE stays: the image picker opens no camera without it on Android 7 to 9.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: PAPER,
        dark: { backgroundColor: DARK_PAPER },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'The guide uses your location to mark where you saw an animal and to show where you are on the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The guide uses the camera so you can take a photo of what you saw.',
        photosPermission: 'The guide opens your photos so you can pick one of what you saw.',
        // False here would block the microphone for the whole app.
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-font',
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: process.env.WEB_BASE_PATH },
};

export default config;

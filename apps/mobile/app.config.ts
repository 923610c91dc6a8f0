import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const CANVAS = '#0E1110';
const APP_ID = process.env.APP_ID ?? 'app.bikeskilog';

const config: ExpoConfig = {
  name: 'Bike Ski Log',
  slug: 'bike-ski-log',
  scheme: 'bikeskilog',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: CANVAS,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: CANVAS,
    },
    // The task manager schedules jobs that outlive a reboot, and crashes without this permission.
    permissions: ['RECEIVE_BOOT_COMPLETED'],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    'expo-notifications',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: CANVAS }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        locationWhenInUsePermission: 'Bike Ski Log uses your location to record your rides and snow days.',
        locationAlwaysAndWhenInUsePermission:
          'Bike Ski Log uses your location to keep recording while the screen is locked.',
      },
    ],
    ['expo-sensors', { motionPermission: 'Bike Ski Log reads the barometer to measure your climb.' }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Bike Ski Log attaches the photo you pick to a service record.',
        cameraPermission: 'Bike Ski Log attaches the photo you take to a service record.',
        microphonePermission: false,
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Bike Ski Log imports your rides and snow days, with their routes, to count wear on your gear.',
        NSHealthUpdateUsageDescription: 'Bike Ski Log does not write to Health.',
        background: false,
      },
    ],
  ],
};

export default config;

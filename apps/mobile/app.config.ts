import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const CANVAS = '#0E1110';
const APP_ID = process.env.APP_ID ?? 'app.bikeskilog';
const BACKGROUND_LOCATION_USAGE = 'Bike Ski Log uses your location to keep recording while the screen is locked.';
const MOTION_USAGE = 'Bike Ski Log reads the barometer to measure your climb.';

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
    // expo-sensors declares this for its pedometer. The barometer needs no permission.
    blockedPermissions: ['android.permission.ACTIVITY_RECOGNITION'],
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
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE,
        locationAlwaysPermission: BACKGROUND_LOCATION_USAGE,
        motionUsagePermission: MOTION_USAGE,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_USAGE }],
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

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';
import { version } from './package.json';

const CANVAS = '#0E1110';
const ACCENT = '#9DBB98';
const APP_ID = process.env.APP_ID ?? 'app.bikeskilog';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const BACKGROUND_LOCATION_USAGE = 'Bike Ski Log uses your location to keep recording while the screen is locked.';
const MOTION_USAGE = 'Bike Ski Log reads the barometer to measure your climb.';

/** expo-notifications always adds this entitlement. The app's only notification is local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager always adds this mode. App Review rejects background modes that an app does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });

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
  ios: { bundleIdentifier: APP_ID, buildNumber: BUILD_NUMBER, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // A backup would restore the location task and the reminder without the account that they belong to.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: CANVAS,
    },
    // The task manager schedules jobs that outlive a reboot, and crashes without this permission.
    permissions: ['RECEIVE_BOOT_COMPLETED'],
    // expo-sensors declares the first for its pedometer, and the native template the second for debug overlays.
    blockedPermissions: ['android.permission.ACTIVITY_RECOGNITION', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-router',
    'expo-font',
    // A right-to-left layout swaps `left` and `right`, which would misplace map cells and chart cursors.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
    // The recording notification of expo-location uses this icon too.
    ['expo-notifications', { icon: './assets/notification.png', color: ACCENT }],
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

export default withoutPushEntitlement(withoutBackgroundFetch(config));

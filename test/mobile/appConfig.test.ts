import { execFileSync, spawnSync } from 'node:child_process';
import { beforeAll, expect, test } from 'vitest';
import { EXPO_CLI, EXPO_ENV, projectPath } from '../support/expo';

let infoPlist;
let entitlements;
let androidPermissions;
let androidApplication;
let androidStrings;

beforeAll(() => {
  const output = execFileSync(process.execPath, [EXPO_CLI, 'config', '--type', 'introspect', '--json'], {
    cwd: projectPath('apps/mobile'),
    env: EXPO_ENV,
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  ({ infoPlist, entitlements } = ios);
  [androidApplication] = android.manifest.manifest.application;
  androidStrings = android.strings.resources.string;
  androidPermissions = android.manifest.manifest['uses-permission'].map((element) => element.$);
});

test('location is the only background mode on iOS', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['location']);
});

test('HealthKit is the only entitlement', () => {
  expect(Object.keys(entitlements)).toEqual(['com.apple.developer.healthkit']);
});

test.each([
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSMotionUsageDescription',
])('%s has the app’s own text', (key) => {
  expect(infoPlist[key]).toMatch(/^Bike Ski Log /);
});

test.each([
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'RECEIVE_BOOT_COMPLETED',
])('Android declares %s', (permission) => {
  expect(androidPermissions).toContainEqual({ 'android:name': `android.permission.${permission}` });
});

test.each(['ACTIVITY_RECOGNITION', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('Android drops %s', (permission) => {
  expect(androidPermissions).toContainEqual({
    'android:name': `android.permission.${permission}`,
    'tools:node': 'remove',
  });
});

test('Android backs nothing up', () => {
  expect(androidApplication.$['android:allowBackup']).toBe('false');
});

test('Android notifications have their own icon', () => {
  const resources = androidApplication['meta-data'].map((element) => element.$['android:resource']);
  expect(resources).toContain('@drawable/notification_icon');
});

test('a right-to-left locale does not mirror the layout', () => {
  const androidValue = androidStrings.find((element) => element.$.name === 'ExpoLocalization_supportsRTL')?._;
  expect([infoPlist.ExpoLocalization_supportsRTL, androidValue]).toEqual([false, 'false']);
});

function loadMetroConfig(nodeEnv, apiUrl) {
  return spawnSync(process.execPath, ['metro.config.cjs'], {
    cwd: projectPath('apps/mobile'),
    env: { ...EXPO_ENV, NODE_ENV: nodeEnv, EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

test.each([undefined, 'api.example.com', 'http://api.example.com'])(
  'a release bundle is refused when EXPO_PUBLIC_API_URL is %s',
  (apiUrl) => {
    expect(loadMetroConfig('production', apiUrl).stderr).toContain('Error: EXPO_PUBLIC_API_URL must be');
  },
);

test('a development bundle may use an HTTP server', () => {
  expect(loadMetroConfig('development', 'http://localhost:3000').status).toBe(0);
});

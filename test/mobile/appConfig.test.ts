import { execFileSync } from 'node:child_process';
import { beforeAll, expect, test } from 'vitest';
import { EXPO_CLI, EXPO_ENV, projectPath } from '../support/expo';

let infoPlist;
let androidPermissions;

beforeAll(() => {
  const output = execFileSync(process.execPath, [EXPO_CLI, 'config', '--type', 'introspect', '--json'], {
    cwd: projectPath('apps/mobile'),
    env: EXPO_ENV,
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  androidPermissions = android.manifest.manifest['uses-permission'].map((element) => element.$);
});

test('iOS may receive locations in the background', () => {
  expect(infoPlist.UIBackgroundModes).toContain('location');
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

test('Android drops the pedometer permission of expo-sensors', () => {
  expect(androidPermissions).toContainEqual({
    'android:name': 'android.permission.ACTIVITY_RECOGNITION',
    'tools:node': 'remove',
  });
});

import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const projectPath = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Nothing here needs Expo's servers. */
export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

import Bugsnag from '@bugsnag/expo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as FileSystem from 'expo-file-system';
import { createURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import type { BaseServices } from '../lib/services/base';
import { createCrashReporter } from './crashes';
import { DateInput } from './DateInput';
import { createFileStorage } from './files';
import { createNetwork } from './network';
import { createSecureStorage } from './secureStorage';
import { createShare } from './share';

export function baseServices(): BaseServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
  if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address when building the app');
  // Configuring NetInfo drops its listeners, so it comes before Bugsnag, which adds some.
  const network = createNetwork(NetInfo, apiUrl);
  const returnUrl = createURL('connected');
  return {
    apiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    clock: { now: Date.now },
    newId: randomUUID,
    localeUnits: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
    network,
    secureStorage: createSecureStorage(SecureStore),
    storage: AsyncStorage,
    files: createFileStorage(FileSystem),
    crashes: createCrashReporter(Bugsnag, process.env.EXPO_PUBLIC_BUGSNAG_KEY),
    share: createShare(FileSystem, Sharing),
    browser: {
      returnUrl,
      open: async (url) => void (await openBrowserAsync(url)),
      async signIn(url) {
        const result = await openAuthSessionAsync(url, returnUrl);
        return result.type === 'success' ? result.url : null;
      },
    },
    DateInput,
  };
}

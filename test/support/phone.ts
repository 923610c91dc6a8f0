import { randomUUID } from 'node:crypto';
import { observable } from '@bikeskilog/mobile/src/lib/observable';
import type { Network } from '@bikeskilog/mobile/src/lib/services/base';
import { memoryFiles, memoryStorage, type BeforeWrite } from '../standIns/phoneStorage';

/** A phone without screens: the services that `openAccount` and `createSession` take. Its storage outlives them. */
export function createPhone(apiUrl: string, options: { fetch?: Network['fetch']; beforeWrite?: BeforeWrite } = {}) {
  const online = observable(true);
  const stored = { values: new Map<string, string>(), files: new Map<string, Uint8Array>() };
  const reports: unknown[] = [];
  const network: Network = {
    fetch: (url, init) =>
      online.get() ? (options.fetch ?? fetch)(url, init) : Promise.reject(new TypeError('offline')),
    watch(listener) {
      listener(online.get());
      return online.subscribe(() => listener(online.get()));
    },
  };
  const services = {
    apiUrl,
    network,
    clock: { now: Date.now },
    newId: (): string => randomUUID(),
    localeUnits: 'metric' as const,
    secureStorage: memoryStorage(),
    storage: memoryStorage(stored.values, options.beforeWrite),
    files: memoryFiles(stored.files, options.beforeWrite),
    crashes: { report: (error: unknown) => void reports.push(error) },
  };
  return { services, online, stored, reports };
}

import { version } from '@bikeskilog/mobile/package.json';
import type { BaseServices } from '@bikeskilog/mobile/src/lib/services/base';
import type { StandIns } from '../standIns';
import { BasePanel } from './BasePanel';
import { download, popupBrowser } from './browser';
import { devClock, setDevClock } from './clock';
import { DateInput } from './DateInput';
import { airplaneMode, devNetwork } from './network';
import { indexedDbFiles, localKeyValues } from './storage';

export function baseStandIns(): StandIns<BaseServices> {
  // Browser tests share one build, and each names its own server.
  const apiUrl = localStorage.getItem('dev/apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';
  const crashReports: { where: string; message: string }[] = [];
  return {
    services: {
      apiUrl,
      appVersion: version,
      clock: devClock,
      newId: () => crypto.randomUUID(),
      localeUnits: navigator.language === 'en-US' ? 'imperial' : 'metric',
      network: devNetwork,
      secureStorage: localKeyValues('secure/'),
      storage: localKeyValues('storage/'),
      files: indexedDbFiles(),
      crashes: {
        report(error, where) {
          crashReports.push({ where, message: String(error) });
          console.info(`Crash report from ${where}:`, error);
        },
      },
      share: download,
      browser: popupBrowser,
      DateInput,
    },
    controls: {
      crashReports,
      setAirplaneMode: airplaneMode.set,
      setClock: setDevClock,
    },
    panel: <BasePanel apiUrl={apiUrl} />,
  };
}

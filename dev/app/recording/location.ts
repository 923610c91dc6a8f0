import { observable } from '@bikeskilog/mobile/src/lib/observable';
import type {
  BarometerService,
  LocationAccess,
  LocationFix,
  LocationService,
} from '@bikeskilog/mobile/src/lib/services/recording';
import { getDemoLinePoints } from '../../../test/standIns/demoMountain';
import { devClock } from '../base/clock';
import { remembered } from '../standIns';

const PRECISE_ACCURACY_M = 5;
const APPROXIMATE_ACCURACY_M = 3000;

export const locationAccess = remembered<LocationAccess>('locationAccess', 'always');
/** Like a registered task, it survives a restart. */
export const isLocationTaskStarted = remembered('isLocationTaskStarted', false);
export const settingsOpenCount = observable(0);
export const pressureHpa = observable(NaN);

/** The accuracy of a fix under the present access, or null when no fix is delivered. */
export function getAccuracyM(): number | null {
  const access = locationAccess.get();
  if (access === 'always' || access === 'whileInUse') return PRECISE_ACCURACY_M;
  return access === 'approximate' ? APPROXIMATE_ACCURACY_M : null;
}

/** The simulated rider accepts each system prompt. */
async function answerPrompt(accessBefore: LocationAccess, accessAfter: LocationAccess): Promise<LocationAccess> {
  if (locationAccess.get() === accessBefore) locationAccess.set(accessAfter);
  return locationAccess.get();
}

export const devLocation: LocationService = {
  getAccess: async () => locationAccess.get(),
  requestAccess: () => answerPrompt('undetermined', 'whileInUse'),
  requestBackgroundAccess: () => answerPrompt('whileInUse', 'always'),
  openSettings: async () => settingsOpenCount.set(settingsOpenCount.get() + 1),

  async startUpdates() {
    if (getAccuracyM() === null) throw new Error(`Location updates cannot start with access ${locationAccess.get()}`);
    isLocationTaskStarted.set(true);
  },
  stopUpdates: async () => isLocationTaskStarted.set(false),

  watchPosition(listener) {
    const [{ lat, lon }] = getDemoLinePoints('Village Gondola');
    const accuracyM = getAccuracyM();
    const fix: LocationFix = { timestampMs: devClock.now(), lat, lon, accuracyM, altitudeM: null, speedMps: null };
    const timer = setTimeout(listener, 300, fix);
    return () => clearTimeout(timer);
  },
};

export const devBarometer: BarometerService = {
  watchPressure: (listener) => pressureHpa.subscribe(() => listener(pressureHpa.get())),
};

/** On a phone the change is made in Settings, so the app sees it as it returns to the foreground. */
export function setLocationAccess(access: LocationAccess): void {
  locationAccess.set(access);
  document.dispatchEvent(new Event('visibilitychange'));
}

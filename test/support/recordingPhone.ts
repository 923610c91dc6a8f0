import { randomUUID } from 'node:crypto';
import type { SessionReply } from '@bikeskilog/core/api';
import type { TrackPoint } from '@bikeskilog/core/track';
import { createRecorder } from '@bikeskilog/mobile/src/lib/recording/recorder';
import { openAccount } from '@bikeskilog/mobile/src/store/account';
import { createFix, getStandardPressureHpa } from '../standIns/locationFixes';
import { memoryFiles, memoryStorage, type BeforeWrite } from '../standIns/phoneStorage';
import { createPhone } from './phone';

export const RECORDING_START_MS = Date.parse('2025-06-14T08:00:00Z');
export const RIDE_WITHOUT_GEAR = { sport: 'ride', gearId: null } as const;

/** A session for an account that never reaches a server. */
export function createOfflineSession(): SessionReply {
  const defaults = { defaultBikeId: null, defaultSkisId: null, defaultSnowboardId: null };
  const createdAt = new Date(RECORDING_START_MS).toISOString();
  const user = { id: randomUUID(), email: 'rider@example.com', displayName: 'Rider', units: 'metric' as const };
  return { token: 'offline', user: { ...user, ...defaults, createdAt } };
}

/** An offline phone with a manual clock. Its storage and location task outlive the processes launched on it. */
export function createRecordingPhone(apiUrl = '') {
  const phone = createPhone(apiUrl);
  const device = { nowMs: RECORDING_START_MS, isLocationOn: false, hasLocationAccess: true };
  const defaultSession = createOfflineSession();
  phone.online.set(false);

  /** Starts a process as a background launch does, with no account open. */
  function launchProcess(beforeWrite?: BeforeWrite) {
    const pressureListeners = new Set<(pressureHpa: number) => void>();
    const services = {
      ...phone.services,
      clock: { now: () => device.nowMs },
      storage: memoryStorage(phone.stored.values, beforeWrite),
      files: memoryFiles(phone.stored.files, beforeWrite),
    };
    const recorder = createRecorder({
      ...services,
      location: {
        async startUpdates() {
          if (!device.hasLocationAccess) throw new Error('Not authorized to use location services');
          device.isLocationOn = true;
        },
        async stopUpdates() {
          device.isLocationOn = false;
        },
      },
      barometer: {
        watchPressure(listener) {
          pressureListeners.add(listener);
          return () => pressureListeners.delete(listener);
        },
      },
    });

    return {
      recorder,
      services,
      getProgress: () => recorder.progress.get()!,
      getStatus: () => recorder.state.get().header?.status,
      isBarometerOn: () => pressureListeners.size > 0,

      /** Does what Android does when the app is swiped away while the location service keeps the process alive. */
      destroyAndroidActivity: () => pressureListeners.clear(),

      /** Does what mounting the screens in the foreground does. */
      async openApp(session = defaultSession) {
        const account = await openAccount(services, session);
        await recorder.attachAccount(account);
        await recorder.handleForeground();
        return account;
      },

      /** Advances the clock through `points` and delivers them as one batch. */
      deliverBatch(points: readonly TrackPoint[], getPressureAltitudeM?: (point: TrackPoint) => number | null) {
        for (const point of points) {
          device.nowMs = Math.max(device.nowMs, point.t * 1000);
          const altitudeM = getPressureAltitudeM?.(point) ?? null;
          if (altitudeM !== null) pressureListeners.forEach((listener) => listener(getStandardPressureHpa(altitudeM)));
        }
        return recorder.addFixes(points.map((point) => createFix(point)));
      },
    };
  }

  async function startRide(beforeWrite?: BeforeWrite) {
    const app = launchProcess(beforeWrite);
    const account = await app.openApp();
    await app.recorder.start(RIDE_WITHOUT_GEAR);
    return { ...app, account };
  }

  return {
    ...phone,
    device,
    launchProcess,
    startRide,
    listJournalKeys: () => [...phone.stored.values.keys()].filter((key) => key.includes('/recording/')),
  };
}
export type RecordingPhone = ReturnType<typeof createRecordingPhone>;

export const splitIntoBatches = <T>(items: readonly T[], batchSize: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );

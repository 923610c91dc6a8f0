import type { Sport } from '@bikeskilog/core/api';
import type { Track } from '@bikeskilog/core/track';
import { observable } from '@bikeskilog/mobile/src/lib/observable';
import type { HealthStore, HealthWorkout } from '@bikeskilog/mobile/src/lib/services/transfer';

const BATCH_SIZE = 10;

export function createWorkout(uuid: string, sport: Sport, { points }: Track): HealthWorkout {
  const startMs = points[0].t * 1000;
  const endMs = points[points.length - 1].t * 1000;
  const durationSec = (endMs - startMs) / 1000;
  return { uuid, sport, isIndoor: false, deviceName: 'Apple Watch', startMs, endMs, durationSec, pauses: [], points };
}

/** An in-memory Health store. An anchor is an index into `workouts`. */
export function createHealthStandIn() {
  const workouts = observable<HealthWorkout[]>([]);
  const faults = { isLocked: false, isFailing: false };

  const health: HealthStore = {
    requestAccess: async () => undefined,
    isReadable: () => !faults.isLocked,
    subscribe: workouts.subscribe,
    findWorkout: async (uuid) => workouts.get().find((workout) => workout.uuid === uuid),
    async readBatch(anchor = '0') {
      if (faults.isLocked || faults.isFailing) throw new Error('Injected Health read error');
      const batch = workouts.get().slice(Number(anchor), Number(anchor) + BATCH_SIZE);
      return batch.length > 0 ? { workouts: batch, anchor: String(Number(anchor) + batch.length) } : null;
    },
  };
  return { health, workouts, faults };
}

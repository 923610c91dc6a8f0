import { DAY_MS } from '@bikeskilog/core/api';
import type { HealthWorkout, TransferServices } from '@bikeskilog/mobile/src/lib/services/transfer';
import { createDemoTrack } from '../../../test/standIns/demoMountain';
import { createHealthStandIn, createWorkout } from '../../../test/standIns/health';
import { remembered, type StandIns } from '../standIns';
import { downloadFile, pickFiles } from './browserFiles';

const WORKOUT_START_HOUR_UTC = 15;

function createDemoWorkouts(): HealthWorkout[] {
  const rideStartMs = new Date(Date.now() - 9 * DAY_MS).setUTCHours(WORKOUT_START_HOUR_UTC, 0, 0, 0);
  const skiStartMs = rideStartMs - 4 * DAY_MS;
  return [
    createWorkout(`demo-${rideStartMs}`, 'ride', createDemoTrack('trail', rideStartMs, 71)),
    createWorkout(`demo-${skiStartMs}`, 'ski', createDemoTrack('snow', skiStartMs, 72)),
  ];
}

export function createTransferStandIns(): StandIns<TransferServices> {
  const { health, workouts, faults } = createHealthStandIn();
  const isHealthAvailable = remembered('isHealthAvailable', true);

  async function requestAccess(): Promise<void> {
    if (workouts.get().length === 0) workouts.set(createDemoWorkouts());
  }

  return {
    services: { pickFiles, downloadFile, health: isHealthAvailable.get() ? { ...health, requestAccess } : null },
    controls: {
      setHealthWorkouts: workouts.set,
      setHealthFaults: (next: Partial<typeof faults>) => Object.assign(faults, next),
      /** Takes effect after a reload. */
      setHealthAvailable: isHealthAvailable.set,
    },
  };
}

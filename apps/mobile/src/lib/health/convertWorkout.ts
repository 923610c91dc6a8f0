import { estimateUtcOffsetMin } from '@bikeskilog/core/activity';
import { HISTORY_THRESHOLD_MS } from '@bikeskilog/core/api';
import { deviceUtcOffsetMin } from '@bikeskilog/core/format';
import { buildTrack, type Track } from '@bikeskilog/core/track';
import type { NewActivity } from '../../store/writes/activities';
import type { HealthWorkout } from '../services/transfer';

/** Returns null for an indoor workout or one with fewer than two valid points. Points during a pause are dropped. */
export function buildWorkoutTrack({ points, pauses, isIndoor, distanceM, climbM }: HealthWorkout): Track | null {
  if (isIndoor) return null;
  const resumeTimesMs = [-Infinity, ...pauses.map((pause) => pause.endMs)];
  const pointGroups = resumeTimesMs.map((resumeMs, index) => {
    const pauseMs = pauses.at(index)?.startMs ?? Infinity;
    return points.filter(({ t }) => t * 1000 >= resumeMs && t * 1000 <= pauseMs);
  });
  // A watch stores the ascent only when it has a barometer.
  const hasBarometer = climbM !== undefined;
  const track = buildTrack(pointGroups, hasBarometer ? 'barometer' : 'gps');
  if (!track || track.points.length < 2) return null;
  return hasBarometer ? { ...track, deviceTotals: { distanceM, climbM } } : track;
}

export function convertWorkoutToActivity(workout: HealthWorkout, id: string, connectedAtMs: number): NewActivity {
  return {
    id,
    source: 'health',
    externalId: workout.uuid,
    sport: workout.sport,
    setting: workout.isIndoor ? 'indoor' : 'outdoor',
    deviceName: workout.deviceName,
    startAt: new Date(workout.startMs).toISOString(),
    utcOffsetMin: estimateUtcOffsetMin(deviceUtcOffsetMin(workout.startMs), workout.points.at(0)?.lon),
    elapsedSec: Math.round((workout.endMs - workout.startMs) / 1000),
    movingSec: Math.round(workout.durationSec),
    distanceM: workout.distanceM,
    climbM: workout.climbM,
    descentM: workout.descentM,
    inReview: workout.startMs < connectedAtMs - HISTORY_THRESHOLD_MS,
  };
}

import type { Activity, Trail, TrailEffort } from '../api';
import { decodePolyline } from '../geo';
import type { Segment, Track } from '../track';
import { createTrailMatcher } from './match';

/** Snow days are not timed, and the positions of an indoor or virtual ride are not real. */
export const isTimedOnTrails = ({ sport, setting }: Pick<Activity, 'sport' | 'setting'>): boolean =>
  sport === 'ride' && setting === 'outdoor';

/** Times one ride on `trails`. Effort ids are deterministic, so the phone and the server derive the same ones. */
export function findTrailEfforts(
  activityId: string,
  track: Track,
  segments: readonly Segment[],
  trails: readonly Pick<Trail, 'id' | 'polyline'>[],
): TrailEffort[] {
  const findTraversals = createTrailMatcher(track, segments);
  return trails.flatMap((trail) =>
    findTraversals(decodePolyline(trail.polyline)).map(({ startSec, endSec }, lapIndex) => ({
      id: `${activityId}.${trail.id}.${lapIndex + 1}`,
      trailId: trail.id,
      activityId,
      startAt: new Date(Math.floor(startSec) * 1000).toISOString(),
      elapsedSec: Math.round(endSec - startSec),
    })),
  );
}

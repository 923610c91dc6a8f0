import type { Activity, Trail, TrailEffortReply } from '@bikeskilog/core/api';
import type { Track } from '@bikeskilog/core/track';
import { encodeTrailGeometry } from '@bikeskilog/core/trails';
import { loadSharedTrails } from '@bikeskilog/server/trails/sharedTrails';
import type { Rider } from './rider';
import type { TestServer } from './server';
import { trackOfLegs } from './tracks';

const TRAIL_LENGTH_M = 1200;
/** The time that a test ride spends before the trail, and again after it. */
export const APPROACH_SEC = 60;

let trailCount = 0;

export const addSeconds = (instant: string, seconds: number): string =>
  new Date(Date.parse(instant) + seconds * 1000).toISOString();

/** An L-shaped trail of 1,200 m. Each one has its own location, because shared trails are visible to every test. */
export function createTestTrail() {
  const origin = { lat: 44 + ++trailCount / 20, lon: 6, ele: 1000 };

  /** A ride that takes exactly `elapsedSec`, which must be even, on the trail. */
  const createTrack = (startAt: string | number, elapsedSec: number): Track =>
    trackOfLegs(
      startAt,
      [
        { sec: APPROACH_SEC, speedMps: 4, heading: 0 },
        { sec: elapsedSec / 2, speedMps: TRAIL_LENGTH_M / elapsedSec },
        { sec: elapsedSec / 2, speedMps: TRAIL_LENGTH_M / elapsedSec, heading: 90 },
        { sec: APPROACH_SEC, speedMps: 4 },
      ],
      origin,
    );
  const line = createTrack(0, 2).points.slice(APPROACH_SEC, -APPROACH_SEC);

  return {
    line,
    createTrack,
    share: (server: Pick<TestServer, 'context'>, name = 'Larch Line') =>
      loadSharedTrails(server.context.db, [{ name, featureId: null, ...encodeTrailGeometry(line) }]),
    addRide: (rider: Rider, startAt: string, elapsedSec: number, fields: Parameters<Rider['addActivity']>[0] = {}) =>
      rider.addActivity(fields, createTrack(startAt, elapsedSec)),
  };
}

/** Returns the body of `POST /trails` that names the trail part of a ride from `createTestTrail`. */
export const getTrailInput = ({ id, startAt, elapsedSec }: Activity, name = 'Secret Chute') => ({
  name,
  activityId: id,
  startAt: addSeconds(startAt, APPROACH_SEC),
  endAt: addSeconds(startAt, elapsedSec - APPROACH_SEC),
});

export const addPrivateTrail = (rider: Rider, ride: Activity, name?: string) =>
  rider.must<Trail>('POST', '/trails', getTrailInput(ride, name));

export const listEfforts = (rider: Rider) => rider.must<TrailEffortReply[]>('GET', '/trail-efforts');

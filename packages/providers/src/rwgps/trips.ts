import { z } from 'zod';
import type { TrackPoint } from '@bikeskilog/core/track';
import { createCategoryLookup, type ActivityCategory } from '../activityTypes';
import { makeLenient, makeLenientArray, optionalNumberField, optionalTextField } from '../json';
import type { FetchResult } from '../types';

/** Keyed by a whole `activity_type` or by the family before its colon. */
const getTypeCategory = createCategoryLookup({
  ride: ['cycling', 'e_biking'],
  indoorRide: ['cycling:indoor'],
  virtualRide: ['cycling:virtual'],
  ski: ['snow:alpine_skiing'],
  snowboard: ['snow:snowboarding'],
});
const getFitSportCategory = createCategoryLookup<number | undefined>({ ride: [2, 21], ski: [13], snowboard: [14] });
const AMBIGUOUS_TYPES = ['snow:generic', 'other:generic', 'unknown:generic'];

/** Omits the speed `s`, whose documented unit contradicts the documented sample. */
const pointSchema = z
  .object({ t: z.number(), x: z.number(), y: z.number(), e: optionalNumberField, c: optionalNumberField })
  .transform(({ t, x, y, e, c }): TrackPoint => ({ t, lat: y, lon: x, ele: e ?? null, cadence: c }));

export const tripSchema = z.object({
  name: optionalTextField,
  departed_at: z.string(),
  time_zone: optionalTextField,
  activity_type: z.string().catch('unknown:generic'),
  fit_sport: optionalNumberField,
  is_stationary: makeLenient(z.boolean()),
  distance: optionalNumberField,
  duration: optionalNumberField,
  moving_time: optionalNumberField,
  elevation_gain: optionalNumberField,
  device: optionalTextField,
  track_points: makeLenientArray(pointSchema).catch([]),
});
type Trip = z.infer<typeof tripSchema>;

function getCategory({
  activity_type: type,
  fit_sport: fitSport,
  is_stationary: isStationary,
}: Trip): ActivityCategory | undefined {
  if (AMBIGUOUS_TYPES.includes(type)) return getFitSportCategory(fitSport, isStationary);
  return getTypeCategory(type) ?? getTypeCategory(type.split(':')[0], isStationary);
}

/** Reads a trailing offset such as "+02:00". Returns undefined if `text` has none. */
function parseUtcOffsetMin(text: string): number | undefined {
  const match = /([+-])(\d\d):(\d\d)$/.exec(text);
  if (!match) return undefined;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function convertTrip(trip: Trip): FetchResult {
  const category = getCategory(trip);
  if (!category) return { kind: 'otherSport' };
  return {
    kind: 'activity',
    activity: {
      ...category,
      title: trip.name,
      deviceName: trip.device,
      utcOffsetMin: parseUtcOffsetMin(trip.departed_at),
      timeZone: trip.time_zone,
      totals: {
        startAt: trip.departed_at,
        movingSec: trip.moving_time ?? trip.duration ?? 0,
        elapsedSec: trip.duration,
        distanceM: trip.distance,
        climbM: trip.elevation_gain,
      },
      points: trip.track_points,
    },
  };
}

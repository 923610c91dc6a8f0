import { z } from 'zod';
import type { TrackPoint } from '@bikeskilog/core/track';
import { createCategoryLookup } from '../activityTypes';
import { makeLenientArray, optionalNumberField, optionalTextField } from '../json';
import type { FetchResult } from '../types';

const getCategory = createCategoryLookup({
  ride: [
    'CYCLING',
    'ROAD_BIKING',
    'MOUNTAIN_BIKING',
    'GRAVEL_CYCLING',
    'CYCLOCROSS',
    'DOWNHILL_BIKING',
    'ENDURO_MTB',
    'BMX',
    'TRACK_CYCLING',
    'RECUMBENT_CYCLING',
    'HANDCYCLING',
    'E_BIKE_FITNESS',
    'E_BIKE_MOUNTAIN',
    'E_ENDURO_MTB',
  ],
  indoorRide: ['INDOOR_CYCLING', 'INDOOR_HANDCYCLING'],
  virtualRide: ['VIRTUAL_RIDE'],
  // The combined types import as ski days. Choosing a snowboard as the gear changes the sport.
  ski: ['RESORT_SKIING', 'BACKCOUNTRY_SKIING', 'RESORT_SKIING_SNOWBOARDING_WS', 'BACKCOUNTRY_SKIING_SNOWBOARDING_WS'],
  snowboard: ['SNOWBOARDING_WS', 'BACKCOUNTRY_SNOWBOARDING', 'RESORT_SNOWBOARDING'],
});

const MAX_UNIX_TIME_SEC = 2 ** 33;

export const summarySchema = z.object({
  activityType: z.string(),
  activityName: optionalTextField,
  startTimeInSeconds: z.number().min(0).max(MAX_UNIX_TIME_SEC),
  startTimeOffsetInSeconds: optionalNumberField,
  durationInSeconds: z.number(),
  distanceInMeters: optionalNumberField,
  totalElevationGainInMeters: optionalNumberField,
  deviceName: optionalTextField,
});
export type Summary = z.infer<typeof summarySchema>;

const sampleSchema = z
  .object({
    startTimeInSeconds: z.number(),
    latitudeInDegree: z.number(),
    longitudeInDegree: z.number(),
    elevationInMeters: optionalNumberField,
    speedMetersPerSecond: optionalNumberField,
    bikeCadenceInRPM: optionalNumberField,
  })
  .transform((sample): TrackPoint => ({
    t: sample.startTimeInSeconds,
    lat: sample.latitudeInDegree,
    lon: sample.longitudeInDegree,
    ele: sample.elevationInMeters ?? null,
    speed: sample.speedMetersPerSecond,
    cadence: sample.bikeCadenceInRPM,
  }));
const samplesSchema = makeLenientArray(sampleSchema).catch([]);

export function convertSummary(summary: Summary, samples: unknown): FetchResult {
  const category = getCategory(summary.activityType.toUpperCase().replaceAll(' ', '_'));
  if (!category) return { kind: 'otherSport' };
  const { deviceName, startTimeOffsetInSeconds } = summary;
  return {
    kind: 'activity',
    activity: {
      ...category,
      title: summary.activityName,
      deviceName: deviceName?.toLowerCase() === 'unknown' ? undefined : deviceName,
      utcOffsetMin: startTimeOffsetInSeconds && startTimeOffsetInSeconds / 60,
      totals: {
        startAt: new Date(summary.startTimeInSeconds * 1000).toISOString(),
        movingSec: summary.durationInSeconds,
        distanceM: summary.distanceInMeters,
        climbM: summary.totalElevationGainInMeters,
      },
      points: samplesSchema.parse(samples),
    },
  };
}

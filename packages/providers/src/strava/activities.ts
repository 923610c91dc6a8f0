import { z } from 'zod';
import { instantField } from '@bikeskilog/core/api';
import type { TrackPoint } from '@bikeskilog/core/track';
import { createCategoryLookup } from '../activityTypes';
import { makeLenient, optionalNumberField, optionalTextField, remoteIdField } from '../json';
import type { ProviderActivity } from '../types';

const getCategory = createCategoryLookup({
  ride: ['Ride', 'MountainBikeRide', 'GravelRide', 'Handcycle', 'Velomobile', 'EBikeRide', 'EMountainBikeRide'],
  virtualRide: ['VirtualRide'],
  ski: ['AlpineSki', 'BackcountrySki'],
  snowboard: ['Snowboard'],
});

export const summarySchema = z.object({
  id: remoteIdField,
  name: optionalTextField,
  sport_type: z.string(),
  start_date: instantField,
  /** Wall-clock time, although it ends in "Z". */
  start_date_local: makeLenient(instantField),
  distance: optionalNumberField,
  moving_time: optionalNumberField,
  elapsed_time: optionalNumberField,
  total_elevation_gain: optionalNumberField,
  trainer: makeLenient(z.boolean()),
  device_name: optionalTextField,
});
export type Summary = z.infer<typeof summarySchema>;

const numberStreamSchema = makeLenient(z.object({ data: z.array(z.number().nullable()) }));
const keyedStreamsSchema = z.object({
  time: numberStreamSchema,
  latlng: makeLenient(z.object({ data: z.array(makeLenient(z.tuple([z.number(), z.number()]))) })),
  altitude: numberStreamSchema,
  velocity_smooth: numberStreamSchema,
  cadence: numberStreamSchema,
});
export const STREAM_KEYS = Object.keys(keyedStreamsSchema.shape).join();

/** Strava's Swagger shows an array of streams, while clients receive an object keyed by stream type. */
export const streamsSchema = z.union([
  keyedStreamsSchema,
  z
    .array(z.looseObject({ type: z.string() }))
    .transform((streams) =>
      keyedStreamsSchema.parse(Object.fromEntries(streams.map((stream) => [stream.type, stream]))),
    ),
]);

export function convertStreams(streams: z.infer<typeof streamsSchema>, startAt: string): TrackPoint[] {
  const startSec = Date.parse(startAt) / 1000;
  return (streams.time?.data ?? []).flatMap((offsetSec, index) => {
    const position = streams.latlng?.data[index];
    if (offsetSec === null || !position) return [];
    return {
      t: startSec + offsetSec,
      lat: position[0],
      lon: position[1],
      ele: streams.altitude?.data[index] ?? null,
      speed: streams.velocity_smooth?.data[index] ?? undefined,
      cadence: streams.cadence?.data[index] ?? undefined,
    };
  });
}

/** Returns undefined for another sport. */
export function convertSummary(summary: Summary): ProviderActivity | undefined {
  const category = getCategory(summary.sport_type, summary.trainer);
  if (!category) return undefined;
  const { start_date: startAt, start_date_local: localStartAt } = summary;
  return {
    ...category,
    title: summary.name,
    deviceName: summary.device_name,
    utcOffsetMin: localStartAt ? (Date.parse(localStartAt) - Date.parse(startAt)) / 60_000 : undefined,
    totals: {
      startAt,
      movingSec: summary.moving_time ?? summary.elapsed_time ?? 0,
      elapsedSec: summary.elapsed_time,
      distanceM: summary.distance,
      climbM: summary.total_elevation_gain,
    },
  };
}

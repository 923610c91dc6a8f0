import { z } from 'zod';
import { instantField } from '@bikeskilog/core/api';
import { createCategoryLookup } from '../activityTypes';
import { makeLenient, optionalTextField, remoteIdField } from '../json';
import type { ActivityReference, ProviderActivity } from '../types';

const getCategory = createCategoryLookup({
  ride: [0, 11, 13, 14, 15, 16, 64, 70],
  indoorRide: [12, 21, 49, 61],
  virtualRide: [68],
  ski: [28, 29],
  snowboard: [27],
});

/** Wahoo sends decimals as JSON strings. */
const decimalField = makeLenient(z.union([z.number(), z.string().min(1).transform(Number).pipe(z.number())]));

export const workoutSchema = z.object({
  id: remoteIdField,
  name: optionalTextField,
  starts: instantField,
  workout_type_id: z.number(),
});

export const summarySchema = z.object({
  distance_accum: decimalField,
  ascent_accum: decimalField,
  duration_active_accum: decimalField,
  duration_total_accum: decimalField,
  time_zone: optionalTextField,
  file: makeLenient(z.object({ url: z.string().min(1) })),
});

export interface WorkoutPayload {
  workout: z.infer<typeof workoutSchema>;
  summary: z.infer<typeof summarySchema>;
}

export function createReference(payload: WorkoutPayload): ActivityReference {
  return { externalId: payload.workout.id, variant: payload.summary.file ? 'file' : 'summary', payload };
}

/** Returns undefined for another sport. */
export function convertWorkout({ workout, summary }: WorkoutPayload): ProviderActivity | undefined {
  const category = getCategory(workout.workout_type_id);
  if (!category) return undefined;
  return {
    ...category,
    title: workout.name,
    timeZone: summary.time_zone,
    totals: {
      startAt: workout.starts,
      movingSec: summary.duration_active_accum ?? summary.duration_total_accum ?? 0,
      elapsedSec: summary.duration_total_accum,
      distanceM: summary.distance_accum,
      climbM: summary.ascent_accum,
    },
  };
}

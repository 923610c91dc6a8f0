import { z } from 'zod';
import { idField, instantField, pastInstantField, rangeField, textField } from './fields';
import type { GearType } from './gear';

export const sportField = z.enum(['ride', 'ski', 'snowboard'], 'Choose ride, ski or snowboard');
export const sourceField = z.enum(['recorded', 'garmin', 'wahoo', 'karoo', 'rwgps', 'health', 'strava', 'file']);
export const TRAIL_CONDITIONS = ['dry', 'hero', 'wet', 'mud'] as const;
export const SNOW_CONDITIONS = ['powder', 'packed', 'ice'] as const;
export const conditionsField = z.enum([...TRAIL_CONDITIONS, ...SNOW_CONDITIONS]);
const settingField = z.enum(['outdoor', 'indoor', 'virtual']);

export type Sport = z.infer<typeof sportField>;
export type Source = z.infer<typeof sourceField>;
export type Conditions = z.infer<typeof conditionsField>;
export type Setting = z.infer<typeof settingField>;

export const SPORT_OF_GEAR = { bike: 'ride', skis: 'ski', snowboard: 'snowboard' } as const;
export const GEAR_OF_SPORT = { ride: 'bike', ski: 'skis', snowboard: 'snowboard' } as const;

export const conditionsFor = (sport: Sport): readonly Conditions[] =>
  sport === 'ride' ? TRAIL_CONDITIONS : SNOW_CONDITIONS;

/** Skis and boards both fit a snow day: picking the other one changes the day's sport. */
export const gearFitsSport = (type: GearType, sport: Sport): boolean => (type === 'bike') === (sport === 'ride');

const span = { startAt: instantField, endAt: instantField };
const runsForward = [
  (range: { startAt: string; endAt: string }) => range.startAt < range.endAt,
  { path: ['endAt'], error: 'The end must come after the start' },
] satisfies [unknown, unknown];

const trimField = z.strictObject(span).refine(...runsForward);
const flipField = z.strictObject({ ...span, kind: z.enum(['pedaled', 'lift', 'shuttle']) }).refine(...runsForward);
/** The part of the track that is kept. */
export type Trim = z.infer<typeof trimField>;
/** The rider's own answer for a stretch of time. Where flips overlap, the later one wins. */
export type Flip = z.infer<typeof flipField>;

const totalsRecord = z.object({
  startAt: z.string(),
  elapsedSec: z.number(),
  movingSec: z.number(),
  pedaledSec: z.number(),
  distanceM: z.number(),
  climbM: z.number(),
  pedaledClimbM: z.number(),
  descentM: z.number(),
  runs: z.number(),
  /** What carried the rider for most of the time that was not pedaled. */
  uplift: z.enum(['lift', 'shuttle']).nullable(),
});
export type ActivityTotals = z.infer<typeof totalsRecord>;

export const activityRecord = totalsRecord.extend({
  id: z.string(),
  /** Stays set when the gear is deleted, which reads as "removed". Null reads as "needs gear" unless `notMyGear`. */
  gearId: z.string().nullable(),
  notMyGear: z.boolean(),
  sport: sportField,
  setting: settingField,
  source: sourceField,
  externalId: z.string().nullable(),
  deviceName: z.string().nullable(),
  utcOffsetMin: z.number(),
  conditions: conditionsField.nullable(),
  confirmed: z.boolean(),
  /** Names one immutable track blob. Null without a track. */
  trackRef: z.string().nullable(),
  /** An encoded polyline of a few dozen points, for lists. */
  thumbnail: z.string().nullable(),
  flips: z.array(flipField),
  trim: trimField.nullable(),
  /** Set while it is a "possible duplicate" of that activity. It does not count until kept. */
  duplicateOf: z.string().nullable(),
  /** Imported history that still waits for the review step. */
  inReview: z.boolean(),
  /** Ids of the activities that were merged into this one. */
  mergedIds: z.array(z.string()),
});
export type Activity = z.infer<typeof activityRecord>;

/** A day and a night at a point a second is about 0.3 MB. */
export const MAX_TRACK_BYTES = 3_000_000;
export const MAX_ACTIVITY_SEC = 60 * 86_400;
const secondsField = rangeField(0, MAX_ACTIVITY_SEC, ' s').transform(Math.round);
const heightField = rangeField(0, 500_000, ' m');

/** With a `track`, the server works the totals out again from it. Without one, the given totals stand. */
export const activityInput = z.strictObject({
  id: idField.optional(),
  /** Left out, an import gets the default gear. */
  gearId: idField.nullable().optional(),
  notMyGear: z.boolean().default(false),
  sport: sportField,
  setting: settingField.default('outdoor'),
  source: sourceField.default('recorded'),
  externalId: textField(200).min(1).nullable().default(null),
  deviceName: textField(100).nullable().default(null),
  utcOffsetMin: rangeField(-720, 840).int().default(0),
  conditions: conditionsField.nullable().default(null),
  /** True for history, which arrives without gear and waits for the review step. */
  inReview: z.boolean().default(false),
  startAt: pastInstantField,
  movingSec: secondsField,
  elapsedSec: secondsField.optional(),
  pedaledSec: secondsField.optional(),
  distanceM: rangeField(0, 10_000_000, ' m').default(0),
  climbM: heightField.default(0),
  pedaledClimbM: heightField.optional(),
  descentM: heightField.default(0),
  runs: rangeField(0, 10_000).int().default(0),
  uplift: totalsRecord.shape.uplift.default(null),
  /** The track blob in base64. */
  track: z
    .string()
    .max((MAX_TRACK_BYTES * 4) / 3, 'The track is larger than 3 MB')
    .optional(),
});
export type ActivityInput = z.infer<typeof activityInput>;

/** Fills the totals that a source left out, keeping pedaled ≤ moving ≤ elapsed. */
export function completeTotals(given: Pick<ActivityTotals, 'startAt' | 'movingSec'> & Partial<ActivityTotals>) {
  const { startAt, movingSec, distanceM = 0, climbM = 0, descentM = 0, runs = 0, uplift = null } = given;
  return {
    startAt,
    elapsedSec: Math.max(given.elapsedSec ?? 0, movingSec),
    movingSec,
    pedaledSec: Math.min(given.pedaledSec ?? movingSec, movingSec),
    distanceM,
    climbM,
    pedaledClimbM: Math.min(given.pedaledClimbM ?? climbM, climbM),
    descentM,
    runs,
    uplift,
  } satisfies ActivityTotals;
}

export const activityPatch = z
  .strictObject({
    gearId: idField.nullable(),
    notMyGear: z.boolean(),
    conditions: conditionsField.nullable(),
    confirmed: z.boolean(),
    flips: z.array(flipField).max(500),
    trim: trimField.nullable(),
    /** Keeps a possible duplicate. */
    duplicateOf: z.null(),
    inReview: z.literal(false),
  })
  .partial();
export type ActivityPatch = z.infer<typeof activityPatch>;

export const MAX_BULK_IDS = 1000;
export const activityBulkPatch = z.strictObject({
  ids: z.array(idField).min(1).max(MAX_BULK_IDS),
  changes: activityPatch.omit({ flips: true, trim: true }),
});

import { z } from 'zod';
import { conditionsField, conditionsFor, sportField } from '@bikeskilog/core/api';
import { deviceUtcOffsetMin } from '@bikeskilog/core/format';
import { PHONE_STORAGE_VERSION } from '../../store/accountStorage';

/** Everything about a recording except its fixes. Times are epoch seconds on the clock that stamps the fixes. */
export const headerSchema = z.object({
  version: z.literal(PHONE_STORAGE_VERSION),
  /** Becomes the activity's id, which makes saving idempotent. */
  id: z.string(),
  status: z.enum(['recording', 'paused', 'stopped', 'interrupted']),
  sport: sportField,
  gearId: z.string().nullable(),
  notMyGear: z.boolean(),
  conditions: conditionsField.nullable(),
  utcOffsetMin: z.number(),
  /** From each Start or Resume to the next Pause or Stop, both ends included. Only fixes inside them count. */
  intervals: z.array(z.object({ startSec: z.number(), endSec: z.number().nullable() })).min(1),
  /** The fixes' clock minus the phone's. */
  clockOffsetMs: z.number(),
  /** The start of a long period without a running process. Set until the app is next in the foreground. */
  outageStartSec: z.number().nullable(),
});
export type RecordingHeader = z.infer<typeof headerSchema>;
export type RecordingStatus = RecordingHeader['status'];
type Interval = RecordingHeader['intervals'][number];
export type StartOptions = Pick<RecordingHeader, 'sport' | 'gearId'>;
export type RecordingChoices = Partial<Pick<RecordingHeader, 'sport' | 'gearId' | 'notMyGear' | 'conditions'>>;

export const toEpochSec = (epochMs: number): number => Math.round(epochMs / 1000);

export const isAwaitingSave = ({ status }: RecordingHeader): boolean =>
  status === 'stopped' || status === 'interrupted';

export const getLastInterval = ({ intervals }: RecordingHeader): Interval => intervals[intervals.length - 1];

export function updateLastInterval(header: RecordingHeader, fields: Partial<Interval>): RecordingHeader {
  return { ...header, intervals: [...header.intervals.slice(0, -1), { ...getLastInterval(header), ...fields }] };
}

export function createHeader(id: string, { sport, gearId }: StartOptions, startSec: number): RecordingHeader {
  return {
    version: PHONE_STORAGE_VERSION,
    id,
    status: 'recording',
    sport,
    gearId,
    notMyGear: false,
    conditions: null,
    utcOffsetMin: deviceUtcOffsetMin(startSec * 1000),
    intervals: [{ startSec, endSec: null }],
    clockOffsetMs: 0,
    outageStartSec: null,
  };
}

/** Sets `status`, and ends the open interval, if there is one, at `endSec`. */
export function closeInterval(
  header: RecordingHeader,
  status: Exclude<RecordingStatus, 'recording'>,
  endSec: number,
): RecordingHeader {
  const interval = getLastInterval(header);
  return updateLastInterval({ ...header, status }, { endSec: interval.endSec ?? Math.max(interval.startSec, endSec) });
}

export function openInterval(header: RecordingHeader, nowSec: number): RecordingHeader {
  const { endSec } = getLastInterval(header);
  if (endSec === null) return header;
  const interval = { startSec: Math.max(nowSec, endSec + 1), endSec: null };
  return { ...header, status: 'recording', intervals: [...header.intervals, interval] };
}

/** Conditions that do not apply to the resulting sport are cleared. */
export function mergeChoices(header: RecordingHeader, choices: RecordingChoices): RecordingHeader {
  const merged = { ...header, ...choices };
  const isApplicable = merged.conditions !== null && conditionsFor(merged.sport).includes(merged.conditions);
  return isApplicable ? merged : { ...merged, conditions: null };
}

/** The time since Start, without the pauses. */
export function getTimerSec({ intervals }: RecordingHeader, nowSec: number): number {
  return intervals.reduce((sum, { startSec, endSec }) => sum + Math.max(0, (endSec ?? nowSec) - startSec), 0);
}

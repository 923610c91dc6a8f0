import { tzOffset } from '@date-fns/tz';
import { estimateUtcOffsetMin, RuleError } from '@bikeskilog/core/activity';
import { activityInput, type ActivityTotals } from '@bikeskilog/core/api';
import { FileError, readActivityFile } from '@bikeskilog/core/files';
import { encodeTrack, TrackBlobError, type Track } from '@bikeskilog/core/track';
import { measureTrack } from '../activities/measure';
import type { Arrival } from '../activities/store';

type HintName = 'sport' | 'setting' | 'deviceName' | 'utcOffsetMin' | 'conditions';

/** Where an import came from, and what its source knows. A hint that is set overrides the file's own value. */
export type ImportOrigin = Pick<Arrival, 'source' | 'externalId' | 'inReview'> & {
  [Name in HintName]?: Arrival[Name] | null;
} & {
  /** The user's IANA time zone, used when neither the source nor the file has a UTC offset. */
  timeZone?: string | null;
};

export interface ImportContent {
  track: Track | null;
  /** Used as given when `track` is null. */
  totals: Pick<ActivityTotals, 'startAt' | 'movingSec'> & Partial<ActivityTotals>;
}

/** `reason` is shown to the user. */
export type PreparedImport =
  { outcome: 'ready'; arrival: Arrival } | { outcome: 'needsSport' | 'skipped' | 'failed'; reason: string };

function resolveUtcOffsetMin({ track, totals }: ImportContent, { utcOffsetMin, timeZone }: ImportOrigin): number {
  // tzOffset returns NaN for an unknown zone.
  const zoneOffsetMin = timeZone ? tzOffset(timeZone, new Date(totals.startAt)) : NaN;
  return utcOffsetMin ?? estimateUtcOffsetMin(Number.isNaN(zoneOffsetMin) ? null : zoneOffsetMin, track?.points[0].lon);
}

/** Validates and analyzes an import, producing the argument of `storeActivity`. Invalid content is a result. */
export function prepareImport(content: ImportContent, origin: ImportOrigin): PreparedImport {
  const { source, externalId, inReview, sport, deviceName, conditions } = origin;
  if (!sport) return { outcome: 'needsSport', reason: 'The file does not say which sport this was' };

  const parsed = activityInput.safeParse({
    ...content.totals,
    source,
    externalId,
    inReview,
    sport,
    deviceName,
    conditions,
    setting: origin.setting ?? 'outdoor',
    utcOffsetMin: resolveUtcOffsetMin(content, origin),
  });
  if (!parsed.success) return { outcome: 'failed', reason: parsed.error.issues[0].message };

  try {
    const track = content.track && measureTrack(encodeTrack(content.track), parsed.data);
    return { outcome: 'ready', arrival: { ...parsed.data, track } };
  } catch (error) {
    if (!(error instanceof RuleError || error instanceof TrackBlobError)) throw error;
    return { outcome: 'failed', reason: error.message };
  }
}

/** `prepareImport` for the bytes of a FIT, GPX or TCX file. */
export function prepareFileImport(bytes: Uint8Array, origin: ImportOrigin): PreparedImport {
  try {
    const file = readActivityFile(bytes, { sportOverride: origin.sport ?? undefined });
    return prepareImport(file, {
      ...origin,
      sport: file.sport,
      // Sources report "outdoor" by default, so an indoor or virtual setting from either side wins.
      setting: origin.setting && origin.setting !== 'outdoor' ? origin.setting : file.setting,
      deviceName: origin.deviceName ?? file.deviceName,
      utcOffsetMin: origin.utcOffsetMin ?? file.utcOffsetMin,
    });
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    const isValidFile = error.kind === 'otherSport' || error.kind === 'route';
    return { outcome: isValidFile ? 'skipped' : 'failed', reason: error.message };
  }
}

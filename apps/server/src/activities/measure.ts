import { RuleError } from '@bikeskilog/core/activity';
import { MAX_ACTIVITY_SEC, pastInstantField, type Activity, type ActivityTotals } from '@bikeskilog/core/api';
import {
  analyzeTrack,
  decodeTrack,
  TrackBlobError,
  trackThumbnail,
  type AnalysisOptions,
  type Segment,
  type Track,
} from '@bikeskilog/core/track';
import { computeSearchBoxes, type SearchBox } from '@bikeskilog/core/trails';

/** A track with what the activity's row takes from it. It is plain data, so a worker thread can make it. */
export interface MeasuredTrack {
  blob: Uint8Array;
  totals: ActivityTotals;
  segments: Segment[];
  thumbnail: string | null;
  searchBoxes: SearchBox[];
}

type MeasureOptions = AnalysisOptions & Pick<Activity, 'setting'>;

function readTrack(blob: Uint8Array): Track {
  try {
    return decodeTrack(blob);
  } catch (error) {
    throw error instanceof TrackBlobError ? new RuleError('track', error.message) : error;
  }
}

export function measureTrack(blob: Uint8Array, options: MeasureOptions): MeasuredTrack {
  const track = readTrack(blob);
  if (track.points[track.points.length - 1].t - track.points[0].t > MAX_ACTIVITY_SEC) {
    throw new RuleError('track', 'The track lasts more than 60 days');
  }
  const analysis = analyzeTrack(track, options);
  if (!pastInstantField.safeParse(analysis.totals.startAt).success) {
    throw new RuleError('track', 'The track’s times are in the future');
  }
  const thumbnail = options.setting === 'outdoor' ? trackThumbnail(track, analysis) : null;
  return {
    blob,
    totals: analysis.totals,
    segments: analysis.segments,
    thumbnail,
    searchBoxes: computeSearchBoxes(track.points),
  };
}

/** The columns of an activity that follow from its track or, without one, from its source's totals. */
export function measuredColumns(trackRef: string | null, track: MeasuredTrack | null, given: ActivityTotals) {
  if (!track) return { ...given, trackRef: null, segments: [], thumbnail: null };
  return { ...track.totals, trackRef, segments: track.segments, thumbnail: track.thumbnail };
}

import type { Sport } from '@bikeskilog/core/api';
import { writeFit } from '@bikeskilog/core/export';
import { analyzeTrack, type Track } from '@bikeskilog/core/track';

export type StandInSport = Sport | 'run';

/** An activity in a stand-in account. Each stand-in renders it in its provider's format. */
export interface StandInActivity {
  /** Decimal digits. */
  id: string;
  sport: StandInSport;
  title: string;
  startMs: number;
  /** Tracks and files are created on demand, so that a long history costs nothing until it is downloaded. */
  getTrack(): Track | null;
  getFile(): Uint8Array | null;
  /** Fields of the provider's own format that replace the generated ones. */
  overrides?: object;
}

let lastActivityId = 0;

/** A ride unless `fields` says otherwise. Without a `track`, it is a one-hour manual entry from a day ago. */
export function createStandInActivity({
  track,
  ...fields
}: Partial<StandInActivity> & { track?: Track } = {}): StandInActivity {
  const activity: StandInActivity = {
    id: String(++lastActivityId),
    sport: 'ride',
    title: 'Ridge loop',
    startMs: track ? track.points[0].t * 1000 : (Math.floor(Date.now() / 1000) - 86_400) * 1000,
    getTrack: () => track ?? null,
    getFile() {
      const fileTrack = activity.getTrack();
      return fileTrack && activity.sport !== 'run' ? writeFit(fileTrack, { sport: activity.sport }) : null;
    },
    ...fields,
  };
  return activity;
}

const MANUAL_ENTRY_TOTALS = { elapsedSec: 3600, distanceM: 18_200, climbM: 520 };

/** The figures of a provider's summary. */
export function summarizeActivity(activity: StandInActivity) {
  const track = activity.getTrack();
  const { elapsedSec, distanceM, climbM } = track ? analyzeTrack(track, { sport: 'ride' }).totals : MANUAL_ENTRY_TOTALS;
  const startAt = new Date(activity.startMs).toISOString();
  return { startAt, durationSec: elapsedSec, distanceM, climbM, points: track?.points ?? [] };
}

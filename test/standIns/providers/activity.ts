import type { Sport } from '@bikeskilog/core/api';
import { writeFit } from '@bikeskilog/core/export';
import type { Track } from '@bikeskilog/core/track';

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

/** The figures of a provider's summary. An import uses the distance and climb only if there is no track. */
export function summarizeActivity(activity: StandInActivity) {
  const points = activity.getTrack()?.points ?? [];
  const durationSec = points.length > 0 ? points[points.length - 1].t - points[0].t : 3600;
  return { startAt: new Date(activity.startMs).toISOString(), durationSec, distanceM: 18_200, climbM: 520, points };
}

import { DAY_MS, type CloudProviderName } from '@bikeskilog/core/api';
import { createDemoTrack, type DemoTrackKind } from '../demoMountain';
import { createStandInActivity, type StandInActivity, type StandInSport } from './activity';

interface ListEntry {
  daysAgo: number;
  sport: StandInSport;
  title: string;
  trackKind?: DemoTrackKind;
}

const START_TIME_OF_DAY_MS = 13 * 3_600_000;
export const KAROO_HISTORY_RIDE_COUNT = 24;

const KAROO_HISTORY = Array.from({ length: KAROO_HISTORY_RIDE_COUNT }, (_, index): ListEntry => ({
  daysAgo: 45 + index * 21,
  sport: 'ride',
  title: 'Trail ride',
  trackKind: 'trail',
}));

const FIXED_LISTS: Record<CloudProviderName, ListEntry[]> = {
  garmin: [
    { daysAgo: 1, sport: 'ride', title: 'Shuttle laps', trackKind: 'shuttle' },
    { daysAgo: 2, sport: 'ski', title: 'Icy groomers', trackKind: 'snow' },
    { daysAgo: 3, sport: 'run', title: 'Lunch run' },
  ],
  wahoo: [{ daysAgo: 4, sport: 'ride', title: 'Ridge loop', trackKind: 'trail' }],
  karoo: [{ daysAgo: 5, sport: 'ride', title: 'Bike park', trackKind: 'bikePark' }, ...KAROO_HISTORY],
  rwgps: [{ daysAgo: 6, sport: 'ride', title: 'Forest loop', trackKind: 'trail' }],
  strava: [{ daysAgo: 7, sport: 'ride', title: 'After-work lap', trackKind: 'trail' }],
};

/** The activities of an account that was created at `createdAtMs`. The same arguments give the same ids and tracks. */
export function createFixedList(provider: CloudProviderName, createdAtMs: number): StandInActivity[] {
  return FIXED_LISTS[provider].map(({ daysAgo, sport, title, trackKind }) => {
    const startMs = (Math.floor(createdAtMs / DAY_MS) - daysAgo) * DAY_MS + START_TIME_OF_DAY_MS;
    const getTrack = () => (trackKind ? createDemoTrack(trackKind, startMs, daysAgo) : null);
    return createStandInActivity({ id: String(startMs / 1000), sport, title, startMs, getTrack });
  });
}

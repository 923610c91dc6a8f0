import type { ActivityTotals, Setting, Sport } from '../api';
import type { RoutePoint } from '../track';

export const APP_NAME = 'Bike Ski Log';

export interface ActivityDetails {
  sport: Sport;
  name?: string | null;
  setting?: Setting;
  utcOffsetMin?: number;
  /** Defaults to the totals of the track. */
  totals?: Pick<ActivityTotals, 'movingSec' | 'distanceM' | 'climbM' | 'descentM'>;
}

export interface RouteDetails {
  name: string;
  /** At least one. */
  points: readonly RoutePoint[];
  /** An ISO instant. A GPS unit distinguishes courses by their creation time. */
  updatedAt?: string;
}

import type { ActivityTotals, Setting, Sport } from '../api';
import type { LatLon } from '../geo';
import type { RawPoint, Track } from '../track';

export interface ActivityFile {
  /** Null when the file names no sport, so the rider must be asked. */
  sport: Sport | null;
  setting: Setting;
  deviceName: string | null;
  /** Null when the file does not state the rider's local time. */
  utcOffsetMin: number | null;
  /** Null for an indoor or virtual activity, and for one without positions. */
  track: Track | null;
  totals: ActivityTotals;
}

export interface RouteFile {
  name: string | null;
  /** At least two. */
  points: (LatLon & { ele: number | null })[];
}

/** The totals that a device stored, not yet validated. */
export interface StatedTotals {
  startSec?: number;
  elapsedSec?: number;
  movingSec?: number;
  distanceM?: number;
  climbM?: number;
  descentM?: number;
}

/** A part of a file with one sport: a FIT session, a TCX activity or a GPX track. */
export interface ParsedSession {
  /** The file's own words for the sport, or an empty string. */
  sportLabel: string;
  /** Set when `sportLabel` comes from a fixed list, so that an unrecognized label is another sport. */
  isSportListed?: boolean;
  /** A pause separates consecutive groups. NaN marks a missing time or position. */
  pointGroups: RawPoint[][];
  totals?: StatedTotals;
}

/** The content of a file, independent of its format. */
export interface ParsedFile {
  /** Whether the format itself marks the content as a planned route. */
  isRoute: boolean;
  name: string | null;
  deviceName: string | null;
  hasBarometer: boolean;
  utcOffsetMin: number | null;
  sessions: ParsedSession[];
}

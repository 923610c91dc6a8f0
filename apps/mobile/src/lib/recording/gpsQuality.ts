import { MAX_FIX_ACCURACY_M } from '@bikeskilog/core/track';
import type { LocationFix } from '../services/recording';

const GOOD_ACCURACY_M = 15;
const SIGNAL_TIMEOUT_MS = 20_000;
/** A cold start under trees can take this long. */
const FIRST_FIX_TIMEOUT_MS = 60_000;

/** `weak` fixes are recorded and `poor` ones are not. */
export type GpsQuality = 'searching' | 'good' | 'weak' | 'poor' | 'lost';

export interface GpsSignal {
  /** The newest fix since location updates started. */
  fix: LocationFix | null;
  /** The phone's time when `fix` arrived or, without one, when updates started. */
  updatedAtMs: number;
}

export function classifyFix({ accuracyM }: LocationFix): GpsQuality {
  if (accuracyM === null || accuracyM <= GOOD_ACCURACY_M) return 'good';
  return accuracyM <= MAX_FIX_ACCURACY_M ? 'weak' : 'poor';
}

export function getGpsQuality({ fix, updatedAtMs }: GpsSignal, nowMs: number): GpsQuality {
  if (nowMs - updatedAtMs > (fix ? SIGNAL_TIMEOUT_MS : FIRST_FIX_TIMEOUT_MS)) return 'lost';
  return fix ? classifyFix(fix) : 'searching';
}

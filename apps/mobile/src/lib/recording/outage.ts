import { distanceM } from '@bikeskilog/core/geo';
import type { StoredFix } from './chunk';

/** After a longer period without a running process, the rider chooses Resume, Save or Discard. */
export const MAX_OUTAGE_SEC = 15 * 60;
/** Beyond the drift of a phone that lies indoors. */
const MIN_DISPLACEMENT_M = 200;

/**
 * The system can relaunch the task after an outage, either mid-ride or when the phone is switched on at home. Returns
 * the end of the last continuous sequence in `fixes` during which the phone traveled, or null if it never did.
 */
export function findEndOfTravelSec(fixes: readonly StoredFix[]): number | null {
  let endSec: number | null = null;
  let sequenceStart = fixes[0];
  let hasTraveled = false;
  for (const [index, fix] of fixes.entries()) {
    if (index > 0 && fix.t - fixes[index - 1].t > MAX_OUTAGE_SEC) {
      sequenceStart = fix;
      hasTraveled = false;
    }
    hasTraveled ||= distanceM(sequenceStart, fix) > MIN_DISPLACEMENT_M;
    if (hasTraveled) endSec = fix.t;
  }
  return endSec;
}

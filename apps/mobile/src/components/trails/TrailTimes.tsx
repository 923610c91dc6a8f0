import type { Activity } from '@bikeskilog/core/api';

// SLOT
export function TrailTimes(_props: { activity: Activity }) {
  return null;
}

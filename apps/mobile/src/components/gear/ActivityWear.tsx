import type { Activity } from '@bikeskilog/core/api';

// SLOT
export function ActivityWear(_props: { activity: Activity }) {
  return null;
}

import type { Activity } from '@bikeskilog/core/api';
import { useAction } from './useAction';

// SLOT
export function useActivityExport(_activity: Activity) {
  return useAction(async (_format: 'gpx' | 'fit') => undefined);
}

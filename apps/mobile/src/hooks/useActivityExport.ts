import type { Activity } from '@bikeskilog/core/api';
import { exportActivity } from '@bikeskilog/core/export';
import { ShownError } from '../lib/errorText';
import { useAccount, useRecord } from './useAccount';
import { useAction } from './useAction';
import { useServices } from './useServices';

/** An action that shares `activity` as a file. It needs the network only if the track is not stored locally. */
export function useActivityExport(activity: Activity) {
  const { tracks } = useAccount();
  const { share } = useServices();
  const gear = useRecord('gear', activity.gearId);

  return useAction(async (format: 'gpx' | 'fit') => {
    if (activity.trackRef === null) throw new ShownError('There is no track to export');
    const track = await tracks.load(activity.trackRef);
    await share(exportActivity(activity, track, gear?.name ?? null, format));
  });
}

import { classifyFix } from '../../lib/recording/gpsQuality';
import type { RecordingProgress } from '../../lib/recording/recording';
import type { LocationFix } from '../../lib/services/recording';
import { Chip } from '../common';
import { GPS_BADGES, STATUS_BADGES } from './labels';
import { useLocationAccess } from './useLocationAccess';

interface RecordingChipProps {
  progress: RecordingProgress | null;
  previewFix: LocationFix | null;
}

/** The GPS quality or, while the receiver is off for a pause or a stop, the recording's status. */
export function RecordingChip({ progress, previewFix }: RecordingChipProps) {
  const { access } = useLocationAccess();
  if (progress && progress.header.status !== 'recording') return <Chip {...STATUS_BADGES[progress.header.status]} />;
  if (access === null || access === 'undetermined') return null;
  if (access === 'denied' || access === 'servicesOff') return <Chip {...GPS_BADGES.lost} />;
  if (access === 'approximate') return <Chip {...GPS_BADGES.poor} />;
  const quality = progress?.gpsQuality ?? 'searching';
  return <Chip {...GPS_BADGES[quality === 'searching' && previewFix ? classifyFix(previewFix) : quality]} />;
}

import type { Tone } from '../../constants/theme';
import type { RecordingProgress } from '../../lib/recording/recording';
import type { IconName } from '../common';
import { useLocationAccess } from './useLocationAccess';
import { useRecorderState } from './useRecorder';

interface WarningText {
  icon: IconName;
  /** `due` means that data is not being recorded. */
  tone: Tone;
  title: string;
  detail: string;
  /** Replaces `detail` once there is a recording. */
  recordingDetail?: string;
}

export type Warning =
  'storage' | 'denied' | 'servicesOff' | 'approximate' | 'location' | 'lost' | 'poor' | 'whileInUse';

export const WARNINGS: Record<Warning, WarningText> = {
  storage: {
    icon: 'content-save-alert-outline',
    tone: 'due',
    title: 'Phone storage is not working',
    detail: 'Free up some space. The app keeps trying.',
    recordingDetail: 'Free up some space and keep the app open. Nothing is lost yet, and it keeps trying.',
  },
  denied: {
    icon: 'map-marker-off-outline',
    tone: 'due',
    title: 'Location access is off',
    detail: 'Bike Ski Log needs your location to record your track, distance and climb. Allow it in Settings.',
    recordingDetail: 'Your track so far is safe. Allow location again to continue it.',
  },
  servicesOff: {
    icon: 'crosshairs-off',
    tone: 'due',
    title: 'Your phone’s location is off',
    detail: 'Switch it on to record a track. Without it, only the time is recorded.',
    recordingDetail: 'What you recorded so far is safe. Switch location on to add to the track.',
  },
  approximate: {
    icon: 'map-marker-radius-outline',
    tone: 'due',
    title: 'Precise location is off',
    detail: 'An approximate location cannot draw a track. Allow precise location in Settings.',
    recordingDetail: 'What you recorded so far is safe. Allow precise location to add to the track.',
  },
  location: {
    icon: 'crosshairs-question',
    tone: 'due',
    title: 'GPS did not start',
    detail: 'Only the time is being recorded.',
  },
  lost: {
    icon: 'satellite-variant',
    tone: 'soon',
    title: 'No GPS signal',
    detail: 'The track continues as soon as it is back.',
  },
  poor: {
    icon: 'satellite-variant',
    tone: 'soon',
    title: 'The GPS signal is too weak',
    detail: 'The track continues under open sky.',
  },
  whileInUse: {
    icon: 'cellphone-lock',
    tone: 'soon',
    title: 'Recording stops when the screen locks',
    detail: 'Tap to allow location all the time, so your track is recorded even when the app is closed.',
  },
};

/** The most serious problem, or null. `progress` is null before Start. */
export function useRecordingWarning(progress: RecordingProgress | null): Warning | null {
  const { hasStorageError, hasLocationError } = useRecorderState();
  const { access } = useLocationAccess();
  if (hasStorageError) return 'storage';
  if (progress && progress.header.status !== 'recording') return null;
  if (access === 'denied' || access === 'servicesOff' || access === 'approximate') return access;
  if (progress) {
    if (hasLocationError || access === 'undetermined') return 'location';
    if (progress.gpsQuality === 'lost' || progress.gpsQuality === 'poor') return progress.gpsQuality;
  }
  return access === 'whileInUse' ? access : null;
}

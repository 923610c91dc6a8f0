import { GEAR_OF_SPORT, type Sport } from '@bikeskilog/core/api';
import type { Tone } from '../../constants/theme';
import type { GpsQuality } from '../../lib/recording/gpsQuality';
import type { RecordingStatus } from '../../lib/recording/header';
import type { RecordingProgress } from '../../lib/recording/recording';
import type { IconName } from '../common';
import { getActivityNoun } from '../gear/wearText';

export type DisplayStatus = RecordingStatus | 'autoPaused';

export const STATUS_BADGES: Record<DisplayStatus, { label: string; tone: Tone; icon: IconName }> = {
  recording: { label: 'Recording', tone: 'action', icon: 'record-circle-outline' },
  autoPaused: { label: 'Auto-paused', tone: 'secondary', icon: 'motion-pause-outline' },
  paused: { label: 'Paused', tone: 'soon', icon: 'pause' },
  stopped: { label: 'Not saved yet', tone: 'soon', icon: 'flag-checkered' },
  interrupted: { label: 'Not saved yet', tone: 'soon', icon: 'history' },
};

export const GPS_BADGES: Record<GpsQuality, { label: string; tone: Tone }> = {
  searching: { label: 'Finding GPS', tone: 'secondary' },
  good: { label: 'GPS good', tone: 'ok' },
  weak: { label: 'GPS weak', tone: 'soon' },
  poor: { label: 'GPS poor', tone: 'due' },
  lost: { label: 'No GPS', tone: 'due' },
};

export const getSportNoun = (sport: Sport): string => getActivityNoun({ type: GEAR_OF_SPORT[sport] });

export const hasUsableSignal = ({ header, gpsQuality }: RecordingProgress): boolean =>
  header.status === 'recording' && (gpsQuality === 'good' || gpsQuality === 'weak');

/** Without a usable signal it is unknown whether the rider stands still, so that never reads as auto-paused. */
export function getDisplayStatus(progress: RecordingProgress): DisplayStatus {
  const isStationary = hasUsableSignal(progress) && progress.track !== null && !progress.totals.isMoving;
  return isStationary ? 'autoPaused' : progress.header.status;
}

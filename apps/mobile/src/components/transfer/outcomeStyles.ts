import type { FileOutcome } from '@bikeskilog/core/api';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../common';

/** In display order. */
export const OUTCOME_STYLES: Record<FileOutcome, { label: string; icon: IconName; tone: Tone }> = {
  pending: { label: 'Waiting', icon: 'timer-sand', tone: 'secondary' },
  needsSport: { label: 'Needs a sport', icon: 'help-circle-outline', tone: 'soon' },
  failed: { label: 'Failed', icon: 'alert-circle-outline', tone: 'due' },
  imported: { label: 'Imported', icon: 'check-circle-outline', tone: 'ok' },
  duplicate: { label: 'Duplicate', icon: 'content-copy', tone: 'secondary' },
  skipped: { label: 'Skipped', icon: 'debug-step-over', tone: 'secondary' },
};

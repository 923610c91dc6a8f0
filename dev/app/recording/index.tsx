import type { BaseServices } from '@bikeskilog/mobile/src/lib/services/base';
import type { RecordingServices } from '@bikeskilog/mobile/src/lib/services/recording';
import type { StandIns } from '../standIns';

// SLOT
export function createRecordingStandIns(_base: BaseServices): StandIns<RecordingServices> {
  return { services: {} };
}

import type { BaseServices } from '../lib/services/base';
import type { RecordingServices } from '../lib/services/recording';

// SLOT
export function createRecordingServices(_base: BaseServices): RecordingServices {
  return {};
}

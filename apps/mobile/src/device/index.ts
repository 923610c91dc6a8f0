import type { AppServices } from '../lib/services';
import { baseServices } from './base';
import { mapServices } from './map';
import { recordingServices } from './recording';
import { transferServices } from './transfer';
import { wearServices } from './wear';

export function deviceServices(): AppServices {
  const base = baseServices();
  return {
    ...base,
    ...recordingServices(base),
    ...mapServices(base),
    ...wearServices(base),
    ...transferServices(base),
  };
}

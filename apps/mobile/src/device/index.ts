import type { AppServices } from '../lib/services';
import { baseServices } from './base';
import { createMapServices } from './map';
import { createRecordingServices } from './recording';
import { createTransferServices } from './transfer';
import { createWearServices } from './wear';

export function deviceServices(): AppServices {
  const base = baseServices();
  return {
    ...base,
    ...createRecordingServices(base),
    ...createMapServices(base),
    ...createWearServices(base),
    ...createTransferServices(),
  };
}

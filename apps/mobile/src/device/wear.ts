import type { BaseServices } from '../lib/services/base';
import type { WearServices } from '../lib/services/wear';

// SLOT
export function createWearServices(_base: BaseServices): WearServices {
  return {};
}

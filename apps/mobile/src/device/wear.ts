import type { BaseServices } from '../lib/services/base';
import type { WearServices } from '../lib/services/wear';

// SLOT
export function wearServices(_base: BaseServices): WearServices {
  return {};
}

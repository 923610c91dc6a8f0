import type { BaseServices } from '../lib/services/base';
import type { MapServices } from '../lib/services/map';

// SLOT
export function createMapServices(_base: BaseServices): MapServices {
  return {};
}

import type { BaseServices } from '@bikeskilog/mobile/src/lib/services/base';
import type { MapServices } from '@bikeskilog/mobile/src/lib/services/map';
import type { StandIns } from '../standIns';

// SLOT
export function createMapStandIns(_base: BaseServices): StandIns<MapServices> {
  return { services: {} };
}

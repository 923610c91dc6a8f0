import type { BaseServices } from '@bikeskilog/mobile/src/lib/services/base';
import type { WearServices } from '@bikeskilog/mobile/src/lib/services/wear';
import type { StandIns } from '../standIns';

// SLOT
export function createWearStandIns(_base: BaseServices): StandIns<WearServices> {
  return { services: {} };
}

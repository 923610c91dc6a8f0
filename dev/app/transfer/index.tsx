import type { BaseServices } from '@bikeskilog/mobile/src/lib/services/base';
import type { TransferServices } from '@bikeskilog/mobile/src/lib/services/transfer';
import type { StandIns } from '../standIns';

// SLOT
export function createTransferStandIns(_base: BaseServices): StandIns<TransferServices> {
  return { services: {} };
}

import type { BaseServices } from '../lib/services/base';
import type { TransferServices } from '../lib/services/transfer';

// SLOT
export function createTransferServices(_base: BaseServices): TransferServices {
  return {};
}

import type { BaseServices } from '../lib/services/base';
import type { TransferServices } from '../lib/services/transfer';

// SLOT
export function transferServices(_base: BaseServices): TransferServices {
  return {};
}

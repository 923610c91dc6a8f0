import type { ProviderName } from '@bikeskilog/core/api';

export interface ActivityProvider {
  name: ProviderName;
}

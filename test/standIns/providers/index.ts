import type { ActivityProvider } from '@bikeskilog/providers';

// SLOT
export async function startProviderStandIns() {
  return { providers: [] as ActivityProvider[], close: async () => {} };
}

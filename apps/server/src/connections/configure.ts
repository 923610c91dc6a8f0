import type { ActivityProvider } from '@bikeskilog/providers';

// SLOT
export function createConfiguredProviders(_env: NodeJS.ProcessEnv): ActivityProvider[] {
  return [];
}

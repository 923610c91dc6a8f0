import type { ActivityProvider } from '@bikeskilog/providers';

// SLOT
export function configuredProviders(_env: NodeJS.ProcessEnv): ActivityProvider[] {
  return [];
}

import type { Context, Feature } from '../context';

// SLOT
export function createWebFeature(_context: Context): Feature {
  return {};
}

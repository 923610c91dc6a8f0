import type { Context, Feature } from '../context';

// SLOT
export function createMediaFeature(_context: Context): Feature {
  return {};
}

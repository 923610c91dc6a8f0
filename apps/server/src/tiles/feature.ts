import type { Context, Feature } from '../context';

// SLOT
export function createTilesFeature(_context: Context): Feature {
  return {};
}

import type { Context, Feature } from '../context';

// SLOT
export function tilesFeature(_context: Context): Feature {
  return {};
}

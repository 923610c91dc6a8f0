import type { Context, Feature } from '../context';

// SLOT
export function createExportsFeature(_context: Context): Feature {
  return {};
}

import type { Context, Feature } from '../context';

// SLOT
export function createImportsFeature(_context: Context): Feature {
  return {};
}

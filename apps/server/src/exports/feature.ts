import type { Context, Feature } from '../context';

// SLOT
export function exportsFeature(_context: Context): Feature {
  return {};
}

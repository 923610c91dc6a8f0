import type { Context, Feature } from '../context';

// SLOT
export function importsFeature(_context: Context): Feature {
  return {};
}

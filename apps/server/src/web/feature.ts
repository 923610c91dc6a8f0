import type { Context, Feature } from '../context';

// SLOT
export function webFeature(_context: Context): Feature {
  return {};
}

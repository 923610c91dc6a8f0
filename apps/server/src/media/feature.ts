import type { Context, Feature } from '../context';

// SLOT
export function mediaFeature(_context: Context): Feature {
  return {};
}

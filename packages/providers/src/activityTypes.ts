import type { ProviderActivity } from './types';

const CATEGORIES = {
  ride: { sport: 'ride' },
  indoorRide: { sport: 'ride', setting: 'indoor' },
  virtualRide: { sport: 'ride', setting: 'virtual' },
  ski: { sport: 'ski' },
  snowboard: { sport: 'snowboard' },
} as const;

type CategoryName = keyof typeof CATEGORIES;
export type ActivityCategory = Pick<ProviderActivity, 'sport' | 'setting'>;

/** Returns a lookup from a provider's activity type to its category, which is undefined for other sports. */
export function createCategoryLookup<T>(typesByCategory: Partial<Record<CategoryName, T[]>>) {
  const categoryNames = Object.keys(CATEGORIES) as CategoryName[];
  return (type: T, isStationary = false): ActivityCategory | undefined => {
    const name = categoryNames.find((candidate) => typesByCategory[candidate]?.includes(type));
    if (name === 'ride' && isStationary) return CATEGORIES.indoorRide;
    return name && CATEGORIES[name];
  };
}

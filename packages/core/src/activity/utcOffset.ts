const MINUTES_PER_DAY = 1440;

/** The largest difference between civil time, daylight saving included, and the solar time zone. */
const MAX_CIVIL_DEVIATION_MIN = 180;

/**
 * Estimates the UTC offset of an activity whose source gives none. Returns `userOffsetMin` unless it is null or
 * implausible at `longitude`, as on a trip abroad, in which case the solar time zone is returned.
 */
export function estimateUtcOffsetMin(userOffsetMin: number | null, longitude: number | undefined): number {
  if (longitude === undefined) return userOffsetMin ?? 0;
  const solarOffsetMin = Math.floor(longitude / 15 + 0.5) * 60;
  if (userOffsetMin === null) return solarOffsetMin;
  const differenceMin = Math.abs(userOffsetMin - solarOffsetMin);
  const deviationMin = Math.min(differenceMin, Math.abs(MINUTES_PER_DAY - differenceMin));
  return deviationMin <= MAX_CIVIL_DEVIATION_MIN ? userOffsetMin : solarOffsetMin;
}

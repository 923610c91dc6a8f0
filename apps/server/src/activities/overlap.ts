import { eq, gt, lt } from 'drizzle-orm';
import { MAX_ACTIVITY_SEC, type ActivityTotals, type Source, type Sport } from '@bikeskilog/core/api';
import type { Account } from '../account/account';
import type { Row } from '../account/collections';
import { activities, activityCopies } from './tables';

type Timed = Pick<ActivityTotals, 'startAt' | 'elapsedSec'>;

const shifted = (instant: string, seconds: number) => new Date(Date.parse(instant) + seconds * 1000).toISOString();
export const endOf = ({ startAt, elapsedSec }: Timed): string => shifted(startAt, elapsedSec);

/** How many of the two activities share more than 80% of their time with the other. */
function mostlyShared(a: Timed, b: Timed): number {
  const [startA, startB] = [Date.parse(a.startAt) / 1000, Date.parse(b.startAt) / 1000];
  const sharedSec = Math.min(startA + a.elapsedSec, startB + b.elapsedSec) - Math.max(startA, startB);
  return [a, b].filter(({ elapsedSec }) => sharedSec * 5 > elapsedSec * 4).length;
}

export interface Overlap {
  activity: Row<'activities'>;
  /** False when the rider must say whether it is a duplicate. */
  sameOuting: boolean;
}

/** Finds the stored activity that an arrival repeats. A trimmed one is compared both as trimmed and as it came. */
export async function findOverlap(
  account: Account,
  arrival: Timed & { source: Source; sport: Sport },
): Promise<Overlap | undefined> {
  const rows = await account.db
    .select({ activity: activities, facts: activityCopies.facts, source: activityCopies.source })
    .from(activityCopies)
    .innerJoin(activities, eq(activities.id, activityCopies.activityId))
    .where(
      account.owns(
        activityCopies,
        gt(activityCopies.startAt, shifted(arrival.startAt, -MAX_ACTIVITY_SEC)),
        lt(activityCopies.startAt, endOf(arrival)),
        gt(activityCopies.endAt, arrival.startAt),
      ),
    )
    .orderBy(activityCopies.arrival);

  const overlaps = rows.flatMap(({ activity, facts }): Overlap[] => {
    const shared = Math.max(mostlyShared(arrival, activity), mostlyShared(arrival, facts!.totals));
    const sameSource = rows.some((row) => row.activity.id === activity.id && row.source === arrival.source);
    const sameSeason = (activity.sport === 'ride') === (arrival.sport === 'ride');
    return shared === 0 ? [] : [{ activity, sameOuting: shared === 2 && sameSeason && !sameSource }];
  });
  return overlaps.find((overlap) => overlap.sameOuting) ?? overlaps[0];
}

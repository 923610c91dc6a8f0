import { useMemo, useState } from 'react';
import { needsGear } from '@bikeskilog/core/activity';
import {
  distributeActivities,
  findDayRange,
  getActivityCategory,
  planLastServices,
  type ActivityCategory,
  type GearAssignment,
  type LastServiceAnswer,
  type LastServiceAnswers,
} from '@bikeskilog/core/wear';
import { useAccount, useAppSelector } from '../../hooks/useAccount';
import { selectUnresolvedActivities, selectWear } from '../../store/wearSelectors';
import { NO_GEAR_CHOICE } from './AssignmentFields';

const CATEGORIES: ActivityCategory[] = ['ride', 'indoor', 'snow'];
const INITIAL_ASSIGNMENTS = CATEGORIES.map((category): GearAssignment => ({ category, choice: NO_GEAR_CHOICE }));

/** The unsaved state of the history review, and what it would do. */
export function useReview() {
  const { clock } = useAccount();
  const { inReview: activities } = useAppSelector(selectUnresolvedActivities);
  const wearByGearId = useAppSelector(selectWear);
  const [assignments, setAssignments] = useState(INITIAL_ASSIGNMENTS);
  const [answers, setAnswers] = useState<LastServiceAnswers>({});

  const withoutGear = useMemo(() => activities.filter(needsGear), [activities]);
  const categories = useMemo(
    () =>
      CATEGORIES.flatMap((category) => {
        const range = findDayRange(withoutGear.filter((activity) => getActivityCategory(activity) === category));
        return range ? { category, range } : [];
      }),
    [withoutGear],
  );
  const groups = useMemo(
    () =>
      distributeActivities(withoutGear, assignments).map((matches, index) => ({
        choice: assignments[index].choice,
        activities: matches,
      })),
    [withoutGear, assignments],
  );

  const buildPlans = () =>
    [...wearByGearId.values()].flatMap(({ gear, records }) => {
      const imported = groups.filter(({ choice }) => choice.gearId === gear.id).flatMap((group) => group.activities);
      return imported.length > 0 ? planLastServices({ gear, records, imported, answers, nowMs: clock.now() }) : [];
    });

  return {
    activities,
    categories,
    assignments,
    groups,
    unassignedCount: groups.reduce(
      (count, group) => (needsGear(group.choice) ? count : count - group.activities.length),
      withoutGear.length,
    ),
    assignsOwnGear: groups.some((group) => group.choice.gearId && group.activities.length > 0),
    isDirty: assignments !== INITIAL_ASSIGNMENTS,
    buildPlans,
    setAssignments,
    setAnswer: (partId: string, answer: LastServiceAnswer) => setAnswers({ ...answers, [partId]: answer }),
  };
}
export type ReviewState = ReturnType<typeof useReview>;

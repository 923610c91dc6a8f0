import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { needsGear } from '@bikeskilog/core/activity';
import type { Activity, Gear } from '@bikeskilog/core/api';
import { countOf, deviceDay } from '@bikeskilog/core/format';
import {
  findDayRange,
  getActivityCategory,
  matchesAssignment,
  type ActivityCategory,
  type GearAssignment,
} from '@bikeskilog/core/wear';
import { useAccount, useAppSelector, useRecord } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { goBack } from '../../lib/navigation';
import { selectActivitiesNewestFirst } from '../../store/selectors';
import { selectUnresolvedActivities } from '../../store/wearSelectors';
import { editActivities } from '../../store/writes/activities';
import { Button, Group, Hint, Notice, Screen, Section, Segmented, SwitchRow, useDialog, useToast } from '../common';
import { AddedWear } from '../gear/WearPreview';
import { ActivityChecklist, useActivitySelection } from './ActivityChecklist';
import { AssignmentFields, CATEGORY_LABELS, CATEGORY_NOUNS, NO_GEAR_CHOICE } from './AssignmentFields';

function buildDefaultAssignment(gear: Gear | undefined, withoutGear: readonly Activity[]): GearAssignment {
  if (gear) return { category: gear.type === 'bike' ? 'ride' : 'snow', choice: { gearId: gear.id, notMyGear: false } };
  const isIndoorOnly = withoutGear.length > 0 && withoutGear.every((ride) => getActivityCategory(ride) === 'indoor');
  return { category: isIndoorOnly ? 'indoor' : 'ride', choice: NO_GEAR_CHOICE };
}

/** `gearId` preselects the gear. */
export function AssignGearScreen({ gearId }: { gearId?: string }) {
  const account = useAccount();
  const showToast = useToast();
  const { confirm } = useDialog();
  const gear = useRecord('gear', gearId);
  const activities = useAppSelector(selectActivitiesNewestFirst);
  const { inReview, withoutGear } = useAppSelector(selectUnresolvedActivities);
  const defaultAssignment = useMemo(() => buildDefaultAssignment(gear, withoutGear), [gear, withoutGear]);
  const [editedAssignment, setAssignment] = useState<GearAssignment>();
  const [replacesGear, setReplacesGear] = useState(false);

  const assignment = editedAssignment ?? defaultAssignment;
  const matches = useMemo(
    () =>
      activities.filter(
        (activity) =>
          !activity.inReview && (replacesGear || needsGear(activity)) && matchesAssignment(activity, assignment),
      ),
    [activities, assignment, replacesGear],
  );
  const matchedRange = useMemo(() => findDayRange(matches), [matches]);
  const selection = useActivitySelection(matches);
  const { choice } = assignment;
  const changed = selection.selected.filter(
    (activity) => activity.gearId !== choice.gearId || activity.notMyGear !== choice.notMyGear,
  );
  const noun = CATEGORY_NOUNS[assignment.category];
  const selectedCount = countOf(selection.selected.length, noun);
  const indoorCount = withoutGear.filter((ride) => getActivityCategory(ride) === 'indoor').length;
  const today = deviceDay(account.clock.now());

  const assignGear = useAction(async () => {
    const movedCount = changed.filter((activity) => !needsGear(activity)).length;
    const question = {
      title: `Change the gear of ${countOf(movedCount, noun)}?`,
      message: 'Their wear comes off the gear that they have now.',
      action: 'Change gear',
    };
    if (movedCount > 0 && !(await confirm(question))) return;
    await editActivities(account, changed, choice);
    showToast(`${selectedCount} updated`);
    goBack();
  });

  function changeCategory(category: ActivityCategory) {
    const keepsGear = (category === 'snow') === (assignment.category === 'snow');
    setAssignment({ category, choice: keepsGear ? choice : NO_GEAR_CHOICE });
  }

  return (
    <Screen
      title="Assign gear"
      footer={
        <Button
          label={`Assign to ${selectedCount}`}
          disabled={selection.selected.length === 0 || needsGear(choice)}
          busy={assignGear.busy}
          onPress={assignGear.run}
        />
      }
    >
      {inReview.length > 0 && (
        <Notice
          icon="history"
          title="Imported history is not listed here"
          detail="It gets its gear in the review."
          onPress={() => router.push('/review')}
        />
      )}
      <Segmented label="Activities" options={CATEGORY_LABELS} value={assignment.category} onChange={changeCategory} />
      {assignment.category === 'ride' && indoorCount > 0 && (
        <Hint>{`${countOf(indoorCount, 'ride needs', 'rides need')} gear under Indoor.`}</Hint>
      )}
      <AssignmentFields
        value={assignment}
        defaultRange={{ from: matchedRange?.from ?? assignment.to ?? today, to: today }}
        onChange={setAssignment}
      />
      <Group>
        <SwitchRow title={`Include ${noun}s that have gear`} value={replacesGear} onChange={setReplacesGear} />
      </Group>
      <AddedWear title="What this adds" gearId={choice.gearId} activities={changed} />
      <Section title="In this range">
        {matches.length > 0 ? (
          <ActivityChecklist selection={selection} />
        ) : (
          <Hint>{`No ${noun} in this range${replacesGear ? '' : ' needs gear'}.`}</Hint>
        )}
      </Section>
    </Screen>
  );
}

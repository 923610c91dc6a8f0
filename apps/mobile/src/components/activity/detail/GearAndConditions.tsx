import { memo } from 'react';
import { needsGear } from '@bikeskilog/core/activity';
import type { Activity } from '@bikeskilog/core/api';
import { Button, Section } from '../../common';
import { ActivityWear } from '../../gear/ActivityWear';
import { ConditionsPicker, conditionsTitle } from '../../pickers/ConditionsPicker';
import { GearPicker } from '../../pickers/GearPicker';
import { useEditActivity } from './useActivityActions';

/** The two choices that determine an activity's wear, followed by that wear. */
export const GearAndConditions = memo(function GearAndConditions({ activity }: { activity: Activity }) {
  const editAction = useEditActivity(activity);
  const { sport, conditions } = activity;
  return (
    <>
      <Section title="Gear">
        <GearPicker sport={sport} value={activity} onChange={(choice) => editAction.run(choice)} />
      </Section>
      <Section title={conditionsTitle(sport)}>
        <ConditionsPicker
          sport={sport}
          value={conditions}
          onChange={(value) => editAction.run({ conditions: value })}
        />
      </Section>
      {!activity.confirmed && (
        <Button
          label="Confirm snow day"
          icon="check"
          disabled={conditions === null || needsGear(activity)}
          onPress={() => editAction.run({ confirmed: true }, 'Snow day confirmed')}
        />
      )}
      <ActivityWear activity={activity} />
    </>
  );
});

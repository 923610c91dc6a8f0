import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { needsGear } from '@bikeskilog/core/activity';
import type { Activity } from '@bikeskilog/core/api';
import { countOf } from '@bikeskilog/core/format';
import { useAccount, useAppSelector } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { goBack } from '../../lib/navigation';
import { selectUnresolvedActivities } from '../../store/wearSelectors';
import { editActivities } from '../../store/writes/activities';
import { Button, Field, Screen, Section, useToast } from '../common';
import { AddedWear } from '../gear/WearPreview';
import { ConditionsPicker } from '../pickers/ConditionsPicker';
import { GearPicker } from '../pickers/GearPicker';
import { NothingPending } from '../quiver/NothingPending';
import { ActivityChecklist, useActivitySelection } from './ActivityChecklist';

type SnowDayChoices = Pick<Activity, 'gearId' | 'notMyGear' | 'conditions'>;

const TITLE = 'Confirm snow days';
const MIXED_HINT = 'These days differ. Each keeps its own unless you pick one for all.';

/** The value of `field` if all `days` share it, otherwise undefined. */
function findSharedValue<F extends keyof SnowDayChoices>(days: readonly Activity[], field: F) {
  return days.every((day) => day[field] === days[0][field]) ? days.at(0)?.[field] : undefined;
}

export function SnowDaysScreen() {
  const account = useAccount();
  const showToast = useToast();
  const { unconfirmed } = useAppSelector(selectUnresolvedActivities);
  const selection = useActivitySelection(unconfirmed);
  const [choices, setChoices] = useState<Partial<SnowDayChoices>>({});
  const [showErrors, setShowErrors] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  const days = selection.selected.map((day) => ({ ...day, ...choices, confirmed: true }));
  const lacksGear = days.some(needsGear);
  const lacksSnow = days.some(({ conditions }) => conditions === null);
  const gearId = findSharedValue(days, 'gearId');
  const conditions = findSharedValue(days, 'conditions');

  const confirmDays = useAction(async () => {
    setShowErrors(lacksGear || lacksSnow);
    if (lacksGear || lacksSnow) return scrollRef.current?.scrollTo({ y: 0, animated: false });
    await editActivities(account, selection.selected, { ...choices, confirmed: true });
    showToast(`${countOf(days.length, 'snow day')} confirmed`);
    if (days.length === unconfirmed.length) return goBack();
    setChoices({});
    selection.setSelected(unconfirmed, true);
  });

  if (unconfirmed.length === 0) {
    return (
      <Screen title={TITLE} scrollRef={scrollRef}>
        <NothingPending
          icon="snowflake"
          tone="snow"
          title="No snow days to confirm"
          message="Imported snow days wait here until you pick their gear and snow."
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      scrollRef={scrollRef}
      footer={
        <Button
          label={`Confirm ${countOf(days.length, 'snow day')}`}
          disabled={days.length === 0}
          busy={confirmDays.busy}
          onPress={confirmDays.run}
        />
      }
    >
      <Field
        label="Gear"
        hint={days.length > 1 && gearId === undefined ? MIXED_HINT : undefined}
        error={showErrors && lacksGear ? 'Choose the gear you used' : undefined}
      >
        <GearPicker
          sport="ski"
          value={{ gearId: gearId ?? null, notMyGear: findSharedValue(days, 'notMyGear') ?? false }}
          onChange={(choice) => setChoices({ ...choices, ...choice })}
        />
      </Field>
      <Field
        label="Snow conditions"
        hint={days.length > 1 && conditions === undefined ? MIXED_HINT : undefined}
        error={showErrors && lacksSnow ? 'Choose the snow you had' : undefined}
      >
        <ConditionsPicker
          sport="ski"
          value={conditions ?? null}
          onChange={(nextConditions) => setChoices({ ...choices, conditions: nextConditions })}
        />
      </Field>
      <Section title="Days">
        <ActivityChecklist selection={selection} />
      </Section>
      {!lacksSnow && <AddedWear title="What this adds" gearId={gearId ?? null} activities={days} />}
    </Screen>
  );
}

import { useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { ShownError } from '../../lib/errorText';
import { getReminderPreference, REMINDER_HOUR, WEEKDAY_NAMES } from '../../lib/wear/reminder';
import { Group, Icon, OptionSheet, Row, Section, SwitchRow, type Option } from '../common';

/** Thursday leaves time to service a part before the weekend. */
const DEFAULT_WEEKDAY = 4;

const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 0].map((weekday): Option<number> => ({
  value: weekday,
  title: WEEKDAY_NAMES[weekday],
  icon: 'calendar-blank-outline',
}));

export function ReminderSettings() {
  const { reminders } = useServices();
  const preference = getReminderPreference(useAccount());
  const weekday = useObservable(preference.weekday) ?? undefined;
  const [isOpen, setOpen] = useState(false);

  const setWeekday = useAction(async (nextWeekday: number | null) => {
    if (nextWeekday !== null && !(await reminders.requestPermission())) {
      throw new ShownError('Allow notifications in your phone’s settings to get the reminder');
    }
    await preference.save(nextWeekday);
  });

  return (
    <Section title="Service reminder">
      <Group>
        <SwitchRow
          title="Weekly reminder"
          detail="Names what is due, and stays silent when nothing is"
          leading={<Icon name="bell-outline" tone="secondary" />}
          value={weekday !== undefined}
          onChange={(isEnabled) => setWeekday.run(isEnabled ? DEFAULT_WEEKDAY : null)}
        />
        {weekday !== undefined && (
          <Row
            title="Reminder day"
            detail={`${WEEKDAY_NAMES[weekday]}s at ${REMINDER_HOUR}:00`}
            leading={<Icon name="calendar-blank-outline" tone="secondary" />}
            onPress={() => setOpen(true)}
          />
        )}
      </Group>
      <OptionSheet
        title="Reminder day"
        open={isOpen}
        onClose={() => setOpen(false)}
        options={WEEKDAY_OPTIONS}
        value={weekday}
        onChange={setWeekday.run}
      />
    </Section>
  );
}

import { useObservable } from '@bikeskilog/mobile/src/hooks/useObservable';
import { WEEKDAY_NAMES } from '@bikeskilog/mobile/src/lib/wear/reminder';
import { notificationsAllowed, scheduledReminder, tapReminder } from './reminders';

export function ReminderPanel() {
  const isAllowed = useObservable(notificationsAllowed);
  const reminder = useObservable(scheduledReminder);
  return (
    <fieldset>
      <legend>Notifications</legend>
      <label>
        Permission granted
        <input
          type="checkbox"
          checked={isAllowed}
          onChange={({ target }) => notificationsAllowed.set(target.checked)}
        />
      </label>
      <p>
        {reminder
          ? `${WEEKDAY_NAMES[reminder.weekday]} ${reminder.hour}:00. ${reminder.title}: ${reminder.body}`
          : 'None is scheduled.'}
      </p>
      {reminder && <button onClick={tapReminder}>Tap the notification</button>}
    </fieldset>
  );
}

import type { BaseServices } from '@bikeskilog/mobile/src/lib/services/base';
import type { WearServices } from '@bikeskilog/mobile/src/lib/services/wear';
import type { StandIns } from '../standIns';
import { pickPhoto } from './pickPhoto';
import { ReminderPanel } from './ReminderPanel';
import { notificationsAllowed, reminders, scheduledReminder, tapReminder } from './reminders';

export function createWearStandIns(_base: BaseServices): StandIns<WearServices> {
  return {
    services: { pickPhoto, reminders },
    controls: {
      getScheduledReminder: scheduledReminder.get,
      setNotificationsAllowed: notificationsAllowed.set,
      tapReminder,
    },
    panel: <ReminderPanel />,
  };
}

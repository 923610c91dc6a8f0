import type { Reminders, WeeklyReminder } from '@bikeskilog/mobile/src/lib/services/wear';
import { remembered } from '../standIns';

export const notificationsAllowed = remembered('notificationsAllowed', true);
export const scheduledReminder = remembered<WeeklyReminder | null>('scheduledReminder', null);

const tapListeners = new Set<() => void>();

export const tapReminder = (): void => tapListeners.forEach((listener) => listener());

export const reminders: Reminders = {
  requestPermission: async () => notificationsAllowed.get(),
  schedule: async (reminder) => scheduledReminder.set(reminder),
  cancel: async () => scheduledReminder.set(null),
  addTapListener(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

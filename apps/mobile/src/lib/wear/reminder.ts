import { weakMapMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';
import { countOf } from '@bikeskilog/core/format';
import type { Account } from '../../store/account';
import { PHONE_STORAGE_VERSION, setAside } from '../../store/accountStorage';
import { selectPartsNeedingService } from '../../store/wearSelectors';
import { observable } from '../observable';
import { parseStored } from '../parseStored';
import type { Reminders, WeeklyReminder } from '../services/wear';
import { formatPartList } from './partList';

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
export const REMINDER_HOUR = 18;

const STORAGE_KEY = 'reminder';
const storedPreference = z.object({
  version: z.literal(PHONE_STORAGE_VERSION),
  weekday: z.int().min(0).max(6).nullable(),
});

/** The account's reminder setting on this phone, with one instance per open account. */
export const getReminderPreference = weakMapMemoize(({ storage, files }: Account) => {
  /** Null while the reminder is off, and undefined until loaded. */
  const weekday = observable<number | null | undefined>(undefined);
  return {
    weekday,

    async load(): Promise<void> {
      const text = await storage.getItem(STORAGE_KEY);
      const stored = parseStored(storedPreference, text);
      if (text !== null && !stored) {
        await setAside(files, STORAGE_KEY, text);
        await storage.multiRemove([STORAGE_KEY]);
      }
      weekday.set(stored?.weekday ?? null);
    },

    async save(nextWeekday: number | null): Promise<void> {
      await storage.setItem(STORAGE_KEY, JSON.stringify({ version: PHONE_STORAGE_VERSION, weekday: nextWeekday }));
      weekday.set(nextWeekday);
    },
  };
});

function buildReminder({ store }: Account, weekday: number | null): WeeklyReminder | null {
  const dueParts = selectPartsNeedingService(store.getState()).filter(({ status }) => status === 'due');
  if (weekday === null || dueParts.length === 0) return null;
  const title = `${countOf(dueParts.length, 'part is', 'parts are')} due`;
  return { weekday, hour: REMINDER_HOUR, title, body: formatPartList(dueParts) };
}

/** Reschedules or cancels the reminder whenever the preference or the due parts change. Returns an unsubscriber. */
export function watchReminder(account: Account, reminders: Reminders, onError: (error: unknown) => void): () => void {
  const preference = getReminderPreference(account);
  let appliedJson: string | undefined;

  function applyReminder() {
    const weekday = preference.weekday.get();
    if (weekday === undefined) return;
    const reminder = buildReminder(account, weekday);
    const json = JSON.stringify(reminder);
    if (json === appliedJson) return;
    appliedJson = json;
    (reminder ? reminders.schedule(reminder) : reminders.cancel()).catch(onError);
  }

  const unsubscribers = [account.store.subscribe(applyReminder), preference.weekday.subscribe(applyReminder)];
  preference.load().catch(onError);
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

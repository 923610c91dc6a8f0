import { expect, test, vi } from 'vitest';
import { createReminders } from './reminders';

const REMINDER = { weekday: 0, hour: 18, title: '1 part is due', body: 'Chain on Enduro' };

function createFixture(launchResponse?) {
  const scheduled = new Map();
  const channels = new Set();
  let lastResponse = launchResponse ?? null;
  const notifications = {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
    setNotificationHandler: vi.fn(),
    setNotificationChannelAsync: async (id) => channels.add(id),
    // Android 13 shows no prompt, and so grants nothing, until a channel exists.
    requestPermissionsAsync: async () => ({ granted: channels.size > 0 }),
    scheduleNotificationAsync: async (request) => scheduled.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (id) => scheduled.delete(id),
    dismissNotificationAsync: vi.fn(),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener: () => ({ remove: vi.fn() }),
  };
  return { scheduled, reminders: createReminders(notifications as never) };
}

test('the channel is created before permission is requested', async () => {
  expect(await createFixture().reminders.requestPermission()).toBe(true);
});

test('Sunday is scheduled as weekday 1', async () => {
  const { scheduled, reminders } = createFixture();
  await reminders.schedule(REMINDER);
  expect([...scheduled.values()]).toMatchObject([{ trigger: { type: 'weekly', weekday: 1, hour: 18, minute: 0 } }]);
});

test('scheduling again replaces the reminder', async () => {
  const { scheduled, reminders } = createFixture();
  await reminders.schedule(REMINDER);
  await reminders.schedule({ ...REMINDER, body: 'Wax on Skis' });
  expect([...scheduled.values()]).toMatchObject([{ content: { body: 'Wax on Skis' } }]);
});

test('a cancel issued during scheduling leaves nothing scheduled', async () => {
  const { scheduled, reminders } = createFixture();
  await Promise.all([reminders.schedule(REMINDER), reminders.cancel()]);
  expect(scheduled.size).toBe(0);
});

test('a tap that launched the app is reported once', () => {
  const { reminders } = createFixture({ notification: { request: { identifier: 'service-reminder' } } });
  const listener = vi.fn();
  reminders.addTapListener(listener);
  reminders.addTapListener(listener);
  expect(listener).toHaveBeenCalledOnce();
});

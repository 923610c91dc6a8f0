import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { getReminderPreference, watchReminder } from '@bikeskilog/mobile/src/lib/wear/reminder';
import { formatStatusChanges, watchStatusChanges } from '@bikeskilog/mobile/src/lib/wear/statusChanges';
import { openAccount } from '@bikeskilog/mobile/src/store/account';
import { selectWear } from '@bikeskilog/mobile/src/store/wearSelectors';
import { createPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { buildServiceInput } from '../support/wearRecords';

let server, rider, bike, account, messages;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

// The brake pads start due at 47 of 40 h, and the chain ok at 47 of 60 h.
beforeEach(async () => {
  rider = await server.signUp();
  bike = await rider.addGear({ suspension: 'rigid', startingHours: 47 });
  account = await openAccount(createPhone(server.url).services, rider.session);
  messages = [];
  watchStatusChanges(account.store, (parts) => messages.push(formatStatusChanges(parts)));
  await account.sync.now();
});
afterEach(() => account.close());

async function syncRide(hours) {
  await rider.addActivity({ gearId: bike.id, movingSec: hours * 3600, startAt: '2024-06-01T09:00:00Z' });
  await account.sync.now();
}

test('a ride leaves the wear object of other gear untouched', async () => {
  const skis = await rider.addGear({ type: 'skis' });
  await account.sync.now();
  const before = selectWear(account.store.getState()).get(skis.id);
  await syncRide(1);
  expect(selectWear(account.store.getState()).get(skis.id)).toBe(before);
});

describe('status changes', () => {
  test('the first download announces nothing', () => {
    expect(messages).toEqual([]);
  });

  test('a sync names the parts that became due or soon', async () => {
    await syncRide(33);
    expect(messages).toEqual(['Now due: Chain on Enduro. Now soon: Tires on Enduro.']);
  });

  test('wear that crosses no threshold announces nothing', async () => {
    await syncRide(0.5);
    expect(messages).toEqual([]);
  });

  test('an improvement from due to soon announces nothing', async () => {
    await rider.must('PATCH', `/parts/${bike.id}.brakePads`, { intervalHours: 50 });
    await account.sync.now();
    expect(messages).toEqual([]);
  });
});

describe('reminder', () => {
  const reminders = {
    requestPermission: vi.fn(),
    schedule: vi.fn(async (_reminder) => undefined),
    cancel: vi.fn(async () => undefined),
    addTapListener: vi.fn(),
  };

  beforeEach(async () => {
    watchReminder(account, reminders, vi.fn());
    await vi.waitUntil(() => getReminderPreference(account).weekday.get() === null);
    vi.clearAllMocks();
  });

  test('nothing is scheduled without opting in', async () => {
    await syncRide(13);
    expect(reminders.schedule).not.toHaveBeenCalled();
  });

  test('opting in schedules the due parts on the chosen weekday', async () => {
    await getReminderPreference(account).save(5);
    expect(reminders.schedule.mock.calls).toEqual([
      [{ weekday: 5, hour: 18, title: '1 part is due', body: 'Brake pads on Enduro' }],
    ]);
  });

  test('it is rescheduled when another part becomes due', async () => {
    await getReminderPreference(account).save(5);
    await syncRide(13);
    expect(reminders.schedule.mock.calls.map(([{ body }]) => body)).toEqual([
      'Brake pads on Enduro',
      'Brake pads, Chain on Enduro',
    ]);
  });

  test('it is canceled when nothing is due', async () => {
    await getReminderPreference(account).save(5);
    await rider.must('POST', '/service-records', buildServiceInput(bike.id, ['brakePads'], '2024-06-01T09:00:00.000Z'));
    await account.sync.now();
    expect(reminders.cancel).toHaveBeenCalledOnce();
  });

  test('an unreadable preference is set aside', async () => {
    await account.storage.setItem('reminder', '{"version":99}');
    await getReminderPreference(account).load();
    expect(await account.files.list('unreadable')).toHaveLength(1);
  });
});

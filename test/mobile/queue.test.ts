import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { gearInput } from '@bikeskilog/core/api';
import { openAccount } from '@bikeskilog/mobile/src/store/account';
import { selectAll, selectUnsent } from '@bikeskilog/mobile/src/store/selectors';
import { addActivity, deleteActivity, editActivity } from '@bikeskilog/mobile/src/store/writes/activities';
import { addGear } from '@bikeskilog/mobile/src/store/writes/gear';
import { createPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { trackOfLegs } from '../support/tracks';

const START_AT = '2026-06-01T08:00:00.000Z';
const TRACK = trackOfLegs(START_AT, [{ sec: 600, speedMps: 5 }]);

const server = await startTestServer();
afterAll(() => server.close());

/** A synced phone. `faults.respond` can replace a response, and `faults.beforeWrite` can fail a storage write. */
async function openPhone() {
  const rider = await server.signUp();
  const faults = { respond: null, beforeWrite: null };
  const phone = createPhone(server.url, {
    fetch: async (url, init) => (await faults.respond?.(url, init)) || fetch(url, init),
    beforeWrite: (name) => faults.beforeWrite?.(name),
  });
  async function startApp() {
    const account = await openAccount(phone.services, rider.session);
    onTestFinished(() => account.close());
    await account.sync.now();
    return account;
  }
  return { rider, phone, faults, startApp, account: await startApp() };
}

const createErrorResponse = (status, headers = {}) =>
  Response.json({ error: { code: 'injected', message: `Injected ${status}` } }, { status, headers });
const queueBike = (account, name = 'Enduro') =>
  addGear(account, gearInput.parse({ type: 'bike', name, suspension: 'full' }));
const queueRide = (account, gearId = null) =>
  addActivity(
    account,
    { id: randomUUID(), sport: 'ride', startAt: START_AT, movingSec: 600, utcOffsetMin: 0, gearId },
    TRACK,
  );
const getWriteStates = (account) => selectUnsent(account.store.getState()).map(({ state }) => state);
const getRecords = (account, collection) => selectAll[collection](account.store.getState());

describe('offline', () => {
  test('writes survive a restart and replay in order', async () => {
    const { rider, phone, account, startApp } = await openPhone();
    phone.online.set(false);
    const bike = await queueBike(account);
    await editActivity(account, await queueRide(account, bike.id), { conditions: 'mud' });
    await account.close();

    phone.online.set(true);
    await startApp();
    expect(await rider.must('GET', '/activities')).toMatchObject([{ gearId: bike.id, conditions: 'mud' }]);
  });

  test('a cold start shows synced and queued records', async () => {
    const { rider, phone, account, startApp } = await openPhone();
    await rider.addGear({ name: 'Synced' });
    await account.sync.now();
    phone.online.set(false);
    await queueBike(account, 'Queued');
    await account.close();
    expect(getRecords(await startApp(), 'gear').map(({ name }) => name)).toEqual(['Synced', 'Queued']);
  });

  test('a second account on the phone reads none of the first account’s data', async () => {
    const { phone, account } = await openPhone();
    phone.online.set(false);
    await queueBike(account);
    const otherAccount = await openAccount(phone.services, (await server.signUp()).session);
    onTestFinished(() => otherAccount.close());
    expect([getRecords(otherAccount, 'gear'), getWriteStates(otherAccount)]).toEqual([[], []]);
  });
});

describe('error responses', () => {
  test.each([
    [400, 'failed'],
    [403, 'failed'],
    [413, 'failed'],
    [401, 'pending'],
    [408, 'pending'],
    [429, 'pending'],
    [500, 'pending'],
    [503, 'pending'],
  ])('status %i leaves the write %s', async (status, expectedState) => {
    const { account, faults } = await openPhone();
    faults.respond = () => createErrorResponse(status);
    await queueBike(account);
    await account.sync.now();
    expect(getWriteStates(account)).toEqual([expectedState]);
  });

  test('a 200 from a captive portal leaves the write pending', async () => {
    const { account, faults } = await openPhone();
    faults.respond = () => new Response('<h1>Hotel Wi-Fi</h1>');
    await queueRide(account);
    await account.sync.now();
    expect(getWriteStates(account)).toEqual(['pending']);
  });

  test('a write is still sent after 50 failed attempts', async () => {
    const { rider, account, faults } = await openPhone();
    faults.respond = () => createErrorResponse(500);
    await queueRide(account);
    for (let attempt = 0; attempt < 50; attempt++) await account.sync.now();
    faults.respond = null;
    await account.sync.now();
    expect(await rider.must('GET', '/activities')).toHaveLength(1);
  });

  test('404 on a delete counts as success', async () => {
    const { rider, account } = await openPhone();
    const ride = await queueRide(account);
    await account.sync.now();
    await rider.delete(`/activities/${ride.id}`);
    await deleteActivity(account, ride);
    await account.sync.now();
    expect(account.store.getState().queue).toEqual([]);
  });
});

describe('a failed write', () => {
  /** Queues a rejected bike, a ride on it, and an unrelated bike. */
  async function openPhoneWithFailedWrite() {
    const fixture = await openPhone();
    const { account, faults } = fixture;
    faults.respond = (_url, init) => init.body?.includes('Rejected') && createErrorResponse(400);
    await queueRide(account, (await queueBike(account, 'Rejected')).id);
    await queueBike(account, 'Unrelated');
    await account.sync.now();
    return { ...fixture, failedSeq: account.store.getState().queue[0].seq };
  }

  test('blocks only the writes that depend on it', async () => {
    const { rider, account } = await openPhoneWithFailedWrite();
    expect(getWriteStates(account)).toEqual(['failed', 'pending']);
    expect(await rider.must('GET', '/gear')).toMatchObject([{ name: 'Unrelated' }]);
  });

  test('is reported without its body or ids', async () => {
    const { phone } = await openPhoneWithFailedWrite();
    expect(phone.reports.map(String)).toEqual(['Error: POST gear was refused: 400 injected']);
  });

  test('is sent with its dependents on retry', async () => {
    const { rider, account, faults, failedSeq } = await openPhoneWithFailedWrite();
    faults.respond = null;
    await account.retryWrite(failedSeq);
    expect(await rider.must('GET', '/activities')).toMatchObject([{ gearId: expect.any(String) }]);
  });

  test('keeps the dependent ride, without gear, when discarded', async () => {
    const { rider, account, failedSeq } = await openPhoneWithFailedWrite();
    await account.discardWrite(failedSeq);
    await account.sync.now();
    expect(await rider.must('GET', '/activities')).toMatchObject([{ gearId: null, movingSec: 600 }]);
  });
});

describe('storage errors', () => {
  test('a write that cannot be stored rejects and is not shown', async () => {
    const { account, faults } = await openPhone();
    faults.beforeWrite = () => Promise.reject(new Error('disk full'));
    await expect(queueBike(account)).rejects.toThrow('disk full');
    expect(getRecords(account, 'gear')).toEqual([]);
  });

  test('a sent write stays queued until the record files are stored', async () => {
    const { phone, account, faults, startApp } = await openPhone();
    faults.beforeWrite = (name) => name.includes('/records/') && Promise.reject(new Error('disk full'));
    await queueBike(account);
    await account.sync.now();
    await account.close();
    phone.online.set(false);
    expect(getRecords(await startApp(), 'gear')).toHaveLength(1);
  });

  test('a corrupt queue entry is moved to the unreadable directory', async () => {
    const { rider, phone, account, startApp } = await openPhone();
    await account.close();
    phone.stored.values.set(`accounts/${rider.id}/queue/1`, '{"truncated');
    const { files } = await startApp();
    const [fileName] = await files.list('unreadable');
    expect(await files.readText(`unreadable/${fileName}`)).toBe('{"truncated');
  });

  test('a corrupt record file is restored from the feed', async () => {
    const { rider, account, startApp } = await openPhone();
    await rider.addGear();
    await account.sync.now();
    await account.close();
    await account.files.write('records/gear.json', '{"truncated');
    expect(getRecords(await startApp(), 'gear')).toHaveLength(1);
  });
});

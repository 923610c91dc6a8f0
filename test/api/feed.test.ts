import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

let rider;
beforeEach(async () => {
  rider = await server.signUp();
});

const readFeed = (cursor = 0) => rider.must('GET', `/changes?since=${cursor}`);

test('a new account has only its own profile', async () => {
  await (await server.signUp()).addGear();
  expect((await readFeed()).changes).toMatchObject([{ collection: 'profile', id: rider.id }]);
});

test('the latest cursor returns no changes', async () => {
  const { cursor } = await readFeed();
  expect(await readFeed(cursor)).toEqual({ changes: [], cursor, more: false });
});

test('a deletion is a change with a null record', async () => {
  const { id } = await rider.addActivity();
  const { cursor } = await readFeed();
  await rider.delete(`/activities/${id}`);
  expect((await readFeed(cursor)).changes).toEqual([{ collection: 'activities', id, record: null }]);
});

test('X-Revision equals the cursor that includes the write', async () => {
  const reply = await rider.patch('/me', { displayName: 'Sam' });
  expect(Number(reply.headers.get('X-Revision'))).toBe((await readFeed()).cursor);
});

test('polling during concurrent writes misses no record', async () => {
  let writesFinished = false;
  const writes = Promise.all(Array.from({ length: 30 }, () => rider.addActivity())).finally(
    () => (writesFinished = true),
  );
  const receivedIds = new Set();
  let cursor = 0;
  let isLastRead = false;
  while (!isLastRead) {
    isLastRead = writesFinished;
    const page = await readFeed(cursor);
    for (const { id } of page.changes) receivedIds.add(id);
    cursor = page.cursor;
  }
  expect(receivedIds).toEqual(new Set([rider.id, ...(await writes).map(({ id }) => id)]));
});

test('pages hold 500 changes', async () => {
  // 72 bikes with 6 parts each, plus the profile, are 505 records.
  for (let count = 0; count < 72; count++) await rider.addGear();
  const firstPage = await readFeed();
  const secondPage = await readFeed(firstPage.cursor);
  expect([firstPage.changes.length, firstPage.more]).toEqual([500, true]);
  expect([secondPage.changes.length, secondPage.more]).toEqual([5, false]);
});

import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { loadPhotoUri } from '@bikeskilog/mobile/src/lib/wear/photoFiles';
import { openAccount } from '@bikeskilog/mobile/src/store/account';
import { selectAll, selectUnsentById } from '@bikeskilog/mobile/src/store/selectors';
import {
  addServiceRecord,
  attachPhoto,
  deleteServiceRecord,
  editServiceRecord,
} from '@bikeskilog/mobile/src/store/writes/serviceRecords';
import { createPhone } from '../support/phone';
import { createImage } from '../support/photos';
import { startTestServer } from '../support/server';
import { buildServiceInput } from '../support/wearRecords';

const jpeg = await createImage().jpeg().toBuffer();

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** While `media.status` is set, every request to `/media` gets an empty response with that status. */
async function openPhone(rider, media = { status: 0 }) {
  const phone = createPhone(server.url, {
    fetch: async (url, init) => (media.status && url.includes('/media') ? new Response('', media) : fetch(url, init)),
  });
  const account = await openAccount(phone.services, rider.session);
  onTestFinished(() => account.close());
  await account.sync.now();
  return { account, online: phone.online };
}

async function logServiceWithPhoto(photo, media?) {
  const rider = await server.signUp();
  const input = buildServiceInput((await rider.addGear()).id, ['chain'], '2024-06-01T09:00:00.000Z');
  const { account } = await openPhone(rider, media);
  const record = await addServiceRecord(account, { ...input, id: randomUUID(), note: '' });
  await attachPhoto(account, record, photo);
  await account.sync.now();
  return { rider, account, record, readServerRecord: async () => (await rider.must('GET', '/service-records'))[0] };
}

test('a failing upload holds up neither the record nor later edits', async () => {
  const { account, record, readServerRecord } = await logServiceWithPhoto(jpeg, { status: 503 });
  await editServiceRecord(account, record, { note: 'Waxed chain' });
  await account.sync.now();
  expect(await readServerRecord()).toMatchObject({ note: 'Waxed chain', photoUrl: null });
});

test('a failed upload is retried and then attached', async () => {
  const media = { status: 503 };
  const { rider, account, readServerRecord } = await logServiceWithPhoto(jpeg, media);
  media.status = 0;
  await account.sync.now();
  expect((await rider.get((await readServerRecord()).photoUrl)).status).toBe(200);
});

test('a refused upload shows as failed on its record', async () => {
  const { account, record } = await logServiceWithPhoto(Buffer.from('not an image'));
  expect(selectUnsentById(account.store.getState()).get(record.id)).toBe('failed');
});

test('discarding a refused upload keeps the record without a photo', async () => {
  const { account } = await logServiceWithPhoto(Buffer.from('not an image'));
  await account.discardWrite(account.store.getState().queue[0].seq);
  expect(account.store.getState().queue).toEqual([]);
  expect(selectAll.serviceRecords(account.store.getState())).toMatchObject([{ photoUrl: null }]);
});

test('deleting a record removes its local photo', async () => {
  const { account, record } = await logServiceWithPhoto(jpeg);
  await deleteServiceRecord(account, record);
  expect(await account.files.list('photos')).toEqual([]);
});

test('a photo downloaded on a second phone is available offline', async () => {
  const { rider, readServerRecord } = await logServiceWithPhoto(jpeg);
  const { photoUrl } = await readServerRecord();
  const { account, online } = await openPhone(rider);
  await loadPhotoUri(account, photoUrl);
  online.set(false);
  expect(await loadPhotoUri(account, photoUrl)).toEqual(expect.any(String));
});

test('a captive portal’s page is not cached as a photo', async () => {
  const { account } = await openPhone(await server.signUp(), { status: 200 });
  await expect(loadPhotoUri(account, `/media/${randomUUID()}`)).rejects.toThrow('cannot be reached');
  expect(await account.files.list('photos')).toEqual([]);
});

test('a truncated download is not cached as a photo', async () => {
  const headers = { 'Content-Type': 'image/jpeg', 'Content-Length': String(jpeg.length) };
  const { account } = await openPhone(await server.signUp(), { status: 200, headers });
  await expect(loadPhotoUri(account, `/media/${randomUUID()}`)).rejects.toThrow('cannot be reached');
  expect(await account.files.list('photos')).toEqual([]);
});

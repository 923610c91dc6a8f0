import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { deleteUnattachedPhotos } from '@bikeskilog/server/media/photos';
import { createImage } from '../support/photos';
import { startTestServer } from '../support/server';
import { buildServiceInput } from '../support/wearRecords';

const jpeg = await createImage().jpeg().toBuffer();

let server, rider;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (rider = await server.signUp()));
afterAll(() => server.close());

const postPhoto = (body, query = '', user = rider) =>
  user.call('POST', `/media${query}`, body, { 'Content-Type': 'image/jpeg' });
const uploadPhoto = async (body: Buffer = jpeg) => (await postPhoto(body)).body.url;
const readStoredMetadata = async (body) => sharp(await rider.must('GET', await uploadPhoto(body))).metadata();
const getStatus = async (url) => (await rider.get(url)).status;

async function postRecord(photoUrl, user = rider) {
  const input = buildServiceInput((await user.addGear()).id, ['chain'], '2024-06-01T09:00:00.000Z');
  return user.post('/service-records', { ...input, photoUrl });
}

describe('processing', () => {
  test.each(['jpeg', 'png', 'webp'] as const)('a large %s is stored as a JPEG of 1600 px', async (format) => {
    const body = await createImage(3200, 2400).toFormat(format).toBuffer();
    expect(await readStoredMetadata(body)).toMatchObject({ format: 'jpeg', width: 1600, height: 1200 });
  });

  test('a small photo is not enlarged', async () => {
    expect(await readStoredMetadata(jpeg)).toMatchObject({ width: 64, height: 48 });
  });

  test('EXIF orientation is applied to the pixels', async () => {
    const body = await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect(await readStoredMetadata(body)).toMatchObject({ width: 48, height: 64 });
  });

  test('location metadata is stripped', async () => {
    const body = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '46/1 12/1 0/1' } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">46.2 N</x:xmpmeta>')
      .jpeg()
      .toBuffer();
    expect(await sharp(body).metadata()).toMatchObject({ exif: expect.anything(), xmp: expect.anything() });

    const { exif, xmp } = await readStoredMetadata(body);
    expect([exif, xmp]).toEqual([undefined, undefined]);
  });

  test('a repeated upload returns the same URL', async () => {
    const id = randomUUID();
    const replies = [await postPhoto(jpeg, `?id=${id}`), await postPhoto(jpeg, `?id=${id}`)];
    expect(replies.map(({ body }) => body.url)).toEqual([`/media/${id}`, `/media/${id}`]);
  });
});

describe('refusals', () => {
  test.each([
    ['text', Buffer.from('not an image')],
    ['an empty body', Buffer.alloc(0)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('%s answers 415', async (_name, body) => {
    expect(await postPhoto(body)).toMatchObject({
      status: 415,
      body: { error: { fields: { photo: 'The file is not a JPEG, PNG or WebP photo' } } },
    });
  });

  test('a truncated JPEG is refused as incomplete', async () => {
    const complete = await createImage(1200, 900).jpeg().toBuffer();
    expect((await postPhoto(complete.subarray(0, 2000))).body.error.message).toBe('The photo is damaged or incomplete');
  });

  test.each([
    [15 * 2 ** 20, 201],
    [15 * 2 ** 20 + 1, 413],
  ])('a photo of %d bytes answers %d', async (byteLength, status) => {
    expect((await postPhoto(Buffer.concat([jpeg], byteLength))).status).toBe(status);
  });

  test('a small file that declares 400 megapixels answers 413', async () => {
    const body = Buffer.from(jpeg);
    const frameHeaderOffset = body.indexOf(Buffer.from([0xff, 0xc0]));
    body.writeUInt16BE(20_000, frameHeaderOffset + 5);
    body.writeUInt16BE(20_000, frameHeaderOffset + 7);
    expect((await postPhoto(body)).status).toBe(413);
  });

  test('the 61st upload in a minute answers 429', async () => {
    const replies = await Promise.all(Array.from({ length: 61 }, () => postPhoto(jpeg)));
    expect(replies.map(({ status }) => status).filter((status) => status !== 201)).toEqual([429]);
  });
});

describe('ownership', () => {
  test('a photo is served to its owner only', async () => {
    const url = await uploadPhoto();
    const replies = [await rider.get(url), await (await server.signUp()).get(url), await server.anonymous.get(url)];
    expect(replies.map(({ status }) => status)).toEqual([200, 404, 401]);
  });

  test('another user cannot upload under a photo’s id', async () => {
    const { id } = (await postPhoto(jpeg)).body;
    expect((await postPhoto(jpeg, `?id=${id}`, await server.signUp())).status).toBe(404);
  });

  test('a new record cannot reference another user’s photo', async () => {
    expect((await postRecord(await uploadPhoto(), await server.signUp())).status).toBe(404);
  });

  test('an edit cannot reference another user’s photo', async () => {
    const otherUser = await server.signUp();
    const { id } = (await postRecord(null, otherUser)).body;
    expect((await otherUser.patch(`/service-records/${id}`, { photoUrl: await uploadPhoto() })).status).toBe(404);
  });
});

describe('cleanup', () => {
  test.each([
    ['its record is deleted', (record) => rider.must('DELETE', `/service-records/${record.id}`)],
    ['its gear is deleted', (record) => rider.must('DELETE', `/gear/${record.gearId}`)],
    ['it is detached', (record) => rider.must('PATCH', `/service-records/${record.id}`, { photoUrl: null })],
  ])('a photo is removed when %s', async (_name, detachPhoto) => {
    const url = await uploadPhoto();
    await detachPhoto((await postRecord(url)).body);
    expect(await getStatus(url)).toBe(404);
  });

  test('a photo stays while another record references it', async () => {
    const url = await uploadPhoto();
    await postRecord(url);
    await rider.must('DELETE', `/service-records/${(await postRecord(url)).body.id}`);
    expect(await getStatus(url)).toBe(200);
  });

  test('the daily job removes only photos that stayed unattached for 30 days', async () => {
    const [attachedUrl, expiredUrl] = [await uploadPhoto(), await uploadPhoto()];
    await postRecord(attachedUrl);
    await server.context.pool.query(`update photos set created_at = now() - interval '31 days'`);
    const recentUrl = await uploadPhoto();

    await deleteUnattachedPhotos(server.context.db);
    expect(await Promise.all([attachedUrl, expiredUrl, recentUrl].map(getStatus))).toEqual([200, 404, 200]);
  });
});

import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { decodeTile } from '@bikeskilog/mobile/src/lib/map/decodeTile';
import { createLogger } from '@bikeskilog/server/log';
import { openMapArchives } from '@bikeskilog/server/tiles/archives';
import { createDiagonal, createSampleTile } from '../support/sampleTiles';
import { startTestServer } from '../support/server';
import { writeTileArchive } from '../support/tileArchive';
import { encodeVectorTile } from '../support/vectorTiles';

const BASE_ONLY = { z: 13, x: 4130, y: 3024 };
const OVERLAID = { z: 14, x: 8260, y: 6048 };
const CORRUPT = { z: 14, x: 8261, y: 6049 };
const getPath = ({ z, x, y }) => `/tiles/${z}/${x}/${y}`;

const directory = mkdtempSync(join(tmpdir(), 'tiles-'));
afterAll(() => rmSync(directory, { recursive: true }));

function saveFile(name, content) {
  writeFileSync(join(directory, name), content);
  return join(directory, name);
}

const baseArchive = writeTileArchive(
  [BASE_ONLY, OVERLAID].map((address) => ({ address, data: createSampleTile('Pal') })),
);

describe('GET /tiles/:z/:x/:y', () => {
  let server;
  let rider;

  beforeAll(async () => {
    const overlay = writeTileArchive([
      { address: OVERLAID, data: encodeVectorTile({ contours: [createDiagonal('index')] }) },
    ]);
    const damaged = writeTileArchive([{ address: CORRUPT, data: createSampleTile('Erts') }]);
    damaged.fill(0xff, Number(damaged.readBigUInt64LE(56)));
    const paths = [saveFile('base', baseArchive), saveFile('overlay', overlay), saveFile('damaged', damaged)];
    server = await startTestServer({ env: { MAP_ARCHIVES: paths.join() }, openTiles: openMapArchives });
    rider = await server.signUp();
  });
  afterAll(() => server.close());

  test('serves a tile, gzipped', async () => {
    const { headers, body } = await rider.get(getPath(BASE_ONLY));
    expect(headers.get('Content-Type')).toBe('application/vnd.mapbox-vector-tile');
    expect(headers.get('Content-Encoding')).toBe('gzip');
    expect(body).toEqual(Buffer.from(createSampleTile('Pal')));
  });

  test('serves plain bytes to a client that does not accept gzip', async () => {
    const { headers, body } = await rider.call('GET', getPath(BASE_ONLY), undefined, { 'Accept-Encoding': 'identity' });
    expect(headers.get('Content-Encoding')).toBeNull();
    expect(body).toEqual(Buffer.from(createSampleTile('Pal')));
  });

  test('combines the layers of a base map and an overlay', async () => {
    const { body } = await rider.get(getPath(OVERLAID));
    expect(Object.keys(decodeTile(OVERLAID, body).shapes)).toEqual(['majorRoad', 'indexContour']);
  });

  test.each([
    ['missing', { z: 14, x: 1, y: 1 }],
    ['corrupt', CORRUPT],
  ])('answers 204 for a %s tile', async (_, address) => {
    expect((await rider.get(getPath(address))).status).toBe(204);
  });

  test('needs a token', async () => {
    expect((await server.anonymous.get(getPath(BASE_ONLY))).status).toBe(401);
  });

  test.each(['2/4/0', '2/0/4', '23/0/0', '-1/0/0', '1.5/0/0', 'a/b/c', '3/1e0/0'])(
    'refuses the address %s',
    async (address) => {
      expect((await rider.get(`/tiles/${address}`)).status).toBe(400);
    },
  );

  test('logs no tile address', async () => {
    for (const client of [rider, server.anonymous])
      await Promise.all([OVERLAID, CORRUPT].map((address) => client.get(getPath(address))));
    const entries = server.logs.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0, hostname: '', ms: 0 }));
    expect(JSON.stringify(entries)).toContain('skipped an unreadable map tile');
    expect(JSON.stringify(entries)).not.toMatch(/826[01]\D{1,6}604[89]/);
  });
});

describe('at start-up', () => {
  const openArchives = (paths, lines = []) =>
    openMapArchives({
      settings: { MAP_ARCHIVES: paths },
      log: createLogger('warn', { write: (line) => void lines.push(line) }),
    });

  test('the server says when it has no archive', async () => {
    const lines = [];
    expect(await openArchives([], lines)).toBeNull();
    expect(lines).toEqual([expect.stringContaining('MAP_ARCHIVES names no map archive')]);
  });

  test.each([
    ['absent', null, /absent is not a readable PMTiles archive \(ENOENT/],
    ['text', 'This is not a map archive.', /text is not a readable PMTiles archive/],
    ['partial', baseArchive.subarray(0, -10), /partial .* \(The archive is truncated\)/],
  ])('the unreadable archive "%s" is named', async (name, content, expectedMessage) => {
    await expect(openArchives([content ? saveFile(name, content) : join(directory, name)])).rejects.toThrow(
      expectedMessage,
    );
  });
});

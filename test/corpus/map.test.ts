import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readActivityFile } from '@bikeskilog/core/files';
import { getTileAddress, OSM_CREDIT, projectToWorld } from '@bikeskilog/core/tiles';
import { createApiClient } from '@bikeskilog/mobile/src/api/client';
import { buildCellContent } from '@bikeskilog/mobile/src/lib/map/cellContent';
import { decodeTile } from '@bikeskilog/mobile/src/lib/map/decodeTile';
import { clipLine, createSquare } from '@bikeskilog/mobile/src/lib/map/geometry';
import { createTileCache } from '@bikeskilog/mobile/src/lib/map/tileCache';
import { createTileLoader } from '@bikeskilog/mobile/src/lib/map/tileLoader';
import { openMapArchives } from '@bikeskilog/server/tiles/archives';
import { createPhonePacks } from '../support/bundledPacks';
import { createPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { referencePath } from './reference';

const getArchivePath = (name) => referencePath(`map/${name}.pmtiles`);
const bundlePacks = (names) => createPhonePacks(names.map((name) => readFileSync(getArchivePath(name)))).tiles;

test.each([
  ['world-z0-3', 85, [0, 3], [-180, -85, 179.9, 85]],
  ['andorra', 375, [8, 14], [1.4124, 42.4276, 1.7875, 42.6572]],
  ['andorra-outdoor', 372, [10, 14], [1.4124, 42.4276, 1.7875, 42.6572]],
  ['heidelberg-roads', 106, [10, 14], [8.64, 49.35, 8.8, 49.44]],
  ['protomaps-v4-sample-perth', 131, [0, 15], [115.77, -31.956, 115.841, -31.884]],
])('%s decodes all of its %i tiles', async (name, expectedCount, [minZoom, maxZoom], [west, south, east, north]) => {
  const tiles = bundlePacks([name]);
  let decodedCount = 0;
  for (let z = minZoom; z <= maxZoom; z++) {
    const [first, last] = [getTileAddress({ lat: north, lon: west }, z), getTileAddress({ lat: south, lon: east }, z)];
    for (let x = first.x; x <= last.x; x++) {
      for (let y = first.y; y <= last.y; y++) {
        const bytes = await tiles.getTile({ z, x, y });
        if (bytes && decodeTile({ z, x, y }, bytes)) decodedCount++;
      }
    }
  }
  expect(decodedCount).toBe(expectedCount);
});

describe('Andorra with its outdoor overlay', () => {
  const PACKS = ['andorra', 'andorra-outdoor'];
  const SKI_AREA = getTileAddress({ lat: 42.538, lon: 1.488 }, 13);
  const EXPECTED_PAINTS = [
    'forest',
    'contour',
    'indexContour',
    'piste',
    'lift',
    'stream',
    'path',
    'majorRoad',
    'building',
  ];
  let server;
  let rider;

  beforeAll(async () => {
    server = await startTestServer({
      env: { MAP_ARCHIVES: PACKS.map(getArchivePath).join() },
      openTiles: openMapArchives,
    });
    rider = await server.signUp();
  });
  afterAll(() => server.close());

  const launchLoader = ({ services }, packNames) =>
    createTileLoader({
      bundledTiles: bundlePacks(packNames),
      cache: createTileCache(services.files, services.clock),
      api: createApiClient(services, rider.session.token),
    });

  function expectSkiArea(tile) {
    const { paths, labels, credits } = buildCellContent(SKI_AREA, tile);
    expect(paths.map(({ paintName }) => paintName)).toEqual(expect.arrayContaining(EXPECTED_PAINTS));
    expect(labels.map(({ name }) => name)).toContain('Pal');
    expect(credits).toEqual([OSM_CREDIT]);
  }

  test('draws when bundled', async () => {
    expectSkiArea(await launchLoader(createPhone(server.url), PACKS).loadLocalTile(SKI_AREA));
  });

  test('draws when served', async () => {
    expectSkiArea(await launchLoader(createPhone(server.url), []).loadServedTile(SKI_AREA, 0));
  });

  test('draws offline once it has been served', async () => {
    const phone = createPhone(server.url);
    await launchLoader(phone, []).loadServedTile(SKI_AREA, 0);
    phone.online.set(false);
    expectSkiArea(await launchLoader(phone, []).loadLocalTile(SKI_AREA));
  });
});

test('a recorded Heidelberg ride lies on the decoded roads', async () => {
  const tiles = bundlePacks(['heidelberg-roads']);
  const { track } = readActivityFile(readFileSync(referencePath('corpus/files/ride-tomtom-runner3-02.fit')));
  const samples = track.points.filter((_, index) => index % 20 === 0);
  let onRoadCount = 0;
  for (const point of samples) {
    const address = getTileAddress(point, 14);
    const { shapes } = decodeTile(address, await tiles.getTile(address));
    const { x, y } = projectToWorld(point);
    // 0.01 of a zoom 14 tile is 16 m at this latitude.
    const surroundings = createSquare({ x: x * 2 ** 14 - address.x, y: y * 2 ** 14 - address.y }, 0.01);
    const roads = [shapes.majorRoad, shapes.minorRoad].flatMap((lines) => lines ?? []);
    if (roads.some(({ points }) => clipLine(points, surroundings).length > 0)) onRoadCount++;
  }
  expect(onRoadCount / samples.length).toBeGreaterThan(0.9);
});

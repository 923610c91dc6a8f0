import { describe, expect, test } from 'vitest';
import { DAY_MS } from '@bikeskilog/core/api';
import { createBasemap } from '@bikeskilog/mobile/src/lib/map/basemap';
import { createTileCache } from '@bikeskilog/mobile/src/lib/map/tileCache';
import { createTileLoader } from '@bikeskilog/mobile/src/lib/map/tileLoader';
import { getCellGrid } from '@bikeskilog/mobile/src/lib/map/viewport';
import { memoryFiles } from '../../standIns/phoneStorage';
import { createSampleTile } from '../../support/sampleTiles';

const ADDRESS = { z: 14, x: 8260, y: 6048 };
const getTownName = (tile) => tile?.places[0].name;

/** `bundled` and `served` map a zoom to the tile at every address of that zoom. */
function createFixture({ bundled = {}, served = {}, files = memoryFiles() } = {}) {
  const state = { nowMs: 0, isReachable: true, requests: [], served };
  async function fetchBytes(path) {
    state.requests.push(path);
    if (!state.isReachable) throw new Error('unreachable');
    return state.served[path.split('/')[2]] ?? new Uint8Array();
  }
  const launchLoader = () =>
    createTileLoader({
      bundledTiles: { getTile: async ({ z }) => bundled[z] ?? null },
      cache: createTileCache(files, { now: () => state.nowMs }),
      api: { bytes: fetchBytes },
    });
  return { state, launchLoader, loader: launchLoader() };
}

describe('the tile cache', () => {
  const clock = { now: () => 1000 };
  const getAddress = (x) => ({ z: 14, x, y: 0 });

  test.each([
    { maxBytes: 250, maxTileCount: 9 },
    { maxBytes: 999, maxTileCount: 2 },
  ])('evicts the least recently used tile past %o', async (limits) => {
    const stored = new Map();
    const cache = createTileCache(memoryFiles(stored), clock, limits);
    for (const x of [1, 2]) await cache.writeTile(getAddress(x), new Uint8Array(100));
    await cache.readTile(getAddress(1));
    await cache.writeTile(getAddress(3), new Uint8Array(100));
    expect([...stored.keys()]).toEqual(['tiles/v1/14_1_0-1000-100', 'tiles/v1/14_3_0-1000-100']);
  });

  test('counts the tiles of earlier launches toward the limit', async () => {
    const stored = new Map();
    for (let x = 0; x < 5; x++) {
      await createTileCache(memoryFiles(stored), clock, { maxBytes: 250, maxTileCount: 9 }).writeTile(
        getAddress(x),
        new Uint8Array(100),
      );
    }
    expect(stored.size).toBe(2);
  });

  test('keeps one file for a rewritten tile', async () => {
    const stored = new Map();
    const cache = createTileCache(memoryFiles(stored), clock);
    for (const length of [10, 20]) await cache.writeTile(ADDRESS, new Uint8Array(length));
    expect([...stored.values()]).toEqual([new Uint8Array(20)]);
  });
});

describe('the tile loader', () => {
  test('prefers a bundled tile to a cached one', async () => {
    const { loader, launchLoader } = createFixture({
      bundled: { 14: createSampleTile('Bundled') },
      served: { 14: createSampleTile('Served') },
    });
    await loader.loadServedTile(ADDRESS, 0);
    expect(getTownName(await launchLoader().loadLocalTile(ADDRESS))).toBe('Bundled');
  });

  test('prefers a detailed cached tile to a coarser bundled one', async () => {
    const { loader, launchLoader } = createFixture({
      bundled: { 12: createSampleTile('Bundled') },
      served: { 14: createSampleTile('Served') },
    });
    await loader.loadServedTile(ADDRESS, 0);
    expect(getTownName(await launchLoader().loadLocalTile(ADDRESS))).toBe('Served');
  });

  test.each([
    [12, 18, 'Bundled'],
    [5, 9, 'Bundled'],
    [5, 10, undefined],
  ])('with a tile of zoom %i, zoom %i shows %s', async (tileZoom, z, expectedName) => {
    const { loader } = createFixture({ bundled: { [tileZoom]: createSampleTile('Bundled') } });
    expect(getTownName(await loader.loadLocalTile({ z, x: 0, y: 0 }))).toBe(expectedName);
  });

  test('does not cache a reply that is not a tile', async () => {
    const stored = new Map();
    const served = { 14: new TextEncoder().encode('<html>Sign in to hotel Wi-Fi</html>') };
    expect(await createFixture({ served, files: memoryFiles(stored) }).loader.loadServedTile(ADDRESS, 0)).toBeNull();
    expect(stored.size).toBe(0);
  });

  test('returns a served tile when storage is full', async () => {
    const files = memoryFiles(new Map(), () => Promise.reject(new Error('No space left')));
    const { loader } = createFixture({ served: { 14: createSampleTile('Served') }, files });
    expect(getTownName(await loader.loadServedTile(ADDRESS, 0))).toBe('Served');
  });

  test('requests each address once', async () => {
    const { loader, state } = createFixture({ served: { 13: createSampleTile('Served') } });
    await Promise.all([loader.loadServedTile(ADDRESS, 0), loader.loadServedTile(ADDRESS, 0)]);
    await loader.loadServedTile(ADDRESS, 0);
    expect(state.requests).toEqual(['/tiles/14/8260/6048', '/tiles/13/4130/3024']);
  });

  test('shows a stale tile and refreshes it for next time', async () => {
    const { loader, launchLoader, state } = createFixture({ served: { 14: createSampleTile('Old') } });
    await loader.loadServedTile(ADDRESS, 0);
    Object.assign(state, { nowMs: 31 * DAY_MS, served: { 14: createSampleTile('New') } });
    expect(getTownName(await launchLoader().loadLocalTile(ADDRESS))).toBe('Old');
    await expect.poll(async () => getTownName(await launchLoader().loadLocalTile(ADDRESS))).toBe('New');
  });
});

describe('the base map', () => {
  const createGrid = (zoom, x = 0.504) => getCellGrid({ x, y: 0.369, zoom }, zoom, { width: 390, height: 360 });
  const served = { 13: createSampleTile('Served'), 14: createSampleTile('Served') };

  async function showLoadedGrid(basemap, grid, isOnline = true) {
    basemap.showGrid(grid, isOnline);
    await expect.poll(() => basemap.layers.get().at(-1).isComplete).toBe(true);
    return basemap.layers.get();
  }

  test('keeps the previous zoom underneath until the next has loaded', async () => {
    const basemap = createBasemap(createFixture({ served }).loader);
    const getLevels = () => basemap.layers.get().map(({ grid }) => grid.level);
    await showLoadedGrid(basemap, createGrid(14));
    basemap.showGrid(createGrid(13), true);
    expect(getLevels()).toEqual([14, 13]);
    await expect.poll(getLevels).toEqual([13]);
  });

  test('makes no request while offline', async () => {
    const { loader, state } = createFixture({ served });
    expect(await showLoadedGrid(createBasemap(loader), createGrid(14), false)).toMatchObject([
      { hasDistanceGrid: true },
    ]);
    expect(state.requests).toEqual([]);
  });

  test('retries the cells for which the server was unreachable', async () => {
    const { loader, state } = createFixture({ served });
    const basemap = createBasemap(loader);
    state.isReachable = false;
    await showLoadedGrid(basemap, createGrid(14));
    state.isReachable = true;
    basemap.showGrid(createGrid(14), true);
    await expect.poll(() => basemap.layers.get()[0].hasDistanceGrid).toBe(false);
  });

  test.each([0, 1])('requests the tiles on both sides of the 180th meridian at world x %i', async (x) => {
    const { loader, state } = createFixture({ served });
    await showLoadedGrid(createBasemap(loader), createGrid(14, x));
    expect(new Set(state.requests.map((path) => path.split('/')[3]))).toEqual(new Set(['16383', '0']));
  });
});

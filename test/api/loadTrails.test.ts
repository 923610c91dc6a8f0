import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import type { LatLon } from '@bikeskilog/core/geo';
import { trailCommands } from '@bikeskilog/server/trails/commands';
import { trails } from '@bikeskilog/server/trails/tables';
import { startTestServer, type TestServer } from '../support/server';
import { createTestTrail, listEfforts } from '../support/trails';

const RIDE_START = '2025-06-02T09:00:00.000Z';

let server: TestServer;
let directory: string;
let trail: ReturnType<typeof createTestTrail>;

beforeAll(async () => {
  server = await startTestServer();
  directory = await mkdtemp(join(tmpdir(), 'trails-'));
});
afterAll(async () => {
  await server.close();
  await rm(directory, { recursive: true });
});
beforeEach(() => {
  trail = createTestTrail();
});

const toCoordinates = (line: LatLon[]) => line.map(({ lat, lon }) => [lon, lat]);
const shiftNorth = (line: LatLon[], degrees: number) => line.map(({ lat, lon }) => ({ lat: lat + degrees, lon }));
const createCollection = (...features: unknown[]) => JSON.stringify({ type: 'FeatureCollection', features });
const createFeature = (line = trail.line, properties: object = { id: 1, name: 'Camí Ral' }) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'LineString', coordinates: toCoordinates(line) },
});

async function runCommand(name: string, content: string | Buffer): Promise<string> {
  const path = join(directory, 'trails.geojson');
  await writeFile(path, content);
  return trailCommands.find((command) => command.name === name)!.run(server.context.db, [path]);
}
const loadFeatures = (...features: unknown[]) => runCommand('load-trails', createCollection(...features));

async function addRiderWithRide() {
  const rider = await server.signUp();
  await trail.addRide(rider, RIDE_START, 300);
  return rider;
}

describe('load-trails', () => {
  test('times the past rides of every user', async () => {
    const riders = [await addRiderWithRide(), await addRiderWithRide()];
    await loadFeatures(createFeature());
    for (const rider of riders) await expect.poll(() => listEfforts(rider)).toMatchObject([{ elapsedSec: 300 }]);
  });

  test('changes nothing when a file is loaded again', async () => {
    expect(await loadFeatures(createFeature())).toBe('Shared trails: 1 added, 0 updated, 0 unchanged');
    expect(await loadFeatures(createFeature())).toBe('Shared trails: 0 added, 0 updated, 1 unchanged');
  });

  test('updates a trail whose name changed', async () => {
    await loadFeatures(createFeature(trail.line, { name: 'Old name' }));
    expect(await loadFeatures(createFeature(trail.line, { name: 'New name' }))).toContain('0 added, 1 updated');
  });

  test('removes the efforts that no longer match a rerouted trail', async () => {
    await loadFeatures(createFeature());
    const rider = await addRiderWithRide();
    await loadFeatures(createFeature(shiftNorth(trail.line, 0.003)));
    await expect.poll(() => listEfforts(rider)).toEqual([]);
  });

  test('does not overwrite a distant trail with the same feature id and name', async () => {
    await loadFeatures(createFeature());
    expect(await loadFeatures(createFeature(createTestTrail().line))).toContain('1 added, 0 updated');
  });

  test.each<[string, () => string]>([
    ['a byte order mark', () => `\uFEFF${createCollection(createFeature())}`],
    ['decomposed accents', () => createCollection(createFeature()).normalize('NFD')],
    ['a single Feature', () => JSON.stringify(createFeature())],
    [
      'a connected MultiLineString with elevations',
      () => {
        const positions = toCoordinates(trail.line).map((position) => [...position, 1500]);
        const geometry = { type: 'MultiLineString', coordinates: [positions.slice(0, 2), positions.slice(1)] };
        return createCollection({ ...createFeature(), geometry });
      },
    ],
  ])('reads the same trail from a file with %s', async (_description, createContent) => {
    await loadFeatures(createFeature());
    expect(await runCommand('load-trails', createContent())).toContain('1 unchanged');
  });

  test.each<[string, () => unknown]>([
    ['Feature 1: properties.name: expected the trail name', () => createFeature(trail.line, {})],
    [
      'Feature 1 ("Camí Ral"): geometry.coordinates.0.1: expected a WGS 84 latitude',
      () => createFeature(shiftNorth(trail.line, 5e6)),
    ],
    ['expected a LineString', () => ({ ...createFeature(), geometry: { type: 'Point', coordinates: [6, 44] } })],
    ['expected a length from 100 to 200000 m, got 0 m', () => createFeature([trail.line[0], trail.line[0]])],
  ])('reports %s', async (expectedMessage, createInvalidFeature) => {
    await expect(loadFeatures(createInvalidFeature())).rejects.toThrow(expectedMessage);
  });

  test('rejects a file that is not UTF-8, which would corrupt names', async () => {
    const content = Buffer.from(createCollection(createFeature()), 'latin1');
    await expect(runCommand('load-trails', content)).rejects.toThrow('utf-8');
  });

  test('loads nothing from a file with one invalid feature', async () => {
    const countBefore = await server.context.db.$count(trails);
    await expect(loadFeatures(createFeature(), null)).rejects.toThrow('Invalid features: 1 of 2');
    expect(await server.context.db.$count(trails)).toBe(countBefore);
  });
});

describe('remove-trails', () => {
  test('deletes the trail and its efforts through the change feed', async () => {
    await loadFeatures(createFeature());
    const rider = await addRiderWithRide();
    const { cursor } = await rider.must('GET', '/changes');
    await runCommand('remove-trails', createCollection(createFeature()));
    const { changes } = await rider.must('GET', `/changes?since=${cursor}`);
    expect(changes).toMatchObject([
      { collection: 'trailEfforts', record: null },
      { collection: 'trails', record: null },
    ]);
  });

  test('counts the features that were never loaded', async () => {
    const output = await runCommand('remove-trails', createCollection(createFeature()));
    expect(output).toBe('Shared trails: 0 removed, 1 not found');
  });
});

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { writeRouteGpx } from '@bikeskilog/core/export';
import { decodeRoutePoints } from '@bikeskilog/core/route';
import { createDraftFromFile } from '../../apps/web/src/builder/draft';
import { addRoute } from '../support/routes';
import { startTestServer } from '../support/server';
import { referencePath } from './reference';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe.each([
  { fileName: 'route-komoot-andorra-01.gpx', expectedName: 'Andorra Test', expectedPointCount: 550 },
  { fileName: 'route-rwgps-no-time-01.gpx', expectedName: 'cptr003', expectedPointCount: 1352 },
])('$fileName, uploaded to the builder and saved', ({ fileName, expectedName, expectedPointCount }) => {
  let route;
  beforeAll(async () => {
    const draft = await createDraftFromFile(
      new File([readFileSync(referencePath(`corpus/files/${fileName}`))], fileName),
    );
    route = await addRoute(await server.signUp(), draft.name, draft.points);
  });

  test('keeps its name, and every point with its elevation', () => {
    expect(route.name).toBe(expectedName);
    expect(decodeRoutePoints(route).filter(({ ele }) => ele !== null)).toHaveLength(expectedPointCount);
  });

  test('exports GPX that is valid against the schema', () => {
    const input = writeRouteGpx({ name: route.name, points: decodeRoutePoints(route) });
    const args = ['--noout', '--schema', referencePath('corpus/gpx-1.1.xsd'), '-'];
    expect(() => execFileSync('xmllint', args, { input, stdio: 'pipe' })).not.toThrow();
  });
});

import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getTileAddress, OSM_CREDIT } from '@bikeskilog/core/tiles';
import { buildCellContent } from '@bikeskilog/mobile/src/lib/map/cellContent';
import { decodeTile } from '@bikeskilog/mobile/src/lib/map/decodeTile';
import { createPhonePacks } from '../../support/bundledPacks';
import { projectPath } from '../../support/expo';
import { createSampleTile } from '../../support/sampleTiles';
import { writeTileArchive } from '../../support/tileArchive';
import { encodeVectorTile, TILE_RING } from '../../support/vectorTiles';

const ADDRESS = { z: 14, x: 8260, y: 6048 };
const SAMPLE = createSampleTile('Pal');

describe('decodeTile', () => {
  test('keeps layers of the same name from combined archives', () => {
    const { places } = decodeTile(ADDRESS, Buffer.concat([SAMPLE, createSampleTile('Erts')]));
    expect(places.map(({ name }) => name)).toEqual(['Pal', 'Erts']);
  });

  test('credits ESA WorldCover for land cover', () => {
    const tile = encodeVectorTile({ landcover: [{ type: 3, tags: { kind: 'forest' }, geometry: [TILE_RING] }] });
    expect(decodeTile(ADDRESS, tile).credits).toEqual([OSM_CREDIT, expect.stringContaining('ESA WorldCover')]);
  });

  test('returns null for a truncated tile', () => {
    expect(decodeTile(ADDRESS, SAMPLE.subarray(0, -5))).toBeNull();
  });

  test('a damaged tile yields only path data that a native SVG parser accepts', () => {
    const damage = fc.array(fc.tuple(fc.nat(SAMPLE.length - 1), fc.oneof(fc.constant(0), fc.nat(255))), {
      minLength: 1,
      maxLength: 3,
    });
    fc.assert(
      fc.property(damage, (changes) => {
        const bytes = new Uint8Array(SAMPLE);
        for (const [offset, value] of changes) bytes[offset] = value;
        const { paths } = buildCellContent(ADDRESS, decodeTile(ADDRESS, bytes));
        expect(paths.map(({ data }) => data).join('')).toMatch(/^[MZ\d -]*$/);
      }),
      { numRuns: 3000 },
    );
  });
});

describe('overzoom', () => {
  const buildQuarter = (column, row) =>
    buildCellContent({ z: 15, x: 2 * ADDRESS.x + column, y: 2 * ADDRESS.y + row }, decodeTile(ADDRESS, SAMPLE));

  test('enlarges and clips the part of a line that is in the cell', () => {
    expect(buildQuarter(1, 1).paths).toEqual([{ paintName: 'majorRoad', data: 'M-64 -64 2048 2048' }]);
  });

  test('keeps a label at its world position', () => {
    expect(buildQuarter(1, 1).labels).toMatchObject([
      { x: (ADDRESS.x + 0.5) / 2 ** 14, y: (ADDRESS.y + 0.5) / 2 ** 14 },
    ]);
  });
});

describe('bundled packs', () => {
  const worldPack = readFileSync(projectPath('packages/tiles/packs/world.pmtiles'));
  const regionalPack = writeTileArchive([{ address: ADDRESS, data: SAMPLE }]);

  test('the world overview is at most 3 MB', () => {
    expect(worldPack.length).toBeLessThanOrEqual(3_000_000);
  });

  test.each([
    ['the Sahara', 16, 5, 0],
    ['Antarctica', -80, 60, 0],
    ['Siberia', 64, 100, 0],
    ['the Pacific', -45, -130, 1],
    ['the Atlantic at the latitude of Fiji', -16.5, -17, 1],
  ])('the overview tile of %s (%d, %d) has a sea fraction of %d', async (_, lat, lon, expectedFraction) => {
    const address = getTileAddress({ lat, lon }, 5);
    const { shapes } = decodeTile(address, await createPhonePacks([worldPack]).tiles.getTile(address));
    const getSignedArea = ({ points }) =>
      points.slice(1).reduce((sum, { x, y }, index) => sum + points[index].x * y - x * points[index].y, 0);
    const areas = shapes.lake.map(getSignedArea);
    expect(areas.reduce((sum, area) => sum + area) / areas[0]).toBeCloseTo(expectedFraction);
  });

  test('a regional pack is read beside the world overview', async () => {
    expect(await createPhonePacks([worldPack, regionalPack]).tiles.getTile(ADDRESS)).toEqual(new Uint8Array(SAMPLE));
  });

  test('an unreadable pack is skipped, and reported once without an address', async () => {
    const { tiles, reports } = createPhonePacks([new Uint8Array(200), regionalPack]);
    await tiles.getTile(ADDRESS);
    expect(await tiles.getTile(ADDRESS)).toEqual(new Uint8Array(SAMPLE));
    expect(reports).toEqual([new Error('A bundled map pack could not be read')]);
  });
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { completeTotals, type Activity } from '@bikeskilog/core/api';
import { createFormatter } from '@bikeskilog/core/format';
import { encodePolyline, type LatLon } from '@bikeskilog/core/geo';
import { getDetailFigures, getHeadlineFigures, type Figure } from '@bikeskilog/mobile/src/lib/activity/figures';
import { buildListItems } from '@bikeskilog/mobile/src/lib/activity/listItems';
import { buildThumbnailPath } from '@bikeskilog/mobile/src/lib/activity/thumbnailPath';

function createActivity(fields: Partial<Activity>) {
  const totals = completeTotals({ startAt: '2024-09-14T08:00:00.000Z', movingSec: 3600 });
  return { ...totals, sport: 'ride', utcOffsetMin: 0, confirmed: true, duplicateOf: null, ...fields } as Activity;
}

describe('list items', () => {
  test('groups by the local month, once, when time zones interleave two months', () => {
    const items = buildListItems([
      createActivity({ id: 'a', startAt: '2024-10-01T09:00:00.000Z' }),
      createActivity({ id: 'b', startAt: '2024-10-01T02:00:00.000Z', utcOffsetMin: -420 }),
      createActivity({ id: 'c', startAt: '2024-09-30T20:00:00.000Z', utcOffsetMin: 780 }),
    ]);
    expect(items.map(({ key }) => key)).toEqual(['2024-10', 'a', 'c', '2024-09', 'b']);
  });

  test('a month totals only its counted activities', () => {
    const [month] = buildListItems([
      createActivity({ distanceM: 1000 }),
      createActivity({ distanceM: 2000, confirmed: false }),
      createActivity({ distanceM: 4000, duplicateOf: 'a' }),
    ]);
    expect(month).toMatchObject({ movingSec: 3600, distanceM: 1000 });
  });
});

describe('thumbnail path', () => {
  const buildPath = (...points: LatLon[]) => buildThumbnailPath(encodePolyline(points), 64, 8);

  test('has north at the top', () => {
    expect(buildPath({ lat: 46, lon: 7 }, { lat: 46.1, lon: 7 })).toBe('M32,56L32,8');
  });

  test('crosses the 180th meridian eastward', () => {
    expect(buildPath({ lat: -16, lon: 179.99 }, { lat: -16, lon: -179.99 })).toBe('M8,32L56,32');
  });

  test('is null without extent', () => {
    expect(buildPath({ lat: 46, lon: 7 })).toBeNull();
    expect(buildPath({ lat: 46, lon: 7 }, { lat: 46, lon: 7 })).toBeNull();
  });

  test('stays inside the padding', () => {
    const point = fc.record({ lat: fc.integer({ min: -85, max: 85 }), lon: fc.integer({ min: -180, max: 180 }) });
    fc.assert(
      fc.property(fc.array(point, { minLength: 2 }), (points) => {
        const coordinates = (buildPath(...points) ?? '').split(/[ML,]/).slice(1).map(Number);
        expect(coordinates.every((value) => value >= 8 && value <= 56)).toBe(true);
      }),
    );
  });
});

describe('figures', () => {
  const format = createFormatter('metric');
  const formatFigures = (figures: Figure[]) => figures.map(({ label, value }) => `${label} ${value}`);
  const getHeadline = (fields: Partial<Activity>) =>
    formatFigures(getHeadlineFigures(createActivity(fields), null, format));

  test('a lifted ride shows pedaled climb beside lifted climb', () => {
    expect(getHeadline({ distanceM: 17_300, climbM: 2052, pedaledClimbM: 72, uplift: 'lift' })).toEqual([
      'Moving 1:00',
      'Distance 17.3',
      'Pedaled up 72',
      'Lifted 1,980',
    ]);
  });

  test('a snow day leads with runs and descent', () => {
    expect(getHeadline({ sport: 'ski', runs: 12, descentM: 4200 }).slice(0, 2)).toEqual(['Runs 12', 'Descent 4,200']);
  });

  test('an unknown distance and climb do not read as zero', () => {
    expect(getHeadline({})).toEqual(['Moving 1:00', 'Distance –', 'Climb –']);
  });

  test('details without a track omit what only a track gives', () => {
    const figures = getDetailFigures(createActivity({ distanceM: 20_000, utcOffsetMin: 120 }), null, format);
    expect(formatFigures(figures)).toEqual(['Avg speed 20.0', 'Started 10:00', 'Elapsed 1:00:00']);
  });
});

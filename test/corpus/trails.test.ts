import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readActivityFile } from '@bikeskilog/core/files';
import { analyzeTrack } from '@bikeskilog/core/track';
import { findTrailEfforts } from '@bikeskilog/core/trails';
import { parseTrailGeoJson } from '@bikeskilog/server/trails/geojson';
import { referencePath } from './reference';

const MAX_TIME_ERROR_SEC = 3;
/** Crossing the 50 m around an endpoint at walking pace takes less than this. Longer means that the rider waited. */
const MAX_SEC_NEAR_ENDPOINT = 50;

interface ReferenceEffort {
  file: string;
  matches: boolean;
  elapsedSec: number;
  secNearStart: number;
  secNearEnd: number;
}

const readGeoJson = (fileName: string) => JSON.parse(readFileSync(referencePath(`map/${fileName}`), 'utf8'));

function matchRideFile(file: string, polyline: string) {
  const track = readActivityFile(readFileSync(referencePath(`corpus/files/${file}`)), { sport: 'ride' }).track!;
  return findTrailEfforts('ride', track, analyzeTrack(track, { sport: 'ride' }).segments, [{ id: 'trail', polyline }]);
}

/** Returns one case for each pair of a trail and a ride file that passes both of its endpoints. */
function listCases(fileName: string) {
  const document = readGeoJson(fileName);
  return parseTrailGeoJson(document).flatMap(({ featureId, polyline }, index) => {
    const efforts: ReferenceEffort[] = document.features[index].properties.efforts;
    return [...new Set(efforts.map((effort) => effort.file))].map((file) => ({
      featureId,
      polyline,
      file,
      expectedEfforts: efforts.filter((effort) => effort.file === file && effort.matches),
    }));
  });
}

describe.each(['heidelberg-trails.geojson', 'ride-cut-trails.geojson'])('%s', (fileName) => {
  const cases = listCases(fileName);
  const timedCases = cases
    .flatMap((pair) => pair.expectedEfforts.map((expected, lapIndex) => ({ ...pair, expected, lapIndex })))
    .filter(({ expected }) => Math.max(expected.secNearStart, expected.secNearEnd) <= MAX_SEC_NEAR_ENDPOINT);

  test.each(cases)('finds the reference number of efforts on $featureId in $file', (pair) => {
    expect(matchRideFile(pair.file, pair.polyline)).toHaveLength(pair.expectedEfforts.length);
  });

  test.each(timedCases)('times effort $lapIndex on $featureId in $file', ({ file, polyline, expected, lapIndex }) => {
    const { elapsedSec } = matchRideFile(file, polyline)[lapIndex];
    expect(Math.abs(elapsedSec - expected.elapsedSec)).toBeLessThanOrEqual(MAX_TIME_ERROR_SEC);
  });
});

test('reads every trail in andorra-trails.geojson', () => {
  expect(parseTrailGeoJson(readGeoJson('andorra-trails.geojson'))).toHaveLength(32);
});

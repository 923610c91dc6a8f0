import { contours } from 'd3-contour';
import type { Feature, Geometry } from 'geojson';
import { seededRandom } from '../../support/random';
import { getLine, LINE_NAMES, MID_STATION, SADDLE, VILLAGE, type LineKind } from './network';
import { getElevationM, getRiverY, getStreamX, PEAKS, sampleNoise, STREAMS, toLatLon, type Position } from './terrain';
import { tracePath } from './tracePath';

/** The map covers this distance from the origin in each direction. */
export const HALF_EXTENT_M = 6400;
const SAMPLE_SPACING_M = 64;
const SAMPLES_PER_SIDE = (2 * HALF_EXTENT_M) / SAMPLE_SPACING_M;
const CONTOUR_INTERVAL_M = 40;
const TREE_LINE_M = 1920;

function toCoordinates(position: Position): number[] {
  const { lat, lon } = toLatLon(position);
  return [lon, lat];
}

const createFeature = (properties: object, geometry: Geometry): Feature => ({ type: 'Feature', properties, geometry });
const createPoint = (properties: object, position: Position) =>
  createFeature(properties, { type: 'Point', coordinates: toCoordinates(position) });
const createLines = (properties: object, lines: Position[][]) =>
  createFeature(properties, { type: 'MultiLineString', coordinates: lines.map((line) => line.map(toCoordinates)) });
const createPolygon = (properties: object, rings: Position[][]) =>
  createFeature(properties, { type: 'Polygon', coordinates: rings.map((ring) => ring.map(toCoordinates)) });

const createRange = (start: number, end: number, step: number): number[] =>
  Array.from({ length: Math.floor((end - start) / step) + 1 }, (_, index) => start + index * step);

const convertGridToPosition = ([column, row]: number[]): Position => [
  column * SAMPLE_SPACING_M - HALF_EXTENT_M,
  row * SAMPLE_SPACING_M - HALF_EXTENT_M,
];

/** The polygons in which `samples` reach `threshold`. */
function traceRegions(samples: number[], threshold: number): Position[][][] {
  const { coordinates } = contours().size([SAMPLES_PER_SIDE, SAMPLES_PER_SIDE]).contour(samples, threshold);
  return coordinates.map((rings) => rings.map((ring) => ring.map(convertGridToPosition)));
}

function createTerrainLayers() {
  const indexes = createRange(0.5, SAMPLES_PER_SIDE, 1);
  const positions = indexes.flatMap((row) => indexes.map((column) => convertGridToPosition([column, row])));
  const elevationsM = positions.map(([x, y]) => getElevationM(x, y));
  const roughnessM = positions.map(([x, y]) => 60 * sampleNoise(x, y, 820) + 25 * sampleNoise(y, x, 270));
  const forestScores = positions.map(([x, y], index) => {
    const belowTreeLineM = TREE_LINE_M - elevationsM[index];
    const beyondValleyM = (Math.abs(y - getRiverY(x)) - 380) / 2;
    const outsideClearingM = 150 + 240 * sampleNoise(y, x, 2300);
    return Math.min(belowTreeLineM, beyondValleyM, outsideClearingM) + roughnessM[index];
  });
  const rockScores = elevationsM.map((elevationM, index) => elevationM - roughnessM[index]);
  return {
    landuse: [
      ...traceRegions(forestScores, 0).map((rings) => createPolygon({ kind: 'forest' }, rings)),
      ...traceRegions(rockScores, TREE_LINE_M + 130).map((rings) => createPolygon({ kind: 'bare_rock' }, rings)),
    ],
    contours: createRange(1120, 2400, CONTOUR_INTERVAL_M).map((elevation) =>
      createLines(
        { kind: elevation % 200 ? 'contour' : 'index', elevation },
        traceRegions(elevationsM, elevation).flat(),
      ),
    ),
  };
}

/** A line that keeps `offsetM` north of the river, from easting `startX` to `endX`. */
const followRiver = (offsetM: number, startX = -HALF_EXTENT_M, endX = HALF_EXTENT_M): Position[] =>
  createRange(startX, endX, 25).map((x) => [x, (getRiverY(x - 360) + getRiverY(x + 360)) / 2 + offsetM]);

function createVillageLayers() {
  const random = seededRandom(7);
  const streets = [followRiver(250, -300, 1000), followRiver(335, -100, 850)];
  const crossStreets = createRange(-100, 850, 190).map((x) => [...followRiver(160, x, x), ...followRiver(335, x, x)]);
  const buildings = [followRiver(160, -500, 1200), ...streets].flat().flatMap(([x, streetY]) =>
    [-24, 24]
      .filter(() => random.chance(0.62))
      .map((setbackM) => {
        const [y, radiusM, angle] = [streetY + setbackM, random.between(8, 13), random.between(0.6, 1.1)];
        const corners = createRange(0, 4, 1).map((corner) => angle + (corner * Math.PI) / 2);
        const ring = corners.map((corner): Position => [
          x + radiusM * Math.cos(corner),
          y + radiusM * Math.sin(corner),
        ]);
        return createPolygon({ kind: 'building' }, [ring]);
      }),
  );
  const stationStreet = [...followRiver(160, VILLAGE[0], VILLAGE[0]), VILLAGE];
  return { buildings, streets: createLines({ kind: 'minor_road' }, [...streets, ...crossStreets, stationStreet]) };
}

function createWaterLayer(): Feature[] {
  const river = createRange(-HALF_EXTENT_M, HALF_EXTENT_M, 25).map((x): Position => [x, getRiverY(x)]);
  const lakeShore = createRange(0, 60, 1).map((step): Position => {
    const angle = (step * Math.PI) / 30;
    const x = -2750 + 480 * Math.cos(angle);
    return [x, getRiverY(x) - 50 + (115 + 18 * Math.sin(5 * angle)) * Math.sin(angle)];
  });
  return [
    createLines({ kind: 'river', name: 'Demo River' }, [river]),
    createPolygon({ kind: 'water' }, [lakeShore]),
    ...STREAMS.map(({ name, mouthX, sourceY }) => {
      const course = createRange(-2600, sourceY, 20).map((y): Position => [getStreamX(mouthX, y), y]);
      return createLines({ kind: 'stream', name }, [course.filter(([x, y]) => y >= getRiverY(x) - 10)]);
    }),
  ];
}

/** Paths from the valley and the saddle to the outer peaks. No demo track uses them. */
function createFootpaths(): Feature {
  const shape = { maxGrade: 0.2, corridorM: 90, turnRadiusM: 20, meanderRadians: 0.6 };
  const paths = PEAKS.slice(1).map(({ position }, index) => {
    const trailhead: Position = position[0] < 0 && position[1] > 0 ? SADDLE : followRiver(160, position[0])[0];
    return tracePath([trailhead, position], shape, index);
  });
  return createLines({ kind: 'path', kind_detail: 'path' }, paths);
}

const LINE_SCHEMA: Record<LineKind, { layer: string; kind: string; kind_detail?: string }> = {
  road: { layer: 'roads', kind: 'major_road', kind_detail: 'tertiary' },
  forestRoad: { layer: 'roads', kind: 'minor_road', kind_detail: 'unclassified' },
  trail: { layer: 'roads', kind: 'path', kind_detail: 'path' },
  downhill: { layer: 'roads', kind: 'path', kind_detail: 'path' },
  piste: { layer: 'pistes', kind: 'downhill' },
  gondola: { layer: 'lifts', kind: 'gondola' },
  chairLift: { layer: 'lifts', kind: 'chair_lift' },
};

/** The whole mountain as GeoJSON, by layer of the Protomaps schema and its outdoor overlay. */
export function createDemoLayers(): Record<string, Feature[]> {
  const { buildings, streets } = createVillageLayers();
  const layers: Record<string, Feature[]> = {
    ...createTerrainLayers(),
    buildings,
    water: createWaterLayer(),
    roads: [
      createLines({ kind: 'major_road', name: 'Valley Highway' }, [followRiver(160)]),
      streets,
      createFootpaths(),
    ],
    pistes: [],
    lifts: [],
    places: [
      createPoint({ kind: 'locality', kind_detail: 'town', name: 'Demo Village' }, [VILLAGE[0], VILLAGE[1] - 200]),
      createPoint({ kind: 'locality', kind_detail: 'hamlet', name: 'Mid Station', min_zoom: 12 }, MID_STATION),
      createPoint({ kind: 'locality', kind_detail: 'hamlet', name: 'Raven Saddle', min_zoom: 12 }, SADDLE),
    ],
    pois: PEAKS.map(({ name, position }) =>
      createPoint({ kind: 'peak', name, elevation: Math.round(getElevationM(...position)) }, position),
    ),
  };
  for (const { name, kind, positions } of LINE_NAMES.map(getLine)) {
    const { layer, ...properties } = LINE_SCHEMA[kind];
    layers[layer].push(createLines({ ...properties, name }, [positions]));
  }
  return layers;
}

/** Builds `packages/tiles/packs/world.pmtiles` from Natural Earth data. Run it with `npx tsx dev/buildWorldPack.ts`. */
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Feature, FeatureCollection, Geometry, MultiPolygon, Polygon, Position } from 'geojson';
import { feature as toGeoJson, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { projectPath } from '../test/support/expo';
import { writeTileArchive } from '../test/support/tileArchive';
import { createTileSlicer, encodeVectorTile, TILE_RING, type TileFeature } from '../test/support/vectorTiles';

const MAX_ZOOM = 5;
const ATTRIBUTION = 'Natural Earth';
const OUTPUT_PATH = projectPath('packages/tiles/packs/world.pmtiles');

type Atlas = Topology<{ countries: GeometryCollection<{ name: string }>; land: GeometryCollection }>;
type Areas = FeatureCollection<Polygon | MultiPolygon, { name: string }>;

const createFeature = (geometry: Geometry, properties = {}): Feature => ({ type: 'Feature', geometry, properties });

/** The atlas is spherical: its rings jump between 180° and -180°. Planar tiling needs continuous longitudes. */
function unwrapLine(line: Position[]): Position[] {
  let previousLon = line[0][0];
  return line.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}

/** A ring that circles the globe, as Antarctica's does, is closed through the South Pole. */
function unwrapRing(ring: Position[]): Position[] {
  const line = unwrapLine(ring);
  const [first, last] = [line[0], line[line.length - 1]];
  return Math.abs(first[0] - last[0]) < 180 ? line : [...line, [last[0], -90], [first[0], -90], first];
}

function listPolygons({ geometry }: Areas['features'][number]): Position[][][] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const isOnMap = (ring: Position[]) => ring.some(([, lat]) => lat > -85);
  return polygons.map((rings) => rings.filter(isOnMap).map(unwrapRing)).filter((rings) => rings.length > 0);
}

function measureRing(ring: Position[]): { area: number; centroid: Position } {
  let [doubleArea, lonMoment, latMoment] = [0, 0, 0];
  for (let index = 1; index < ring.length; index++) {
    const [[lon0, lat0], [lon1, lat1]] = [ring[index - 1], ring[index]];
    const cross = lon0 * lat1 - lon1 * lat0;
    doubleArea += cross;
    lonMoment += (lon0 + lon1) * cross;
    latMoment += (lat0 + lat1) * cross;
  }
  return { area: Math.abs(doubleArea / 2), centroid: [lonMoment / (3 * doubleArea), latMoment / (3 * doubleArea)] };
}

/** A label at the centroid of the country's largest polygon. Smaller countries appear at higher zooms. */
function createCountryLabel(country: Areas['features'][number]): Feature[] {
  const [largest] = listPolygons(country)
    .map(([exterior]) => measureRing(exterior))
    .sort((a, b) => b.area - a.area);
  if (!largest?.area) return [];
  const minZoom = Math.min(8, Math.max(1, Math.round(4 - Math.log2(largest.area) / 2)));
  const properties = { kind: 'country', name: country.properties.name, min_zoom: minZoom };
  return [createFeature({ type: 'Point', coordinates: largest.centroid }, properties)];
}

/** The Protomaps schema draws the sea as a `water` polygon: here, the tile with the land as its holes. */
function createOcean(land: TileFeature[]): TileFeature {
  const holes = land.flatMap((feature) =>
    feature.type === 3 ? feature.geometry.map((ring) => ring.toReversed()) : [],
  );
  return { type: 3, tags: { kind: 'ocean' }, geometry: [TILE_RING, ...holes] };
}

const atlas = createRequire(import.meta.url)('world-atlas/countries-10m.json') as Atlas;
const borders = mesh(atlas, atlas.objects.countries, (a, b) => a !== b).coordinates.map(unwrapLine);
const sliceTile = createTileSlicer(
  {
    land: (toGeoJson(atlas, atlas.objects.land) as Areas).features
      .flatMap(listPolygons)
      .map((coordinates) => createFeature({ type: 'Polygon', coordinates })),
    boundaries: [createFeature({ type: 'MultiLineString', coordinates: borders }, { kind: 'country' })],
    places: (toGeoJson(atlas, atlas.objects.countries) as Areas).features.flatMap(createCountryLabel),
  },
  MAX_ZOOM,
);

const tiles = [];
for (let z = 0; z <= MAX_ZOOM; z++) {
  for (let x = 0; x < 2 ** z; x++) {
    for (let y = 0; y < 2 ** z; y++) {
      const { land, ...layers } = sliceTile({ z, x, y });
      tiles.push({
        address: { z, x, y },
        data: encodeVectorTile({ ...layers, water: [createOcean(land)] }, ATTRIBUTION),
      });
    }
  }
}
const archive = writeTileArchive(tiles, { name: 'World overview', attribution: ATTRIBUTION });
writeFileSync(OUTPUT_PATH, archive);
console.log(`Wrote ${tiles.length} tiles, ${archive.length} bytes, to ${OUTPUT_PATH}`);

import { fromGeojsonVt, type Feature as TileFeature } from '@maplibre/vt-pbf';
import type { Feature } from 'geojson';
import geojsonvt from 'geojson-vt';
import { ATTRIBUTION_LAYER, type TileAddress } from '@bikeskilog/core/tiles';

export type { TileFeature };
export type TileLayers = Record<string, TileFeature[]>;

const EXTENT = 4096;
const BUFFER = 64;

/** An exterior ring that covers a tile and its buffer. */
export const TILE_RING: [number, number][] = [
  [-BUFFER, -BUFFER],
  [EXTENT + BUFFER, -BUFFER],
  [EXTENT + BUFFER, EXTENT + BUFFER],
  [-BUFFER, EXTENT + BUFFER],
  [-BUFFER, -BUFFER],
];

/** Encodes `layers`, in tile coordinates from 0 to 4096, over an `earth` layer that fills the tile. */
export function encodeVectorTile(layers: TileLayers, attribution?: string): Uint8Array {
  const allLayers: TileLayers = {
    earth: [{ type: 3, tags: { kind: 'earth' }, geometry: [TILE_RING] }],
    [ATTRIBUTION_LAYER]: attribution ? [{ type: 1, tags: { name: attribution }, geometry: [[0, 0]] }] : [],
    ...layers,
  };
  const entries = Object.entries(allLayers).filter(([, features]) => features.length > 0);
  return fromGeojsonVt(Object.fromEntries(entries.map(([name, features]) => [name, { features }])), {
    version: 2,
    extent: EXTENT,
  });
}

/** Indexes GeoJSON `layers` and returns a function that cuts the features of one tile out of them. */
export function createTileSlicer(layers: Record<string, Feature[]>, maxZoom: number) {
  const indexes = Object.entries(layers).map(([name, features]) => {
    // geojson-vt does not simplify at its own maxZoom, so that is set one level beyond the last one used.
    const options = { maxZoom: maxZoom + 1, extent: EXTENT, buffer: BUFFER, tolerance: 1.5 };
    return [name, geojsonvt({ type: 'FeatureCollection', features }, options)] as const;
  });
  return ({ z, x, y }: TileAddress): TileLayers =>
    Object.fromEntries(
      indexes.map(([name, index]) => [name, (index.getTile(z, x, y)?.features ?? []) as TileFeature[]]),
    );
}

import { VectorTileLayer, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

export const OSM_CREDIT = '© OpenStreetMap contributors';
export const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const LANDCOVER_CREDIT = 'ESA WorldCover (CC\u00A0BY\u00A04.0)';

/** A tile that is not from OpenStreetMap names its source in the `name` of the feature in this layer. */
export const ATTRIBUTION_LAYER = 'attribution';

const LAYER_FIELD = 3;

/**
 * Every layer of a Mapbox Vector Tile. `VectorTile` keeps one layer per name, but a tile combined from adjacent
 * archives repeats names. Throws if `bytes` is malformed.
 */
export function readTileLayers(bytes: Uint8Array): VectorTileLayer[] {
  return new PbfReader(bytes).readFields<VectorTileLayer[]>((field, layers, reader) => {
    if (field !== LAYER_FIELD) return;
    const end = reader.readVarint() + reader.pos;
    if (end > bytes.length) throw new Error('The vector tile is truncated');
    const layer = new VectorTileLayer(reader, end);
    if (layer.extent === 0) throw new Error('A vector tile layer has an extent of 0');
    if (layer.length > 0) layers.push(layer);
  }, []);
}

export function listTileCredits(layers: readonly VectorTileLayer[]): string[] {
  const attribution = layers.find(({ name }) => name === ATTRIBUTION_LAYER);
  const source = attribution ? String(attribution.feature(0).properties.name) : OSM_CREDIT;
  return layers.some(({ name }) => name === 'landcover') ? [source, LANDCOVER_CREDIT] : [source];
}

export type PlaceKind = 'country' | 'town' | 'peak' | 'village';

/** How a point feature is labeled, or null if it is not. */
export function getPlaceKind(
  layerName: string,
  { kind, kind_detail }: VectorTileFeature['properties'],
): PlaceKind | null {
  if (layerName === 'pois') return kind === 'peak' ? 'peak' : null;
  if (layerName !== 'places') return null;
  if (kind === 'country' || kind === 'region') return 'country';
  return kind_detail === 'city' || kind_detail === 'town' ? 'town' : 'village';
}

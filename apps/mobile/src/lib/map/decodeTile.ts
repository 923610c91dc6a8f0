import { VectorTileLayer, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { ATTRIBUTION_LAYER, type Point, type TileAddress } from '@bikeskilog/core/tiles';
import { getBounds, type Shape } from './geometry';
import { LINE_LABEL_MIN_ZOOMS, LINE_PAINTS, POLYGON_PAINTS, type LabelKind, type PaintName } from './style';

export const OSM_CREDIT = '© OpenStreetMap contributors';
const LANDCOVER_CREDIT = 'ESA WorldCover (CC BY 4.0)';
const LAYER_FIELD = 3;
const [POINT_TYPE, LINE_TYPE] = [1, 2];

export interface NamedPlace extends Point {
  kind: LabelKind;
  name: string;
  minZoom: number;
  elevationM?: number;
}

export interface NamedLine {
  name: string;
  minZoom: number;
  parts: Shape[];
}

/** Coordinates run from 0 to 1 across the tile. */
export interface DecodedTile {
  address: TileAddress;
  shapes: Partial<Record<PaintName, Shape[]>>;
  places: NamedPlace[];
  namedLines: NamedLine[];
  credits: string[];
}

/** `VectorTile` keeps one layer per name, but a tile combined from adjacent archives repeats names. */
function readLayers(bytes: Uint8Array): VectorTileLayer[] {
  return new PbfReader(bytes).readFields<VectorTileLayer[]>((field, layers, reader) => {
    if (field !== LAYER_FIELD) return;
    const end = reader.readVarint() + reader.pos;
    if (end > bytes.length) throw new Error('The vector tile is truncated');
    layers.push(new VectorTileLayer(reader, end));
  }, []);
}

function readShapes(feature: VectorTileFeature): Shape[] {
  return feature.loadGeometry().map((points) => {
    for (let index = 0; index < points.length; index++) {
      points[index].x /= feature.extent;
      points[index].y /= feature.extent;
    }
    return { points, bounds: getBounds(points) };
  });
}

function getPlaceKind(layerName: string, { kind, kind_detail }: VectorTileFeature['properties']): LabelKind | null {
  if (layerName === 'pois') return kind === 'peak' ? 'peak' : null;
  if (layerName !== 'places') return null;
  if (kind === 'country' || kind === 'region') return 'country';
  return kind_detail === 'city' || kind_detail === 'town' ? 'town' : 'village';
}

function addPlace(tile: DecodedTile, layerName: string, feature: VectorTileFeature): void {
  const { properties } = feature;
  const kind = getPlaceKind(layerName, properties);
  const name = properties['name:en'] ?? properties.name;
  if (!kind || typeof name !== 'string') return;
  const { x, y } = readShapes(feature)[0].points[0];
  const elevationM = (kind === 'peak' && Number(properties.elevation)) || undefined;
  tile.places.push({ kind, name, x, y, minZoom: Number(properties.min_zoom) || 0, elevationM });
}

function addShapes(tile: DecodedTile, layerName: string, feature: VectorTileFeature): void {
  const { kind, name } = feature.properties;
  const paintByKind = (feature.type === LINE_TYPE ? LINE_PAINTS : POLYGON_PAINTS).get(layerName);
  const paint = paintByKind?.get(String(kind)) ?? paintByKind?.get('*');
  if (!paint) return;
  const parts = readShapes(feature);
  const shapes = (tile.shapes[paint] ??= []);
  for (const part of parts) shapes.push(part);
  const minZoom = LINE_LABEL_MIN_ZOOMS[paint];
  if (minZoom && typeof name === 'string') tile.namedLines.push({ name, minZoom, parts });
}

/** Extracts what the style draws from a Mapbox Vector Tile. Returns null if `bytes` is not a valid tile. */
export function decodeTile(address: TileAddress, bytes: Uint8Array): DecodedTile | null {
  const tile: DecodedTile = { address, shapes: {}, places: [], namedLines: [], credits: [] };
  try {
    const layers = readLayers(bytes);
    if (layers.length === 0) return null;
    for (const layer of layers) {
      for (let index = 0; index < layer.length; index++) {
        const feature = layer.feature(index);
        if (layer.name === ATTRIBUTION_LAYER) tile.credits.push(String(feature.properties.name));
        else if (feature.type === POINT_TYPE) addPlace(tile, layer.name, feature);
        else addShapes(tile, layer.name, feature);
      }
    }
    if (tile.credits.length === 0) tile.credits.push(OSM_CREDIT);
    if (layers.some(({ name }) => name === 'landcover')) tile.credits.push(LANDCOVER_CREDIT);
    return tile;
  } catch {
    return null;
  }
}

import type { VectorTileFeature } from '@mapbox/vector-tile';
import {
  getPlaceKind,
  LINE_PAINTS,
  listTileCredits,
  POLYGON_PAINTS,
  readTileLayers,
  type PaintName,
  type Point,
  type TileAddress,
} from '@bikeskilog/core/tiles';
import { getBounds, type Shape } from './geometry';
import { LINE_LABEL_MIN_ZOOMS, type LabelKind } from './labelStyle';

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

function readShapes(feature: VectorTileFeature): Shape[] {
  return feature.loadGeometry().map((points) => {
    for (let index = 0; index < points.length; index++) {
      points[index].x /= feature.extent;
      points[index].y /= feature.extent;
    }
    return { points, bounds: getBounds(points) };
  });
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
  try {
    const layers = readTileLayers(bytes);
    const tile: DecodedTile = { address, shapes: {}, places: [], namedLines: [], credits: listTileCredits(layers) };
    for (const layer of layers) {
      for (let index = 0; index < layer.length; index++) {
        const feature = layer.feature(index);
        if (feature.type === POINT_TYPE) addPlace(tile, layer.name, feature);
        else addShapes(tile, layer.name, feature);
      }
    }
    return layers.length > 0 ? tile : null;
  } catch {
    return null;
  }
}

import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import type { Feature, GeomType, TileSource } from 'protomaps-leaflet';

function scaleFeature(feature: VectorTileFeature, scale: number): Feature {
  const geom = feature.loadGeometry().map((line) => line.map((point) => point.mult(scale)));
  const [minX, minY, maxX, maxY] = feature.bbox().map((value) => value * scale);
  return {
    props: feature.properties,
    geomType: feature.type as GeomType,
    geom,
    bbox: { minX, minY, maxX, maxY },
    numVertices: geom.reduce((count, line) => count + line.length, 0),
  };
}

/** Reads the server's tiles. The library's own sources cannot send a bearer token. A 204 yields a tile with no layers. */
export const createTileSource = (token: string): TileSource => ({
  async get({ z, x, y }, tileSize) {
    const response = await fetch(`tiles/${z}/${x}/${y}`, { headers: { Authorization: `Bearer ${token}` } });
    if (!response.ok) throw new Error(`Tile request failed with status ${response.status}`);
    const { layers } = new VectorTile(new PbfReader(await response.arrayBuffer()));
    return new Map(
      Object.entries(layers).map(([name, layer]) => [
        name,
        Array.from({ length: layer.length }, (_, index) => scaleFeature(layer.feature(index), tileSize / layer.extent)),
      ]),
    );
  },
});

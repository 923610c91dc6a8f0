import type { VectorTileFeature } from '@mapbox/vector-tile';
import type { Feature, GeomType, TileSource as FeatureSource } from 'protomaps-leaflet';
import { listTileCredits, readTileLayers, type TileAddress } from '@bikeskilog/core/tiles';
import { combineTileSources, openLazily, openTileArchive } from '@bikeskilog/tiles';
import { BUNDLED_PACKS } from '@bikeskilog/tiles/packs';

async function fetchBytes(url: string, headers: HeadersInit): Promise<Uint8Array> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Map data request failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** The packs that the app bundles. The build copies each into `assets`, where it is read by range requests. */
const bundledTiles = combineTileSources(
  BUNDLED_PACKS.map((assetName) => {
    const readRange = (offset: number, length: number) =>
      fetchBytes(`assets/${assetName}`, { Range: `bytes=${offset}-${offset + length - 1}` });
    return openLazily(() => openTileArchive(readRange));
  }),
  console.warn,
);

async function loadTile(address: TileAddress, token: string): Promise<Uint8Array | null> {
  const served = await fetchBytes(`tiles/${address.z}/${address.x}/${address.y}`, { Authorization: `Bearer ${token}` });
  return served.length > 0 ? served : bundledTiles.getTile(address);
}

function scaleFeature(feature: VectorTileFeature, tileSize: number): Feature {
  const scale = tileSize / feature.extent;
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

/** Replaces the library's own sources, which cannot send a bearer token. A missing tile has no layers. */
export const createFeatureSource = (token: string, onCredits: (credits: string[]) => void): FeatureSource => ({
  async get(address, tileSize) {
    const featuresByLayer = new Map<string, Feature[]>();
    const bytes = await loadTile(address, token);
    if (!bytes) return featuresByLayer;
    const layers = readTileLayers(bytes);
    onCredits(listTileCredits(layers));
    for (const layer of layers) {
      const features = featuresByLayer.get(layer.name) ?? [];
      for (let index = 0; index < layer.length; index++) features.push(scaleFeature(layer.feature(index), tileSize));
      featuresByLayer.set(layer.name, features);
    }
    return featuresByLayer;
  },
});

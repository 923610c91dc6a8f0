import type { Layer } from 'leaflet';
import { leafletLayer, TileCache, View, type PreparedTile, type Zxy } from 'protomaps-leaflet';
import { LABEL_FONT, LABEL_RULES, PAINT_RULES } from './basemapStyle';
import { createTileSource } from './tileSource';

const MAX_TILE_ZOOM = 14;
const ATTRIBUTION =
  '© <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">OpenStreetMap contributors</a>';

/** A data tile is drawn 512 px wide, so its zoom is one below that of Leaflet's 256 px tiles. */
const DATA_TILE_SIZE_PX = 512;
const ZOOM_OFFSET = 1;

/** Where the server has no tile, draws the nearest ancestor that it has. */
class ParentFallbackView extends View {
  override async getDisplayTile(displayTile: Zxy): Promise<PreparedTile> {
    const tile = await super.getDisplayTile(displayTile);
    if (tile.data.size > 0 || tile.dataTile.z === 0) return tile;
    return new ParentFallbackView(this.tileCache, tile.dataTile.z - 1, this.levelDiff).getDisplayTile(displayTile);
  }
}

export function createBasemapLayer(token: string): Layer {
  const layer = leafletLayer({
    sources: {},
    attribution: ATTRIBUTION,
    paintRules: PAINT_RULES,
    labelRules: LABEL_RULES,
  });
  const tileCache = new TileCache(createTileSource(token), DATA_TILE_SIZE_PX);
  // Rules without a `dataSource` read the view whose name is empty.
  layer.views.set('', new ParentFallbackView(tileCache, MAX_TILE_ZOOM, ZOOM_OFFSET));
  // A canvas does not wait for a font, so labels must not be measured before it has loaded.
  layer.tasks = [document.fonts.load(LABEL_FONT)];
  // The library extends Leaflet's GridLayer through an untyped global.
  return layer as unknown as Layer;
}

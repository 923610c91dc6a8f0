import { GridLayer, layerGroup, type Coords, type Layer, type LayerGroup } from 'leaflet';
import { leafletLayer, TileCache, View, type PreparedTile, type Zxy } from 'protomaps-leaflet';
import { MAX_TILE_ZOOM, OSM_COPYRIGHT_URL, OSM_CREDIT } from '@bikeskilog/core/tiles';
import { LABEL_RULES, loadLabelFont, PAINT_RULES } from './basemapStyle';
import { createFeatureSource } from './tileSource';

/** A data tile is drawn 512 px wide, so its zoom is one below that of Leaflet's 256 px tiles. */
const DATA_TILE_SIZE_PX = 512;
const ZOOM_OFFSET = 1;
/** Enlarged by more zoom levels than this, a tile's coasts and roads are too far off to draw a route against. */
const MAX_OVERZOOM = 6;

/** Where there is no tile, draws its nearest ancestor. */
class ParentFallbackView extends View {
  override async getDisplayTile(displayTile: Zxy): Promise<PreparedTile> {
    const tile = await super.getDisplayTile(displayTile);
    const minZoom = Math.max(0, displayTile.z - MAX_OVERZOOM);
    if (tile.data.size > 0 || tile.dataTile.z <= minZoom) return tile;
    return new ParentFallbackView(this.tileCache, tile.dataTile.z - 1, this.levelDiff).getDisplayTile(displayTile);
  }
}

/** Draws a grid where `view` has no data, so that panning and zooming remain visible. */
class PlaceholderLayer extends GridLayer {
  constructor(private readonly view: View) {
    super();
  }

  protected override createTile(coords: Coords): HTMLElement {
    const element = document.createElement('div');
    const setGridVisible = (isVisible: boolean) => element.classList.toggle('map-grid', isVisible);
    this.view.getDisplayTile(coords).then(
      (tile) => setGridVisible(tile.data.size === 0),
      () => setGridVisible(true),
    );
    return element;
  }
}

/** Leaflet inserts an attribution as HTML, and `credit` can come from a tile, so it is escaped. */
function renderCredit(credit: string): string {
  if (credit === OSM_CREDIT) return `<a href="${OSM_COPYRIGHT_URL}" target="_blank" rel="noreferrer">${OSM_CREDIT}</a>`;
  return Object.assign(document.createElement('span'), { textContent: credit }).outerHTML;
}

export function createBasemapLayer(token: string): LayerGroup {
  const group = layerGroup();
  const shownCredits = new Set<string>();

  function showCredits(credits: string[]): void {
    for (const credit of credits) {
      if (!shownCredits.has(credit)) group.addLayer(layerGroup([], { attribution: renderCredit(credit) }));
      shownCredits.add(credit);
    }
  }

  const tileCache = new TileCache(createFeatureSource(token, showCredits), DATA_TILE_SIZE_PX);
  const view = new ParentFallbackView(tileCache, MAX_TILE_ZOOM, ZOOM_OFFSET);
  const vectorLayer = leafletLayer({ sources: {}, attribution: '', paintRules: PAINT_RULES, labelRules: LABEL_RULES });
  // Rules without a `dataSource` read the view whose name is empty.
  vectorLayer.views.set('', view);
  vectorLayer.tasks = [loadLabelFont()];

  // The library extends Leaflet's GridLayer through an untyped global, hence the cast.
  return group.addLayer(new PlaceholderLayer(view)).addLayer(vectorLayer as unknown as Layer);
}

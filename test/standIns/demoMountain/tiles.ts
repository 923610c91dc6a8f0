import { getTileAddress, MAX_TILE_ZOOM, type TileAddress, type TileSource } from '@bikeskilog/core/tiles';
import { createTileSlicer, encodeVectorTile } from '../../support/vectorTiles';
import { createDemoLayers, HALF_EXTENT_M } from './features';
import { toLatLon } from './terrain';

export const DEMO_ATTRIBUTION = 'Generated demo mountain';
const MIN_ZOOM = 10;

function isOnMountain({ z, x, y }: TileAddress): boolean {
  const northWest = getTileAddress(toLatLon([-HALF_EXTENT_M, HALF_EXTENT_M]), z);
  const southEast = getTileAddress(toLatLon([HALF_EXTENT_M, -HALF_EXTENT_M]), z);
  return x >= northWest.x && x <= southEast.x && y >= northWest.y && y <= southEast.y;
}

let sliceTile: ReturnType<typeof createTileSlicer> | undefined;

/** The demo mountain's map. It is generated when the first of its tiles is requested. */
export const demoMountainTiles: TileSource = {
  async getTile(address) {
    if (address.z < MIN_ZOOM || address.z > MAX_TILE_ZOOM || !isOnMountain(address)) return null;
    sliceTile ??= createTileSlicer(createDemoLayers(), MAX_TILE_ZOOM);
    return encodeVectorTile(sliceTile(address), DEMO_ATTRIBUTION);
  },
};

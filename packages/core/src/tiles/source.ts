import type { TileAddress } from './address';

/** Where the map gets its vector tiles. */
export interface TileSource {
  /** The uncompressed Mapbox Vector Tile at `address`, or null where there is none. */
  getTile(address: TileAddress): Promise<Uint8Array | null>;
}

/**
 * The highest zoom that clients request; they overzoom past it. A zoom 14 tile resolves about half a meter, and
 * contour overlays end there, so requesting a base map's zoom 15 would drop their layers.
 */
export const MAX_TILE_ZOOM = 14;

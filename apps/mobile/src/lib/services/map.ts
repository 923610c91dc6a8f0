import type { TileSource } from '@bikeskilog/core/tiles';

export interface MapServices {
  /** The tiles that ship with the app. */
  bundledTiles: TileSource;
}

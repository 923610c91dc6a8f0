import { concatenateBytes } from '@bikeskilog/core/bytes';
import type { TileAddress, TileSource } from '@bikeskilog/core/tiles';

/** Overlays `sources`, such as a base map and its contours. A source that fails is skipped and passed to `onError`. */
export function combineTileSources(sources: TileSource[], onError: (error: unknown) => void): TileSource {
  return {
    async getTile(address: TileAddress) {
      const results = await Promise.all(sources.map((source) => source.getTile(address).catch(onError)));
      const tiles = results.filter((result) => result instanceof Uint8Array);
      // A vector tile is a protobuf list of layers, so concatenated tiles are one tile with the layers of all.
      return tiles.length > 1 ? concatenateBytes(tiles) : (tiles[0] ?? null);
    },
  };
}

/** Calls `openSource` when the first tile is requested, and again after it has failed. */
export function openLazily(openSource: () => Promise<TileSource>): TileSource {
  let opening: Promise<TileSource> | undefined;
  return {
    async getTile(address) {
      opening ??= openSource().catch((error: unknown) => {
        opening = undefined;
        throw error;
      });
      return (await opening).getTile(address);
    },
  };
}

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Where the map gets its vector tiles. */
export interface TileSource {
  /** The uncompressed Mapbox Vector Tile at this address, or null where there is none. */
  tile(address: TileAddress): Promise<Uint8Array | null>;
}

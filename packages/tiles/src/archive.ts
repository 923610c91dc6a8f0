import { gunzipSync } from 'fflate';
import { Compression, PMTiles, ResolvedValueCache, TileType, type Source } from 'pmtiles';
import type { TileSource } from '@bikeskilog/core/tiles';

/** Reads up to `length` bytes at `offset`. It returns fewer at the end of the file. */
export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

const toArrayBuffer = (bytes: Uint8Array): ArrayBuffer => new Uint8Array(bytes).buffer;

async function decompress(data: ArrayBuffer, compression: Compression): Promise<ArrayBuffer> {
  return isGzipped(compression) ? toArrayBuffer(gunzipSync(new Uint8Array(data))) : data;
}

function isGzipped(compression: Compression): boolean {
  if (compression > Compression.Gzip) throw new Error('Unsupported archive compression: expected gzip or none');
  return compression === Compression.Gzip;
}

/** Opens a PMTiles v3 archive of vector tiles. Rejects if the header is not that of such an archive. */
export async function openTileArchive(readRange: ReadRange): Promise<TileSource> {
  const source: Source = {
    getKey: () => 'archive',
    getBytes: async (offset, length) => ({ data: toArrayBuffer(await readRange(offset, length)) }),
  };
  const archive = new PMTiles(source, new ResolvedValueCache(undefined, undefined, decompress), decompress);
  const { tileType, tileCompression, tileDataOffset, tileDataLength = 0 } = await archive.getHeader();
  if (tileType !== TileType.Mvt) throw new Error('Unsupported tile type: expected Mapbox Vector Tiles');
  if (tileCompression > Compression.Gzip) throw new Error('Unsupported tile compression: expected gzip or none');
  const lastByte = await readRange(tileDataOffset + tileDataLength - 1, 1);
  if (lastByte.length === 0) throw new Error('The archive is truncated');

  return {
    async getTile({ z, x, y }) {
      const response = await archive.getZxy(z, x, y);
      return response ? new Uint8Array(response.data) : null;
    },
  };
}

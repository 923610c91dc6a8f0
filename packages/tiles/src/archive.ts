import { gunzipSync } from 'fflate';
import { Compression, PMTiles, ResolvedValueCache, TileType, type Source } from 'pmtiles';
import type { TileSource } from '@bikeskilog/core/tiles';

/** Reads up to `length` bytes at `offset`. It returns fewer at the end of the file. */
export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

const toArrayBuffer = (bytes: Uint8Array): ArrayBuffer => new Uint8Array(bytes).buffer;

function assertSupportedCompression(compression: Compression): void {
  if (compression > Compression.Gzip) throw new Error('Unsupported compression: expected gzip or none');
}

/** Replaces the library's default, which needs `DecompressionStream` to return an `ArrayBuffer`. Hermes lacks it. */
async function decompress(data: ArrayBuffer, compression: Compression): Promise<ArrayBuffer> {
  assertSupportedCompression(compression);
  return compression === Compression.Gzip ? toArrayBuffer(gunzipSync(new Uint8Array(data))) : data;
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
  assertSupportedCompression(tileCompression);
  const lastByte = await readRange(tileDataOffset + tileDataLength - 1, 1);
  if (lastByte.length === 0) throw new Error('The archive is truncated');

  return {
    async getTile({ z, x, y }) {
      const response = await archive.getZxy(z, x, y);
      return response ? new Uint8Array(response.data) : null;
    },
  };
}

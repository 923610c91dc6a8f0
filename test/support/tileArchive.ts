import { gzipSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import type { TileAddress, TileSource } from '@bikeskilog/core/tiles';
import { openTileArchive } from '@bikeskilog/tiles';

const HEADER_BYTES = 127;
const MAX_ROOT_END = 16_384;
const WORLD_BOUNDS = [-180, -85, 180, 85];

/** Writes a PMTiles v3 archive with a single directory, which holds a few thousand tiles. Equal tiles are stored once. */
export function writeTileArchive(tiles: { address: TileAddress; data: Uint8Array }[], metadata: object = {}): Buffer {
  const contents: Buffer[] = [];
  const offsetByContent = new Map<string, number>();
  let dataLength = 0;
  const entries = tiles
    .map(({ address: { z, x, y }, data }) => ({ tileId: zxyToTileId(z, x, y), content: gzipSync(data, { level: 9 }) }))
    .sort((a, b) => a.tileId - b.tileId)
    .map(({ tileId, content }) => {
      const key = content.toString('base64');
      if (!offsetByContent.has(key)) {
        offsetByContent.set(key, dataLength);
        contents.push(content);
        dataLength += content.length;
      }
      return { tileId, offset: offsetByContent.get(key)!, length: content.length };
    });

  const directory = new PbfWriter();
  directory.writeVarint(entries.length);
  entries.forEach(({ tileId }, index) => directory.writeVarint(tileId - (entries[index - 1]?.tileId ?? 0)));
  entries.forEach(() => directory.writeVarint(1));
  entries.forEach(({ length }) => directory.writeVarint(length));
  entries.forEach(({ offset }) => directory.writeVarint(offset + 1));
  const root = gzipSync(directory.finish());
  if (HEADER_BYTES + root.length > MAX_ROOT_END) throw new Error(`${tiles.length} tiles exceed one root directory`);

  const leafDirectories = Buffer.alloc(0);
  const sections = [root, gzipSync(JSON.stringify(metadata)), leafDirectories, Buffer.concat(contents)];
  const header = Buffer.alloc(HEADER_BYTES);
  header.write('PMTiles\x03');
  let sectionOffset = HEADER_BYTES;
  sections.forEach(({ length }, index) => {
    header.writeBigUInt64LE(BigInt(sectionOffset), 8 + 16 * index);
    header.writeBigUInt64LE(BigInt(length), 16 + 16 * index);
    sectionOffset += length;
  });
  const counts = [entries.length, entries.length, contents.length];
  counts.forEach((count, index) => header.writeBigUInt64LE(BigInt(count), 72 + 8 * index));
  const zooms = tiles.map(({ address }) => address.z);
  const isClustered = 1;
  header.set(
    [isClustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, Math.min(...zooms), Math.max(...zooms)],
    96,
  );
  WORLD_BOUNDS.forEach((degrees, index) => header.writeInt32LE(degrees * 1e7, 102 + 4 * index));
  return Buffer.concat([header, ...sections]);
}

export const openArchiveBytes = (bytes: Uint8Array): Promise<TileSource> =>
  openTileArchive(async (offset, length) => bytes.subarray(offset, offset + length));

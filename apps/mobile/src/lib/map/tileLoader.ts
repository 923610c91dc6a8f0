import QuickLRU from 'quick-lru';
import {
  formatTileKey,
  getAncestorAddress,
  MAX_TILE_ZOOM,
  type TileAddress,
  type TileSource,
} from '@bikeskilog/core/tiles';
import type { ApiClient } from '../../api/client';
import { inTurn } from '../inTurn';
import { decodeTile, type DecodedTile } from './decodeTile';
import type { TileCache } from './tileCache';

/** Tiles from this zoom up are accurate enough to overzoom without limit. */
export const MIN_DETAILED_ZOOM = 12;
/** A coarser tile is overzoomed by at most this many levels; further, its coastline would put rides in the sea. */
const MAX_COARSE_OVERZOOM = 4;
const REQUEST_TIMEOUT_MS = 15_000;
const DECODED_TILE_COUNT = 16;
const MISSING_TILE_COUNT = 1000;

/** The tiles that can draw `address`, most detailed first. */
function listCandidates(address: TileAddress): TileAddress[] {
  const minZoom = Math.max(0, Math.min(MIN_DETAILED_ZOOM, address.z - MAX_COARSE_OVERZOOM));
  const candidates = [];
  for (let z = Math.min(address.z, MAX_TILE_ZOOM); z >= minZoom; z--) candidates.push(getAncestorAddress(address, z));
  return candidates;
}

type LoadTile = (address: TileAddress) => Promise<DecodedTile | null>;

interface TileLoaderOptions {
  bundledTiles: TileSource;
  cache: TileCache;
  api: Pick<ApiClient, 'bytes'>;
}

/** Loads decoded tiles. No failure here is reported, because a tile's address reveals where the rider was. */
export function createTileLoader({ bundledTiles, cache, api }: TileLoaderOptions) {
  const decodedTiles = new QuickLRU<string, DecodedTile>({ maxSize: DECODED_TILE_COUNT });
  const missingOnServer = new QuickLRU<string, true>({ maxSize: MISSING_TILE_COUNT });
  const runExclusive = inTurn();

  /** Each tile is decoded in its own task, so that touches and replay frames are handled in between. */
  const scheduleDecode = (address: TileAddress, bytes: Uint8Array) =>
    runExclusive(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      return decodeTile(address, bytes);
    });

  /** Shares one call of `loadTile` among concurrent requests for an address, and keeps its result in memory. */
  function deduplicateRequests(loadTile: LoadTile): LoadTile {
    const pending = new Map<string, ReturnType<LoadTile>>();
    return async (address) => {
      const key = formatTileKey(address);
      const request = pending.get(key) ?? loadTile(address).finally(() => pending.delete(key));
      pending.set(key, request);
      const tile = await request;
      if (tile) decodedTiles.set(key, tile);
      return tile;
    };
  }

  const fetchTile = deduplicateRequests(async (address) => {
    const bytes = await api.bytes(`/tiles/${address.z}/${address.x}/${address.y}`, REQUEST_TIMEOUT_MS);
    if (bytes.length === 0) {
      missingOnServer.set(formatTileKey(address), true);
      return null;
    }
    const tile = await scheduleDecode(address, bytes);
    // If storage is full, the tile is still drawn, and fetched again next time.
    if (tile) await cache.writeTile(address, bytes).catch(() => undefined);
    return tile;
  });

  const readLocalTile = deduplicateRequests(async (address) => {
    const bundledBytes = await bundledTiles.getTile(address).catch(() => null);
    const bundledTile = bundledBytes && (await scheduleDecode(address, bundledBytes));
    if (bundledTile) return bundledTile;
    const cached = await cache.readTile(address).catch(() => null);
    if (cached?.isStale) fetchTile(address).catch(() => undefined);
    return cached && scheduleDecode(address, cached.bytes);
  });

  async function loadFirstTile(candidates: TileAddress[], loadTile: LoadTile): Promise<DecodedTile | null> {
    for (const candidate of candidates) {
      const tile = decodedTiles.get(formatTileKey(candidate)) ?? (await loadTile(candidate));
      if (tile) return tile;
    }
    return null;
  }

  return {
    /** The most detailed bundled or cached tile that covers `address`. Never rejects. */
    loadLocalTile: (address: TileAddress) => loadFirstTile(listCandidates(address), readLocalTile),

    /** The most detailed served tile that covers `address`, from `minZoom` up. Rejects if the server is unreachable. */
    loadServedTile: (address: TileAddress, minZoom: number) =>
      loadFirstTile(
        listCandidates(address).filter(({ z }) => z >= minZoom),
        async (candidate) => (missingOnServer.has(formatTileKey(candidate)) ? null : fetchTile(candidate)),
      ),
  };
}
export type TileLoader = ReturnType<typeof createTileLoader>;

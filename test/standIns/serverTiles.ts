import type { TileSource } from '@bikeskilog/core/tiles';
import type { ServerServices } from '@bikeskilog/server/context';
import { openMapArchives } from '@bikeskilog/server/tiles/archives';
import { demoMountainTiles } from './demoMountain/tiles';

/** The demo mountain, and the archives in `MAP_ARCHIVES` everywhere else. */
export async function openStandInTiles(services: Pick<ServerServices, 'settings' | 'log'>): Promise<TileSource> {
  const archives = await openMapArchives(services);
  return {
    getTile: async (address) => (await demoMountainTiles.getTile(address)) ?? archives?.getTile(address) ?? null,
  };
}

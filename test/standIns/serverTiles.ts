import type { TileSource } from '@bikeskilog/core/tiles';
import type { ServerServices } from '@bikeskilog/server/context';

// SLOT
export async function openStandInTiles(
  _services: Pick<ServerServices, 'settings' | 'log'>,
): Promise<TileSource | null> {
  return null;
}

import type { TileSource } from '@bikeskilog/core/tiles';
import type { ServerServices } from '../context';

// SLOT
export async function openMapArchives(_services: Pick<ServerServices, 'settings' | 'log'>): Promise<TileSource | null> {
  return null;
}

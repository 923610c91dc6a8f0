import { close, open, read } from 'node:fs';
import { promisify } from 'node:util';
import type { TileSource } from '@bikeskilog/core/tiles';
import { combineTileSources, openTileArchive } from '@bikeskilog/tiles';
import type { ServerServices } from '../context';
import { SettingsError } from '../settings';

/** The file descriptor stays open for the life of the process, so replacing the file takes effect at a restart. */
async function openArchiveFile(path: string): Promise<TileSource> {
  const descriptor = await promisify(open)(path, 'r');
  try {
    return await openTileArchive(async (offset, length) => {
      const { buffer, bytesRead } = await promisify(read)(descriptor, Buffer.alloc(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    });
  } catch (error) {
    close(descriptor);
    throw error;
  }
}

/** Opens every archive in `MAP_ARCHIVES` as one source. Rejects with the path of an archive that cannot be read. */
export async function openMapArchives({
  settings,
  log,
}: Pick<ServerServices, 'settings' | 'log'>): Promise<TileSource | null> {
  if (settings.MAP_ARCHIVES.length === 0) {
    log.warn('MAP_ARCHIVES names no map archive: outside the packs bundled with the app, tracks are drawn on a grid');
    return null;
  }
  const archives = await Promise.all(
    settings.MAP_ARCHIVES.map((path) =>
      openArchiveFile(path).catch((error: Error) => {
        throw new SettingsError(`MAP_ARCHIVES: ${path} is not a readable PMTiles archive (${error.message})`);
      }),
    ),
  );
  log.info({ archiveCount: archives.length }, 'map archives opened');
  return combineTileSources(archives, (err) => log.warn({ err }, 'skipped an unreadable map tile'));
}

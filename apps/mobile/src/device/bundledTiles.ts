import type { Asset } from 'expo-asset';
import type * as ExpoFileSystem from 'expo-file-system';
import type { TileSource } from '@bikeskilog/core/tiles';
import { combineTileSources, openLazily, openTileArchive } from '@bikeskilog/tiles';
import type { CrashReporter } from '../lib/services/base';

/** Reads the packs with these `assetIds` by byte range, so that no pack is held in memory. */
export function createBundledTiles(
  assets: Pick<typeof Asset, 'fromModule'>,
  { File, FileMode }: Pick<typeof ExpoFileSystem, 'File' | 'FileMode'>,
  assetIds: number[],
  crashes: CrashReporter,
): TileSource {
  async function openPack(assetId: number): Promise<TileSource> {
    // On Android this copies the asset out of the APK. On iOS it is a file in the read-only app bundle.
    const { localUri } = await assets.fromModule(assetId).downloadAsync();
    if (!localUri) throw new Error('The map pack has no localUri after downloadAsync');
    const handle = new File(localUri).open(FileMode.ReadOnly);
    try {
      return await openTileArchive(async (offset, length) => {
        handle.offset = offset;
        return handle.readBytes(length);
      });
    } catch (error) {
      handle.close();
      throw error;
    }
  }

  let hasReported = false;
  /** The original error is omitted, because its message may hold a tile's address or offset. */
  function reportFailure(): void {
    if (!hasReported) crashes.report(new Error('A bundled map pack could not be read'), 'map');
    hasReported = true;
  }

  const packs = assetIds.map((assetId) => openLazily(() => openPack(assetId)));
  return combineTileSources(packs, reportFailure);
}

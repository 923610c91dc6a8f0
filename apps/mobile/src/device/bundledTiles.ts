import type { TileSource } from '@bikeskilog/core/tiles';
import { combineTileSources, openLazily, openTileArchive } from '@bikeskilog/tiles';
import type { CrashReporter } from '../lib/services/base';

/** The part of expo-asset's `Asset` that is used here. */
interface AssetModule {
  fromModule(assetId: number): { downloadAsync(): Promise<{ localUri: string | null }> };
}

interface FileHandle {
  offset: number | null;
  readBytes(length: number): Uint8Array;
  close(): void;
}

/** The part of expo-file-system that is used here. */
interface FileSystemModule<Mode> {
  File: new (uri: string) => { open(mode: NoInfer<Mode>): FileHandle };
  FileMode: { ReadOnly: Mode };
}

/** Reads the packs with these `assetIds` by byte range, so that no pack is held in memory. */
export function createBundledTiles<Mode>(
  assets: AssetModule,
  { File, FileMode }: FileSystemModule<Mode>,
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

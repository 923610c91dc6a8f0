import { Asset } from 'expo-asset';
import type { TileSource } from '@bikeskilog/core/tiles';
import type { BaseServices } from '@bikeskilog/mobile/src/lib/services/base';
import type { MapServices } from '@bikeskilog/mobile/src/lib/services/map';
import { combineTileSources, openLazily, openTileArchive } from '@bikeskilog/tiles';
import { BUNDLED_PACKS } from '@bikeskilog/tiles/packs';
import { demoMountainTiles } from '../../../test/standIns/demoMountain/tiles';
import { remembered, type StandIns } from '../standIns';

/** The download starts at launch, so that the pack is available offline as it is on a phone. */
function downloadPack(assetId: number): TileSource {
  const download = fetch(Asset.fromModule(assetId).uri)
    .then((response) => response.arrayBuffer())
    .catch(() => new ArrayBuffer(0));
  return openLazily(() =>
    openTileArchive(async (offset, length) => new Uint8Array(await download).subarray(offset, offset + length)),
  );
}

export function createMapStandIns({ crashes }: BaseServices): StandIns<MapServices> {
  const packs = combineTileSources(BUNDLED_PACKS.map(downloadPack), (error) => crashes.report(error, 'map'));
  /** When false, the demo mountain comes from the server through the tile cache. */
  const isDemoMountainBundled = remembered('isDemoMountainBundled', true);
  const bundledTiles: TileSource = {
    async getTile(address) {
      const demoTile = isDemoMountainBundled.get() ? await demoMountainTiles.getTile(address) : null;
      return demoTile ?? packs.getTile(address);
    },
  };
  return { services: { bundledTiles }, controls: { setDemoMountainBundled: isDemoMountainBundled.set } };
}

import { useEffect, useMemo } from 'react';
import type { TileSource } from '@bikeskilog/core/tiles';
import { useAccount, useAppSelector } from '../../hooks/useAccount';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { createBasemap, type BasemapLayer } from '../../lib/map/basemap';
import { createTileCache } from '../../lib/map/tileCache';
import { createTileLoader, type TileLoader } from '../../lib/map/tileLoader';
import type { CellGrid } from '../../lib/map/viewport';
import type { Account } from '../../store/account';

const loaderByAccount = new WeakMap<Account, TileLoader>();

/** All maps of an account share one loader. Its cache is among the account's files, and is deleted with them. */
function getTileLoader(account: Account, bundledTiles: TileSource): TileLoader {
  const { api, files, clock } = account;
  const loader =
    loaderByAccount.get(account) ?? createTileLoader({ bundledTiles, api, cache: createTileCache(files, clock) });
  loaderByAccount.set(account, loader);
  return loader;
}

export function useBasemap(grid: CellGrid): BasemapLayer[] {
  const account = useAccount();
  const { bundledTiles } = useServices();
  const isOnline = useAppSelector((state) => state.sync.online);
  const basemap = useMemo(() => createBasemap(getTileLoader(account, bundledTiles)), [account, bundledTiles]);
  useEffect(() => basemap.showGrid(grid, isOnline), [basemap, grid, isOnline]);
  return useObservable(basemap.layers);
}

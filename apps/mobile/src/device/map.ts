import { Asset } from 'expo-asset';
import * as FileSystem from 'expo-file-system';
import { BUNDLED_PACKS } from '@bikeskilog/tiles/packs';
import type { BaseServices } from '../lib/services/base';
import type { MapServices } from '../lib/services/map';
import { createBundledTiles } from './bundledTiles';

export function createMapServices({ crashes }: BaseServices): MapServices {
  return { bundledTiles: createBundledTiles(Asset, FileSystem, BUNDLED_PACKS, crashes) };
}

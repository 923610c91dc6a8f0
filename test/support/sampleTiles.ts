import { encodeVectorTile, type TileFeature } from './vectorTiles';

export const createPlace = (name: string, x = 2048, y = 2048): TileFeature => ({
  type: 1,
  tags: { kind: 'locality', kind_detail: 'town', name },
  geometry: [[x, y]],
});

/** A line from the tile's top left corner to its bottom right. */
export const createDiagonal = (kind: string): TileFeature => ({
  type: 2,
  tags: { kind },
  geometry: [
    [
      [0, 0],
      [4096, 4096],
    ],
  ],
});

/** A tile with a road and a town, whose name tells it apart from other tiles. */
export const createSampleTile = (townName: string): Uint8Array =>
  encodeVectorTile({ places: [createPlace(townName)], roads: [createDiagonal('major_road')] });

import { RADIANS, type LatLon } from '../geo';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface Point {
  x: number;
  y: number;
}

const MAX_MERCATOR_LATITUDE = 85.051;

/** Web Mercator, with x from 0 at 180° W to 1 at 180° E and y from 0 in the north to 1 in the south. */
export function projectToWorld({ lat, lon }: LatLon): Point {
  const sine = Math.sin(Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat)) * RADIANS);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function getTileAddress(position: LatLon, z: number): TileAddress {
  const { x, y } = projectToWorld(position);
  return { z, x: Math.floor(x * 2 ** z) % 2 ** z, y: Math.floor(y * 2 ** z) };
}

/** The tile at zoom `z` that contains `address`. `z` must not exceed `address.z`. */
export function getAncestorAddress(address: TileAddress, z: number): TileAddress {
  return { z, x: address.x >> (address.z - z), y: address.y >> (address.z - z) };
}

export const formatTileKey = ({ z, x, y }: TileAddress): string => `${z}_${x}_${y}`;

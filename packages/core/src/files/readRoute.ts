import { FIELD_FORMATS, isValidPosition, quantizeValue } from '../track/point';
import { FileError } from './errors';
import { cleanName, parseFile } from './parseFile';
import type { RouteFile } from './types';

const MAX_ROUTE_NAME_LENGTH = 60;

/** Reads the line of a FIT, GPX or TCX route or recording, gzipped or not. Throws only `FileError`. */
export function readRouteFile(bytes: Uint8Array): RouteFile {
  const { name, sessions } = parseFile(bytes);
  const points = sessions
    .flatMap(({ pointGroups }) => pointGroups.flat())
    .filter(isValidPosition)
    .map(({ lat, lon, ele }) => ({
      lat: quantizeValue(lat, FIELD_FORMATS.lat)!,
      lon: quantizeValue(lon, FIELD_FORMATS.lon)!,
      ele: quantizeValue(ele, FIELD_FORMATS.ele) ?? null,
    }));
  if (points.length < 2) throw new FileError('unreadable', 'The file holds no route: it has fewer than two points');
  return { name: cleanName(name, MAX_ROUTE_NAME_LENGTH), points };
}

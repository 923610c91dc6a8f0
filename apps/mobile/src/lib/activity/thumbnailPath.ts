import { line } from 'd3-shape';
import { decodePolyline, lonStep, RADIANS } from '@bikeskilog/core/geo';

const buildLinePath = line().digits(1);

/**
 * Builds the SVG path of the encoded `polyline`, centered in a square of `size` with `padding` on each side.
 * Returns null if the polyline has no extent.
 */
export function buildThumbnailPath(polyline: string, size: number, padding: number): string | null {
  const points = decodePolyline(polyline);
  if (points.length < 2) return null;

  const [origin] = points;
  const xValues = points.map(({ lon }) => lonStep(origin.lon, lon) * Math.cos(origin.lat * RADIANS));
  const yValues = points.map(({ lat }) => origin.lat - lat);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const extent = Math.max(maxX - minX, maxY - minY);
  if (extent === 0) return null;

  const scale = (size - 2 * padding) / extent;
  return buildLinePath(
    xValues.map((x, index) => [
      size / 2 + (x - (minX + maxX) / 2) * scale,
      size / 2 + (yValues[index] - (minY + maxY) / 2) * scale,
    ]),
  );
}

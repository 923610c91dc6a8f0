import Flatbush from 'flatbush';
import { lonStep, METERS_PER_DEGREE, RADIANS, type LatLon } from '../geo';
import type { IndexRange } from '../track/columns';

/** The point of one step that is closest to a position. Step `stepIdx` joins points `stepIdx` and `stepIdx + 1`. */
export interface StepProjection {
  stepIdx: number;
  /** 0 at the first point of the step, 1 at the second. */
  fraction: number;
  offsetM: number;
}

/** Builds a spatial index over the steps of a line. `points` must hold at least two points. */
export function createStepIndex(points: readonly LatLon[]) {
  // Longitudes are relative to the first point, so a track across the 180th meridian stays continuous.
  const originLon = points[0].lon;
  const lons = Float64Array.from(points, ({ lon }) => lonStep(originLon, lon));
  const tree = new Flatbush(points.length - 1);
  for (let index = 1; index < points.length; index++) {
    tree.add(
      Math.min(lons[index - 1], lons[index]),
      Math.min(points[index - 1].lat, points[index].lat),
      Math.max(lons[index - 1], lons[index]),
      Math.max(points[index - 1].lat, points[index].lat),
    );
  }
  tree.finish();

  return {
    /** Returns the steps of `range` that come within `radiusM` of `position`, in ascending order. */
    findSteps(position: LatLon, radiusM: number, range: IndexRange): StepProjection[] {
      const { lat } = position;
      const lon = lonStep(originLon, position.lon);
      const lonScale = Math.cos(lat * RADIANS);
      const latRadius = radiusM / METERS_PER_DEGREE;
      const lonRadius = latRadius / lonScale;

      function projectOntoStep(stepIdx: number): StepProjection {
        const x = (lons[stepIdx] - lon) * lonScale;
        const y = points[stepIdx].lat - lat;
        const dx = (lons[stepIdx + 1] - lons[stepIdx]) * lonScale;
        const dy = points[stepIdx + 1].lat - points[stepIdx].lat;
        const squaredLength = dx * dx + dy * dy;
        const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, -(x * dx + y * dy) / squaredLength));
        const offsetM = Math.sqrt((x + fraction * dx) ** 2 + (y + fraction * dy) ** 2) * METERS_PER_DEGREE;
        return { stepIdx, fraction, offsetM };
      }

      const isInRange = (stepIdx: number) => stepIdx >= range.startIdx && stepIdx < range.endIdx;
      return tree
        .search(lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius, isInRange)
        .sort((a, b) => a - b)
        .map(projectOntoStep)
        .filter(({ offsetM }) => offsetM <= radiusM);
    },
  };
}
export type StepIndex = ReturnType<typeof createStepIndex>;

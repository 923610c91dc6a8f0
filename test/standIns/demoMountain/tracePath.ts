import { seededRandom } from '../../support/random';
import { getElevationM, sampleNoise, type Position } from './terrain';

/** The distance between consecutive positions of a traced path. */
export const PATH_STEP_M = 6;

export interface PathShape {
  /** Where the direct line is steeper than this, the path forms switchbacks. */
  maxGrade: number;
  /** How far a switchback may stray from the direct line. */
  corridorM: number;
  turnRadiusM: number;
  meanderRadians: number;
}

const wrapAngle = (radians: number): number => Math.atan2(Math.sin(radians), Math.cos(radians));

/** The heading nearest to `bearing`, on the given `side` of the fall line, that keeps within `maxGrade`. */
function limitGrade([x, y]: Position, bearing: number, maxGrade: number, side: number): number {
  const slopeX = (getElevationM(x + 10, y) - getElevationM(x - 10, y)) / 20;
  const slopeY = (getElevationM(x, y + 10) - getElevationM(x, y - 10)) / 20;
  const grade = slopeX * Math.cos(bearing) + slopeY * Math.sin(bearing);
  if (Math.abs(grade) <= maxGrade) return bearing;
  const fallLine = Math.atan2(slopeY * Math.sign(grade), slopeX * Math.sign(grade));
  return fallLine + side * Math.acos(maxGrade / Math.hypot(slopeX, slopeY));
}

/** Traces a path over the terrain through `waypoints`, in steps of `PATH_STEP_M`. */
export function tracePath(waypoints: Position[], shape: PathShape, seed: number): Position[] {
  const random = seededRandom(seed);
  const maxTurn = PATH_STEP_M / shape.turnRadiusM;
  const positions = [waypoints[0]];
  let [x, y] = waypoints[0];
  let heading = Math.atan2(waypoints[1][1] - y, waypoints[1][0] - x);
  let side = 1;
  let corridorM = shape.corridorM;
  for (let legIndex = 1; legIndex < waypoints.length; legIndex++) {
    const [targetX, targetY] = waypoints[legIndex];
    const legBearing = Math.atan2(targetY - y, targetX - x);
    const arrivalM = legIndex === waypoints.length - 1 ? PATH_STEP_M : 3 * shape.turnRadiusM;
    for (let remainingM = Infinity; remainingM > arrivalM; remainingM = Math.hypot(targetX - x, targetY - y)) {
      const bearing = Math.atan2(targetY - y, targetX - x);
      const offsetM = Math.cos(legBearing) * (y - targetY) - Math.sin(legBearing) * (x - targetX);
      if (side * offsetM > Math.min(corridorM, remainingM / 2)) {
        side = -side;
        corridorM = shape.corridorM * random.between(0.3, 1.3);
      }
      const meander = shape.meanderRadians * sampleNoise(positions.length * PATH_STEP_M, seed, 14 * shape.turnRadiusM);
      const isArriving = remainingM < 5 * shape.turnRadiusM;
      const targetHeading = isArriving ? bearing : limitGrade([x, y], bearing, shape.maxGrade, side) + meander;
      heading += Math.max(-maxTurn, Math.min(maxTurn, wrapAngle(targetHeading - heading)));
      x += PATH_STEP_M * Math.cos(heading);
      y += PATH_STEP_M * Math.sin(heading);
      positions.push([x, y]);
    }
  }
  return positions;
}

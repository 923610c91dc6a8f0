import type { Track, TrackPoint } from '@bikeskilog/core/track';
import { seededRandom, type Random } from '../../support/random';
import { getLine, isLift, type DemoLine, type LineName } from './network';
import { toLatLon } from './terrain';
import { PATH_STEP_M } from './tracePath';

export type DemoTrackKind = 'trail' | 'bikePark' | 'shuttle' | 'snow';

/** The true state at one second, before sensor noise. */
interface Sample {
  x: number;
  y: number;
  elevationM: number;
  speedMps: number;
}

const TRAIL_LOOPS: LineName[][] = [
  ['Larch Forest Road', 'High Traverse', 'Rock Garden'],
  ['Larch Forest Road', 'High Traverse', 'Saddle Link', 'Sidewinder'],
  ['Morning Grind', 'Larch Line'],
  ['Morning Grind', 'Saddle Link', 'Sidewinder'],
  ['Larch Forest Road', 'Creek Run', 'Morning Grind', 'Larch Line'],
  ['Larch Forest Road', 'Creek Run'],
];

function planItinerary(kind: DemoTrackKind, random: Random): LineName[] {
  const repeatLaps = (lapCount: number, planLap: (lapIndex: number) => LineName[]) =>
    Array.from({ length: lapCount }, (_, lapIndex) => planLap(lapIndex)).flat();
  switch (kind) {
    case 'trail':
      return random.pick(TRAIL_LOOPS);
    case 'bikePark':
      return repeatLaps(4, (lapIndex) => ['Village Gondola', lapIndex % 2 ? 'Rock Garden' : 'Larch Line']);
    case 'shuttle':
      return repeatLaps(3, () => ['Pass Road', 'Sidewinder']);
    case 'snow':
      return repeatLaps(2, () => [
        'Village Gondola',
        ...repeatLaps(random.int(4, 6), () => ['Summit Chair', random.pick<LineName>(['West Bowl', 'Sunrise'])]),
        'Home Run',
      ]);
  }
}

/** `fitness` scales the speeds that depend on the rider. */
function getTargetSpeedMps({ kind, positions, elevationsM }: DemoLine, index: number, fitness: number): number {
  const aheadIndex = Math.min(index + 6, positions.length - 1);
  const pathM = (aheadIndex - index) * PATH_STEP_M;
  const grade = (elevationsM[aheadIndex] - elevationsM[index]) / pathM;
  const [x, y] = positions[index];
  const straightness = Math.hypot(positions[aheadIndex][0] - x, positions[aheadIndex][1] - y) / pathM;
  switch (kind) {
    case 'gondola':
      return 5.2;
    case 'chairLift':
      return 2.9;
    case 'road':
      return 11 * straightness ** 6;
    case 'piste':
      return fitness * Math.min(13, 5 + 16 * Math.abs(grade));
    default:
      return fitness * (grade > 0 ? 5 / (1 + 16 * grade) : Math.min(8.5, 5 - 22 * grade) * straightness ** 2);
  }
}

function* travelLine(line: DemoLine, fitness: number, random: Random): Generator<Sample> {
  const { kind, positions, elevationsM } = line;
  let speedMps = 0;
  let effort = 0;
  for (let progress = 0; progress < positions.length - 1; progress += speedMps / PATH_STEP_M) {
    const index = Math.floor(progress);
    const fraction = progress - index;
    effort = isLift(kind) ? 0 : 0.95 * effort + random.between(-0.04, 0.04);
    speedMps += 0.3 * (getTargetSpeedMps(line, index, fitness) * (1 + effort) - speedMps);
    const [x, y] = positions[index];
    const stepX = positions[index + 1][0] - x;
    const stepY = positions[index + 1][1] - y;
    const carve = kind === 'piste' ? Math.sin(progress / 2) * Math.sin((Math.PI * progress) / positions.length) : 0;
    yield {
      x: x + stepX * fraction - stepY * carve,
      y: y + stepY * fraction + stepX * carve,
      elevationM: elevationsM[index] + (elevationsM[index + 1] - elevationsM[index]) * fraction,
      speedMps,
    };
  }
}

/** A track on the demo mountain with one point a second. Equal `kind` and `seed` give equal positions. */
export function createDemoTrack(kind: DemoTrackKind, startMs: number, seed: number): Track {
  const random = seededRandom(seed);
  const fitness = random.between(0.9, 1.1);
  const points: TrackPoint[] = [];
  const error = { x: 0, y: 0, elevationM: 0 };

  function recordSample({ x, y, elevationM, speedMps }: Sample): void {
    error.x = 0.97 * error.x + random.between(-0.6, 0.6);
    error.y = 0.97 * error.y + random.between(-0.6, 0.6);
    error.elevationM = 0.95 * error.elevationM + random.between(-0.15, 0.15);
    points.push({
      t: Math.floor(startMs / 1000) + points.length,
      ...toLatLon([x + error.x, y + error.y]),
      ele: Math.round((elevationM + error.elevationM) * 10) / 10,
      speed: Math.round(speedMps * 10) / 10,
    });
  }

  for (const name of planItinerary(kind, random)) {
    const samples = [...travelLine(getLine(name), fitness, random)];
    const restSec = points.length > 0 ? random.int(45, 200) : 0;
    for (let second = 0; second < restSec; second++) recordSample({ ...samples[0], speedMps: 0 });
    samples.forEach(recordSample);
  }
  return { points, pauses: [], altitudeSource: 'barometer' };
}

/** The center line of a named road, trail, piste or lift, without sensor noise. */
export function getDemoLinePoints(name: LineName): Pick<TrackPoint, 'lat' | 'lon' | 'ele'>[] {
  const { positions, elevationsM } = getLine(name);
  return positions.map((position, index) => ({ ...toLatLon(position), ele: elevationsM[index] }));
}

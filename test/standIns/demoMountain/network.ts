import { getElevationM, type Position } from './terrain';
import { tracePath, type PathShape } from './tracePath';

export type LineKind = 'road' | 'forestRoad' | 'trail' | 'downhill' | 'piste' | 'gondola' | 'chairLift';

export interface DemoLine {
  name: LineName;
  kind: LineKind;
  positions: Position[];
  elevationsM: number[];
}

const STRAIGHT: PathShape = { maxGrade: Infinity, corridorM: 0, turnRadiusM: 10, meanderRadians: 0 };
const SHAPES: Record<LineKind, PathShape> = {
  road: { maxGrade: 0.085, corridorM: 260, turnRadiusM: 28, meanderRadians: 0.12 },
  forestRoad: { maxGrade: 0.085, corridorM: 170, turnRadiusM: 20, meanderRadians: 0.25 },
  trail: { maxGrade: 0.095, corridorM: 95, turnRadiusM: 12, meanderRadians: 0.45 },
  downhill: { maxGrade: 0.16, corridorM: 45, turnRadiusM: 11, meanderRadians: 0.85 },
  piste: { maxGrade: Infinity, corridorM: 0, turnRadiusM: 55, meanderRadians: 0.5 },
  gondola: STRAIGHT,
  chairLift: STRAIGHT,
};

export const VILLAGE: Position = [350, -1750];
export const MID_STATION: Position = [-250, 250];
export const SADDLE: Position = [-1750, 550];
const SUMMIT: Position = [0, 1400];
const SHOULDER: Position = [1900, -50];

// prettier-ignore
const LINE_DEFINITIONS = {
  'Pass Road': { kind: 'road', waypoints: [VILLAGE, [-900, -1750], [-2100, -1350], SADDLE] },
  'Larch Forest Road': { kind: 'forestRoad', waypoints: [VILLAGE, [1500, -1600], [2350, -1150], SHOULDER] },
  'Morning Grind': { kind: 'trail', waypoints: [VILLAGE, [-650, -1350], [-850, -450], MID_STATION] },
  'High Traverse': { kind: 'trail', waypoints: [SHOULDER, [1150, 350], [500, 150], MID_STATION] },
  'Saddle Link': { kind: 'trail', waypoints: [MID_STATION, [-1000, 650], SADDLE] },
  'Larch Line': { kind: 'downhill', waypoints: [MID_STATION, [400, -200], [720, -950], VILLAGE] },
  'Rock Garden': { kind: 'downhill', waypoints: [MID_STATION, [-430, -500], [-260, -1200], VILLAGE] },
  Sidewinder: { kind: 'downhill', waypoints: [SADDLE, [-1450, -350], [-1100, -1450], VILLAGE] },
  'Creek Run': { kind: 'downhill', waypoints: [SHOULDER, [1450, -650], [1150, -1350], VILLAGE] },
  'Village Gondola': { kind: 'gondola', waypoints: [VILLAGE, MID_STATION] },
  'Summit Chair': { kind: 'chairLift', waypoints: [MID_STATION, SUMMIT] },
  'West Bowl': { kind: 'piste', waypoints: [SUMMIT, [-480, 1100], [-560, 650], MID_STATION] },
  Sunrise: { kind: 'piste', waypoints: [SUMMIT, [380, 1050], [260, 560], MID_STATION] },
  'Home Run': { kind: 'piste', waypoints: [MID_STATION, [180, -350], [430, -1050], VILLAGE] },
} satisfies Record<string, { kind: LineKind; waypoints: Position[] }>;

export type LineName = keyof typeof LINE_DEFINITIONS;
export const LINE_NAMES = Object.keys(LINE_DEFINITIONS) as LineName[];

export const isLift = (kind: LineKind): boolean => kind === 'gondola' || kind === 'chairLift';

/** A moving average whose window narrows towards the ends, so that the first and last values are kept. */
function smoothValues(values: number[], maxRadius: number): number[] {
  return values.map((_, index) => {
    const radius = Math.min(maxRadius, index, values.length - 1 - index);
    return values.slice(index - radius, index + radius + 1).reduce((sum, value) => sum + value) / (2 * radius + 1);
  });
}

const lineCache = new Map<LineName, DemoLine>();

export function getLine(name: LineName): DemoLine {
  let line = lineCache.get(name);
  if (!line) {
    const { kind, waypoints } = LINE_DEFINITIONS[name];
    const positions = tracePath(waypoints, SHAPES[kind], 97 * LINE_NAMES.indexOf(name));
    const groundM = positions.map(([x, y]) => getElevationM(x, y));
    const hasEvenGrade = isLift(kind) || kind === 'road';
    line = { name, kind, positions, elevationsM: smoothValues(groundM, hasEvenGrade ? 200 : 12) };
    lineCache.set(name, line);
  }
  return line;
}

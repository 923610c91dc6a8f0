import simplify from 'simplify-js';
import type { Point } from '@bikeskilog/core/tiles';
import type { NamedPlace } from './decodeTile';
import { createSquare, interpolatePoint, isOverlapping, mergeBounds, type Bounds } from './geometry';
import { LABEL_STYLES } from './labelStyle';
import { getWorldSize } from './viewport';

/** A name at a world position. */
export interface Label extends NamedPlace {
  /** Radians clockwise, within a quarter turn of horizontal. */
  angle?: number;
  /** The length, in world units, of the line that the label follows. */
  maxLength?: number;
}

export interface PlacedLabel {
  label: Label;
  text: string;
  /** The world position of the middle of the text. */
  center: Point;
  /** In points. */
  width: number;
}

const KIND_ORDER = Object.keys(LABEL_STYLES);
const MAX_LABEL_COUNT = 48;
/** In points. */
const OBSTACLE_MARGIN = 2;
const MIN_REPEAT_DISTANCE = 320;
const FIRST_FULL_WIDTH_CODE = 0x2e80;

/** An upper estimate in points, since text cannot be measured before layout. */
function estimateTextWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (let index = 0; index < text.length; index++) ems += text.charCodeAt(index) < FIRST_FULL_WIDTH_CODE ? 0.52 : 1;
  return ems * fontSize;
}

/** The longest section of `lines` that stays within `tolerance` of straight. */
export function findStraightSection(lines: Point[][], tolerance: number) {
  let longest: { center: Point; angle: number; length: number } | null = null;
  for (const line of lines) {
    const corners = simplify(line, tolerance);
    for (let index = 1; index < corners.length; index++) {
      const [from, to] = [corners[index - 1], corners[index]];
      const length = Math.hypot(to.x - from.x, to.y - from.y);
      if (length <= (longest?.length ?? 0)) continue;
      longest = {
        center: interpolatePoint(from, to, 0.5),
        angle: Math.atan((to.y - from.y) / (to.x - from.x)),
        length,
      };
    }
  }
  return longest;
}

const comparePriority = (a: Label, b: Label): number =>
  KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) ||
  a.minZoom - b.minZoom ||
  (b.elevationM ?? b.maxLength ?? 0) - (a.elevationM ?? a.maxLength ?? 0) ||
  a.x - b.x;

/** A row of squares that covers a text at any angle, and the bounds of the row. */
interface Footprint {
  squares: Bounds[];
  bounds: Bounds;
}

function createFootprint(center: Point, angle: number, width: number, height: number, margin: number): Footprint {
  const stepCount = Math.max(1, Math.ceil(width / height) - 1);
  const squares = Array.from({ length: stepCount + 1 }, (_, step) => {
    const distance = (step / stepCount - 0.5) * Math.max(0, width - height);
    const point = { x: center.x + distance * Math.cos(angle), y: center.y + distance * Math.sin(angle) };
    return createSquare(point, height / 2 + margin);
  });
  return { squares, bounds: mergeBounds([{ bounds: squares[0] }, { bounds: squares[stepCount] }]) };
}

const isColliding = (a: Footprint, b: Footprint): boolean =>
  isOverlapping(a.bounds, b.bounds) &&
  a.squares.some((square) => b.squares.some((other) => isOverlapping(square, other)));

interface PlacementOptions {
  zoom: number;
  formatElevation(elevationM: number): string;
  /** Whether something that labels must not cover, such as the track, lies in these world bounds. */
  isObstructed(bounds: Bounds): boolean;
}

/** Places `labels` by priority, each at the first of its offsets that is free. A label with none is left out. */
export function placeLabels(labels: readonly Label[], { zoom, formatElevation, isObstructed }: PlacementOptions) {
  const worldPerPoint = 1 / getWorldSize(zoom);
  const placed: PlacedLabel[] = [];
  const occupied: Footprint[] = [];
  const isRepeated = ({ name, x, y }: Label) =>
    placed.some(
      ({ label }) => label.name === name && Math.hypot(label.x - x, label.y - y) < MIN_REPEAT_DISTANCE * worldPerPoint,
    );

  for (const label of labels.filter(({ minZoom }) => minZoom <= zoom).sort(comparePriority)) {
    if (placed.length === MAX_LABEL_COUNT) break;
    const { name, elevationM, angle = 0, maxLength = Infinity } = label;
    const { fontSize, margin, offsets } = LABEL_STYLES[label.kind];
    const text = elevationM === undefined ? name : `${name} · ${formatElevation(elevationM)}`;
    const width = estimateTextWidth(text, fontSize);
    if (width * worldPerPoint > maxLength || isRepeated(label)) continue;

    for (const offset of offsets) {
      const distance = offset * worldPerPoint;
      const center = { x: label.x - distance * Math.sin(angle), y: label.y + distance * Math.cos(angle) };
      const getFootprint = (padding: number) =>
        createFootprint(center, angle, width * worldPerPoint, fontSize * worldPerPoint, padding * worldPerPoint);
      const footprint = getFootprint(margin);
      if (occupied.some((other) => isColliding(footprint, other))) continue;
      if (isObstructed(footprint.bounds) && getFootprint(OBSTACLE_MARGIN).squares.some(isObstructed)) continue;
      placed.push({ label, text, center, width });
      occupied.push(footprint);
      break;
    }
  }
  return placed;
}

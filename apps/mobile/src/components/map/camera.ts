import { clamp, Easing, withTiming, type SharedValue } from 'react-native-reanimated';
import type { Point } from '@bikeskilog/core/tiles';
import { clampZoom, getWorldSize, snapZoom, zoomAround, type Camera } from '../../lib/map/viewport';

/** The state that changes on every frame. It lives on the UI thread, where the worklets in this file run. */
export interface SharedCamera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
  /** The zoom at which the running animation ends. */
  targetZoom: SharedValue<number>;
  /** The zoom at which cells are drawn. While it differs from `zoom`, their bitmaps are scaled. */
  renderZoom: SharedValue<number>;
  marker: SharedValue<Point | null>;
  isFollowing: SharedValue<boolean>;
}

const MOVE_TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };
const FLING_TIMING = { duration: 540, easing: Easing.out(Easing.cubic) };
/** A cubic ease-out starts at three times its mean speed, so this keeps the finger's speed at release. */
const FLING_TRAVEL_SEC = FLING_TIMING.duration / 3000;
const MIN_FLING_SPEED = 250;
const MAX_FLING_SPEED = 3000;
/** Longer moves jump, because animating them would load every cell on the way. */
const MAX_ANIMATED_ZOOM_CHANGE = 3;
const MAX_ANIMATED_DISTANCE = 800;
/** During a pinch, cells are redrawn when `zoom` is this far from `renderZoom`. */
const MAX_ZOOM_DRIFT = 0.9;

export function readCamera({ x, y, zoom }: SharedCamera): Camera {
  'worklet';
  return { x: x.get(), y: y.get(), zoom: zoom.get() };
}

function setCenter(camera: SharedCamera, center: Point, timing?: typeof MOVE_TIMING): void {
  'worklet';
  const { x, y } = (camera.isFollowing.get() && camera.marker.get()) || center;
  camera.x.set(timing ? withTiming(x, timing) : x);
  camera.y.set(timing ? withTiming(clamp(y, 0, 1), timing) : clamp(y, 0, 1));
}

/** Moves to `target`. While following, only its zoom applies. */
export function moveCamera(camera: SharedCamera, target: Camera): void {
  'worklet';
  const current = readCamera(camera);
  const distance =
    Math.hypot(target.x - current.x, target.y - current.y) * getWorldSize(Math.min(current.zoom, target.zoom));
  const isAnimated =
    distance < MAX_ANIMATED_DISTANCE && Math.abs(target.zoom - current.zoom) < MAX_ANIMATED_ZOOM_CHANGE;
  camera.targetZoom.set(target.zoom);
  setCenter(camera, target, isAnimated ? MOVE_TIMING : undefined);
  if (!isAnimated || target.zoom < camera.renderZoom.get()) camera.renderZoom.set(target.zoom);
  if (!isAnimated) return camera.zoom.set(target.zoom);
  camera.zoom.set(
    withTiming(target.zoom, MOVE_TIMING, (isFinished) => {
      if (isFinished) camera.renderZoom.set(target.zoom);
    }),
  );
}

/** Changes the zoom by `levels` around the world position `focus`, or around the center. */
export function stepZoom(camera: SharedCamera, levels: number, focus?: Point): void {
  'worklet';
  const current = readCamera(camera);
  moveCamera(camera, zoomAround(current, snapZoom(camera.targetZoom.get() + levels), focus ?? current));
}

export function pinchCamera(camera: SharedCamera, scaleChange: number, focus: Point): void {
  'worklet';
  const current = readCamera(camera);
  const next = zoomAround(current, clampZoom(current.zoom + Math.log2(scaleChange)), focus);
  setCenter(camera, next);
  camera.zoom.set(next.zoom);
  if (Math.abs(next.zoom - camera.renderZoom.get()) > MAX_ZOOM_DRIFT) camera.renderZoom.set(next.zoom);
}

export function endPinch(camera: SharedCamera): void {
  'worklet';
  const zoom = snapZoom(camera.zoom.get());
  camera.zoom.set(zoom);
  camera.targetZoom.set(zoom);
  camera.renderZoom.set(zoom);
}

/** Moves the map by `offset` points. */
export function panCamera(camera: SharedCamera, offset: Point, timing?: typeof MOVE_TIMING): void {
  'worklet';
  const { x, y, zoom } = readCamera(camera);
  setCenter(camera, { x: x - offset.x / getWorldSize(zoom), y: y - offset.y / getWorldSize(zoom) }, timing);
}

/** Continues a pan that ended at `velocity`, in points per second. */
export function flingCamera(camera: SharedCamera, velocity: Point): void {
  'worklet';
  const speed = Math.hypot(velocity.x, velocity.y);
  if (speed < MIN_FLING_SPEED) return;
  const travelSec = FLING_TRAVEL_SEC * Math.min(1, MAX_FLING_SPEED / speed);
  panCamera(camera, { x: velocity.x * travelSec, y: velocity.y * travelSec }, FLING_TIMING);
}

export function moveMarker(camera: SharedCamera, position: Point | null): void {
  'worklet';
  camera.marker.set(position);
  if (position && camera.isFollowing.get()) setCenter(camera, position);
}

export function setFollowing(camera: SharedCamera, isFollowing: boolean): void {
  'worklet';
  camera.isFollowing.set(isFollowing);
  const marker = camera.marker.get();
  if (isFollowing && marker) setCenter(camera, marker, MOVE_TIMING);
}

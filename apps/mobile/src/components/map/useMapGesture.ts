import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '@bikeskilog/core/tiles';
import { unprojectViewPoint, type Size } from '../../lib/map/viewport';
import { endPinch, flingCamera, panCamera, pinchCamera, readCamera, stepZoom, type SharedCamera } from './camera';

/** Less than a ScrollView's threshold (8 on Android, 10 on iOS), so a drag that starts on the map moves the map. */
const PAN_THRESHOLD = 5;
const DOUBLE_TAP_DELAY_MS = 250;

interface GestureCallbacks {
  onPan(): void;
  onZoom(): void;
  onTap(worldPosition: Point, zoom: number): void;
}

export function useMapGesture(camera: SharedCamera, size: Size, { onPan, onZoom, onTap }: GestureCallbacks) {
  return useMemo(() => {
    const pan = Gesture.Pan()
      .minDistance(PAN_THRESHOLD)
      .averageTouches(true)
      .onStart(() => {
        camera.isFollowing.set(false);
        scheduleOnRN(onPan);
      })
      .onChange(({ changeX, changeY }) => panCamera(camera, { x: changeX, y: changeY }))
      .onEnd(({ velocityX, velocityY }) => flingCamera(camera, { x: velocityX, y: velocityY }));

    const pinch = Gesture.Pinch()
      .onStart(() => scheduleOnRN(onZoom))
      .onChange(({ scaleChange, focalX, focalY }) =>
        pinchCamera(camera, scaleChange, unprojectViewPoint(readCamera(camera), size, { x: focalX, y: focalY })),
      )
      .onEnd(() => endPinch(camera));

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .onStart(({ x, y }) => {
        stepZoom(camera, 1, unprojectViewPoint(readCamera(camera), size, { x, y }));
        scheduleOnRN(onZoom);
      });

    const tap = Gesture.Tap().onStart(({ x, y }) =>
      scheduleOnRN(onTap, unprojectViewPoint(readCamera(camera), size, { x, y }), camera.zoom.get()),
    );

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [camera, size, onPan, onZoom, onTap]);
}

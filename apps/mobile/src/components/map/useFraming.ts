import { useCallback, useEffect, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import type { Camera } from '../../lib/map/viewport';
import { moveCamera, setFollowing, type SharedCamera } from './camera';

/** The zoom for following a marker: about a kilometer across a phone. */
export const FOLLOW_ZOOM = 15;

interface FramingOptions {
  /** Where the camera rests until the rider moves it. */
  home: Camera;
  /** Identifies what `home` frames. A new value discards the rider's adjustments. */
  subjectKey: string;
  isLive: boolean;
  follow: boolean;
}

/** Keeps the camera at `home` or on the marker, and tracks whether the rider has moved it from there. */
export function useFraming(camera: SharedCamera, { home: { x, y, zoom }, subjectKey, isLive, follow }: FramingOptions) {
  const [adjustment, setAdjustment] = useState<'none' | 'zoomed' | 'panned'>('none');
  const [framedKey, setFramedKey] = useState(subjectKey);
  if (framedKey !== subjectKey) {
    setFramedKey(subjectKey);
    setAdjustment('none');
  }
  const isAdjusted = adjustment !== 'none';
  const isPanned = adjustment === 'panned';

  useEffect(() => scheduleOnUI(setFollowing, camera, isLive ? !isPanned : follow), [camera, isLive, isPanned, follow]);

  useEffect(() => {
    if (!isAdjusted) scheduleOnUI(moveCamera, camera, { x, y, zoom: follow ? Math.max(zoom, FOLLOW_ZOOM) : zoom });
  }, [camera, isAdjusted, follow, x, y, zoom]);

  return {
    isAdjusted,
    markPanned: useCallback(() => setAdjustment('panned'), []),
    markZoomed: useCallback(() => setAdjustment((current) => (current === 'none' ? 'zoomed' : current)), []),
    recenter: useCallback(() => setAdjustment('none'), []),
  };
}

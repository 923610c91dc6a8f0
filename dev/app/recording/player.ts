import type { Track, TrackPoint } from '@bikeskilog/core/track';
import { observable } from '@bikeskilog/mobile/src/lib/observable';
import type { Recorder } from '@bikeskilog/mobile/src/lib/recording/recorder';
import { createFix, getStandardPressureHpa } from '../../../test/standIns/locationFixes';
import { devClock, setDevClock } from '../base/clock';
import { remembered } from '../standIns';
import { getAccuracyM, isLocationTaskStarted, pressureHpa } from './location';

const FRAME_MS = 100;
/** Less than the recorder's pressure buffer holds. At `FRAME_MS` it equals 600×. */
const MAX_FRAME_SEC = 60;

export const playbackRate = remembered('playbackRate', 60);
export const isBarometerEnabled = remembered('isBarometerEnabled', true);

export interface PlayOptions {
  /** Delivers every point without waiting between frames. */
  isImmediate?: boolean;
  /** The time of the first point. By default, the dev clock's next second. */
  startSec?: number;
}

const sleep = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Plays a track into the location and barometer stand-ins, and moves the dev clock along with it. */
export function createPlayer(recorder: Pick<Recorder, 'addFixes'>) {
  /** The share played, from 0 to 1, or null when idle. */
  const progress = observable<number | null>(null);
  let playback: AbortController | null = null;

  async function deliverPoints(points: TrackPoint[], hasBarometer: boolean) {
    for (const { t, ele } of points) {
      setDevClock(t * 1000);
      if (hasBarometer && ele !== null) pressureHpa.set(getStandardPressureHpa(ele));
    }
    const accuracyM = getAccuracyM();
    if (points.length === 0 || accuracyM === null || !isLocationTaskStarted.get()) return;
    await recorder.addFixes(points.map((point) => createFix(point, accuracyM)));
  }

  function stopPlayback() {
    playback?.abort();
    progress.set(null);
  }

  /** Resolves with the time given to the last point. */
  async function playTrack({ points, altitudeSource }: Track, options: PlayOptions = {}): Promise<number> {
    const { isImmediate = false, startSec = Math.round(devClock.now() / 1000) + 1 } = options;
    stopPlayback();
    playback = new AbortController();
    const { signal } = playback;
    const remaining = points.map((point) => ({ ...point, t: point.t - points[0].t + startSec }));
    const endSec = remaining[remaining.length - 1].t;

    let playedUntilSec = startSec;
    while (remaining.length > 0 && !signal.aborted) {
      progress.set(1 - remaining.length / points.length);
      const futureIndex = remaining.findIndex(({ t }) => t > playedUntilSec);
      const duePoints = remaining.splice(0, futureIndex < 0 ? remaining.length : futureIndex);
      setDevClock(Math.min(playedUntilSec, endSec) * 1000);
      await deliverPoints(duePoints, altitudeSource === 'barometer' && isBarometerEnabled.get());
      if (!isImmediate) await sleep(FRAME_MS);
      playedUntilSec += isImmediate ? MAX_FRAME_SEC : (playbackRate.get() * FRAME_MS) / 1000;
    }
    if (!signal.aborted) progress.set(null);
    return endSec;
  }

  return { progress, playTrack, stopPlayback };
}
export type Player = ReturnType<typeof createPlayer>;

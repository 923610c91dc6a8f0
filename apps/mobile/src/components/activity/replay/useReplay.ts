import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { observable } from '../../../lib/observable';
import { startFrameLoop } from '../../../lib/replay/frameLoop';
import { advanceIndex, type Timeline } from '../../../lib/replay/timeline';

/** Multiples of real time. */
export const REPLAY_SPEEDS = [1, 4, 16] as const;
type ReplaySpeed = (typeof REPLAY_SPEEDS)[number];

/**
 * Replay state for `timeline`, which is null until the track has loaded. The position is in the `cursor` observable
 * and not in React state, so that a frame does not render the screen.
 */
export function useReplay(timeline: Timeline | null) {
  const [cursor] = useState(() => observable<number | null>(null));
  const [isPlaying, setPlaying] = useState(false);
  const [isScrubbing, setScrubbing] = useState(false);
  const [isFollowing, setFollowing] = useState(false);
  const [speed, setSpeed] = useState<ReplaySpeed>(16);

  useEffect(() => {
    if (!timeline || !isPlaying || isScrubbing) return;
    return startFrameLoop((elapsedSec) => {
      const index = cursor.get();
      if (index === null || index >= timeline.lastIdx) setPlaying(false);
      else cursor.set(advanceIndex(timeline, index, elapsedSec * speed));
    });
  }, [timeline, cursor, isPlaying, isScrubbing, speed]);

  // A trim can leave the cursor outside the kept range.
  useEffect(() => cursor.set(null), [cursor, timeline?.firstIdx, timeline?.lastIdx]);

  // Leaving the screen or the app pauses the replay.
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') setPlaying(false);
      });
      return () => {
        subscription.remove();
        setPlaying(false);
      };
    }, []),
  );

  return {
    cursor,
    isPlaying,
    isFollowing,
    speed,
    setSpeed,
    setFollowing,
    setScrubbing,

    /** Resumes at the cursor, or starts at `startIndex` if the cursor is unset or at the end. */
    play(startIndex: number) {
      const index = cursor.get();
      if (index === null || index === timeline?.lastIdx) cursor.set(startIndex);
      setPlaying(true);
    },

    pause: () => setPlaying(false),

    reset() {
      setPlaying(false);
      setFollowing(false);
      cursor.set(null);
    },
  };
}

export type Replay = ReturnType<typeof useReplay>;

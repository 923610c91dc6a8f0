import { useEffect, useState } from 'react';
import type { Track } from '@bikeskilog/core/track';
import { ApiError } from '../../api/client';
import { useAccount, useAppSelector } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';

export interface TrackState {
  /** `unreachable` means that the track is not stored locally and the server did not respond. */
  status: 'absent' | 'loading' | 'loaded' | 'unreachable' | 'failed';
  track: Track | null;
  retry(): void;
}

type LoadResult = Omit<TrackState, 'retry'> & { trackRef: string; attempt: number };

/** Loads the track named by `trackRef`. A failed load is retried whenever the network state changes. */
export function useTrack(trackRef: string | null): TrackState {
  const { tracks } = useAccount();
  const { crashes } = useServices();
  const isOnline = useAppSelector((state) => state.sync.online);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState<LoadResult | null>(null);
  const currentResult = result?.trackRef === trackRef && result.attempt === attempt ? result : null;
  const isLoaded = currentResult?.status === 'loaded';

  useEffect(() => {
    if (trackRef === null || isLoaded) return;
    let isCancelled = false;
    tracks.load(trackRef).then(
      (track) => {
        if (!isCancelled) setResult({ trackRef, attempt, status: 'loaded', track });
      },
      (error: unknown) => {
        if (!(error instanceof ApiError)) crashes.report(error, 'track');
        const status = error instanceof ApiError && error.status === 0 ? 'unreachable' : 'failed';
        if (!isCancelled) setResult({ trackRef, attempt, status, track: null });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [tracks, crashes, trackRef, attempt, isLoaded, isOnline]);

  return {
    status: trackRef === null ? 'absent' : (currentResult?.status ?? 'loading'),
    track: currentResult?.track ?? null,
    retry: () => setAttempt(attempt + 1),
  };
}

import { useEffect, useState } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { makeProgressMonotonic } from '../../lib/recording/monotonicProgress';
import type { RecordingProgress } from '../../lib/recording/recording';

/** The signed-in account's recording. It changes with commands and errors, not with each fix. */
export function useRecorderState() {
  const { user } = useAccount();
  const { userId, header, ...errors } = useObservable(useServices().recorder.state);
  const isLoaded = userId === user.id;
  return { isLoaded, header: isLoaded ? header : null, ...errors };
}

/**
 * The latest totals and track. Updates stop while `isVisible` is false or the app is in the background, so that a
 * locked phone only stores fixes. After Save or Discard it keeps the last value.
 */
export function useRecordingProgress(isVisible = true): RecordingProgress | null {
  const { progress } = useServices().recorder;
  const isSubscribed = useIsAppActive() && isVisible;
  const [latest, setLatest] = useState(progress.get);

  useEffect(() => {
    if (!isSubscribed) return;
    function readProgress() {
      const current = progress.get();
      if (current) setLatest((previous) => makeProgressMonotonic(previous, current));
    }
    readProgress();
    return progress.subscribe(readProgress);
  }, [progress, isSubscribed]);

  return latest;
}

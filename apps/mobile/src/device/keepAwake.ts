import type * as KeepAwake from 'expo-keep-awake';
import type { RecordingServices } from '../lib/services/recording';

const LOCK_TAG = 'recording';

/** On Android both calls reject once the activity is destroyed, when there is no screen to keep on. */
export function createKeepAwake(
  keepAwake: Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>,
): RecordingServices['keepScreenAwake'] {
  return () => {
    keepAwake.activateKeepAwakeAsync(LOCK_TAG).catch(() => undefined);
    return () => void keepAwake.deactivateKeepAwake(LOCK_TAG).catch(() => undefined);
  };
}

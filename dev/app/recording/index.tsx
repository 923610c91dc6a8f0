import { observable } from '@bikeskilog/mobile/src/lib/observable';
import { createRecorder } from '@bikeskilog/mobile/src/lib/recording/recorder';
import type { BaseServices, KeyValueStorage } from '@bikeskilog/mobile/src/lib/services/base';
import type { HapticEvent, RecordingServices } from '@bikeskilog/mobile/src/lib/services/recording';
import { clockShiftMs } from '../base/clock';
import type { StandIns } from '../standIns';
import { devBarometer, devLocation, isLocationTaskStarted, setLocationAccess, settingsOpenCount } from './location';
import { createPlayer } from './player';
import { RecordingPanel } from './RecordingPanel';
import { hasSyncedAccount, scheduleRecordings } from './scheduledRecorder';

export function createRecordingStandIns(base: BaseServices): StandIns<RecordingServices> {
  const isStorageFull = observable(false);
  const hapticEvents: HapticEvent[] = [];
  let wakeLockCount = 0;

  const storage: KeyValueStorage = {
    ...base.storage,
    setItem: (key, value) =>
      isStorageFull.get() ? Promise.reject(new Error('database or disk is full')) : base.storage.setItem(key, value),
  };
  const recorder = createRecorder({ ...base, storage, location: devLocation, barometer: devBarometer });
  const player = createPlayer(recorder);
  recorder.state.subscribe(() => {
    const status = recorder.state.get().header?.status;
    if (status !== 'recording' && status !== 'paused') player.stopPlayback();
  });

  return {
    services: {
      recorder: scheduleRecordings(recorder),
      location: devLocation,
      playHaptic: (event) => void hapticEvents.push(event),
      keepScreenAwake() {
        wakeLockCount++;
        return () => void wakeLockCount--;
      },
    },
    controls: {
      hasSyncedAccount,
      playTrack: player.playTrack,
      setLocationAccess,
      setRecordingStorageFull: isStorageFull.set,
      advanceClock: (durationMs: number) => clockShiftMs.set(clockShiftMs.get() + durationMs),
      getRecordingDeviceState: () => ({
        isLocationTaskStarted: isLocationTaskStarted.get(),
        isScreenKeptAwake: wakeLockCount > 0,
        settingsOpenCount: settingsOpenCount.get(),
        hapticEvents,
      }),
    },
    panel: <RecordingPanel player={player} recorder={recorder} />,
  };
}

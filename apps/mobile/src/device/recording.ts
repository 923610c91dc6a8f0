import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Barometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { createRecorder } from '../lib/recording/recorder';
import type { BaseServices } from '../lib/services/base';
import type { RecordingServices } from '../lib/services/recording';
import { createBarometerService } from './barometer';
import { createHapticPlayer } from './haptics';
import { createKeepAwake } from './keepAwake';
import { createLocationService } from './location';

export function createRecordingServices(base: BaseServices): RecordingServices {
  const location = createLocationService(Location, Linking, Platform.OS);
  return {
    recorder: createRecorder({ ...base, location, barometer: createBarometerService(Barometer) }),
    location,
    playHaptic: createHapticPlayer(Haptics),
    keepScreenAwake: createKeepAwake(KeepAwake),
  };
}

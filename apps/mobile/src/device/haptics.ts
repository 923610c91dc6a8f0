import type * as Haptics from 'expo-haptics';
import type { HapticEvent, RecordingServices } from '../lib/services/recording';

type HapticsModule = Pick<
  typeof Haptics,
  'impactAsync' | 'notificationAsync' | 'ImpactFeedbackStyle' | 'NotificationFeedbackType'
>;

/** The three patterns can be told apart through a glove. A phone without haptics rejects, which is ignored. */
export function createHapticPlayer(haptics: HapticsModule): RecordingServices['playHaptic'] {
  const patterns: Record<HapticEvent, () => Promise<void>> = {
    start: () => haptics.notificationAsync(haptics.NotificationFeedbackType.Success),
    pause: () => haptics.impactAsync(haptics.ImpactFeedbackStyle.Heavy),
    stop: () => haptics.notificationAsync(haptics.NotificationFeedbackType.Warning),
  };
  return (event) => void patterns[event]().catch(() => undefined);
}

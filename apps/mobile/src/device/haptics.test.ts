import { expect, test } from 'vitest';
import { createHapticPlayer } from './haptics';

test('start, pause and stop have different patterns', () => {
  const patterns = [];
  const playHaptic = createHapticPlayer({
    ImpactFeedbackStyle: { Heavy: 'heavy' },
    NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
    impactAsync: async (style) => void patterns.push(style),
    notificationAsync: async (type) => void patterns.push(type),
  });
  for (const event of ['start', 'pause', 'stop']) playHaptic(event);
  expect(patterns).toEqual(['success', 'heavy', 'warning']);
});

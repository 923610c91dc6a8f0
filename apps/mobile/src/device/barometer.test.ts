import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createBarometerService } from './barometer';

function createService(isAvailable) {
  const listeners = new Set();
  const service = createBarometerService({
    isAvailableAsync: async () => isAvailable,
    setUpdateInterval: vi.fn(),
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  return { service, listeners };
}

test('the listener receives the pressure', async () => {
  const { service, listeners } = createService(true);
  const onPressure = vi.fn();
  service.watchPressure(onPressure);
  await setImmediate();
  listeners.forEach((listener) => listener({ pressure: 871.3, relativeAltitude: 0, timestamp: 12 }));
  expect(onPressure).toHaveBeenCalledWith(871.3);
});

test('a phone without the sensor is not subscribed to', async () => {
  const { service, listeners } = createService(false);
  service.watchPressure(vi.fn());
  await setImmediate();
  expect(listeners.size).toBe(0);
});

test('a subscription that is cancelled before it has started is still removed', async () => {
  const { service, listeners } = createService(true);
  const unsubscribe = service.watchPressure(vi.fn());
  unsubscribe();
  await setImmediate();
  expect(listeners.size).toBe(0);
});

import { expect, test, vi } from 'vitest';
import { defineLocationTask, toLocationFix } from './locationTask';

const COORDS = { latitude: 46.1, longitude: 7.2, altitude: 1250.2, accuracy: 5, altitudeAccuracy: 4, speed: 3.1 };
const createLocation = (coords = {}) => ({ timestamp: 1_790_000_000_000, coords: { ...COORDS, ...coords } });

function defineTaskExecutor(addFixes) {
  const taskManager = { defineTask: vi.fn() };
  defineLocationTask(taskManager, { addFixes }, 'ios');
  return taskManager.defineTask.mock.calls[0][1];
}

test('the task passes its locations to the recorder', async () => {
  const addFixes = vi.fn();
  await defineTaskExecutor(addFixes)({ data: { locations: [createLocation()] }, error: null });
  expect(addFixes).toHaveBeenCalledWith([
    { timestampMs: 1_790_000_000_000, lat: 46.1, lon: 7.2, accuracyM: 5, altitudeM: 1250.2, speedMps: 3.1 },
  ]);
});

test('the task finishes only after the fixes are stored', async () => {
  let isStored = false;
  const executeTask = defineTaskExecutor(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    isStored = true;
  });
  await executeTask({ data: { locations: [createLocation()] }, error: null });
  expect(isStored).toBe(true);
});

test('an error event stores nothing', async () => {
  const addFixes = vi.fn();
  await defineTaskExecutor(addFixes)({ data: null, error: { code: 0, message: 'kCLErrorDomain' } });
  expect(addFixes).not.toHaveBeenCalled();
});

test.each([
  ['ios', { speed: -1 }, { speedMps: null }],
  ['ios', { altitudeAccuracy: -1 }, { altitudeM: null }],
  ['ios', { accuracy: -1 }, { accuracyM: Infinity }],
  ['ios', { altitude: 0 }, { altitudeM: 0 }],
  ['android', { speed: 0 }, { speedMps: null }],
  ['android', { altitude: 0, altitudeAccuracy: 0 }, { altitudeM: null }],
  ['android', { altitudeAccuracy: null }, { altitudeM: 1250.2 }],
  ['android', { altitudeAccuracy: 100 }, { altitudeM: null }],
])('on %s, %j becomes %j', (platform, coords, expected) => {
  expect(toLocationFix(createLocation(coords), platform)).toMatchObject(expected);
});

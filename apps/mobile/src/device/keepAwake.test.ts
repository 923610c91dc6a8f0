import { expect, test } from 'vitest';
import { createKeepAwake } from './keepAwake';

test('the lock is held until it is released', () => {
  const tags = new Set();
  const keepScreenAwake = createKeepAwake({
    activateKeepAwakeAsync: async (tag) => void tags.add(tag),
    deactivateKeepAwake: async (tag) => void tags.delete(tag),
  });
  const releaseLock = keepScreenAwake();
  expect(tags.size).toBe(1);
  releaseLock();
  expect(tags.size).toBe(0);
});

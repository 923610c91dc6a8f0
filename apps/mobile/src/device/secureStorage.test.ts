import { expect, test, vi } from 'vitest';
import { createSecureStorage } from './secureStorage';

test('a value is stored so that it can be read while the phone is locked', async () => {
  const secureStore = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: vi.fn() };
  await createSecureStorage(secureStore).setItem('session', 'token');
  expect(secureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', { keychainAccessible: 1 });
});

import type * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from '../lib/services/base';

type SecureStoreModule = Pick<
  typeof SecureStore,
  'getItemAsync' | 'setItemAsync' | 'deleteItemAsync' | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
>;

export function createSecureStorage(store: SecureStoreModule): SecureStorage {
  // The default cannot be read while an iPhone is locked, which it is for most of a ride.
  const options = { keychainAccessible: store.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => store.getItemAsync(key, options),
    setItem: (key, value) => store.setItemAsync(key, value, options),
    removeItem: (key) => store.deleteItemAsync(key, options),
  };
}

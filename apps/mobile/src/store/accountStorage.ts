import type { BaseServices, FileStorage, KeyValueStorage } from '../lib/services/base';

/** The version that every value and file on the phone carries. */
export const PHONE_STORAGE_VERSION = 1;

export interface AccountStorage {
  storage: KeyValueStorage;
  files: FileStorage;
}

/** A view of the phone's storage that holds one account's keys and files, and can reach no other's. */
export function accountStorage(
  { storage, files }: Pick<BaseServices, 'storage' | 'files'>,
  userId: string,
): AccountStorage {
  const prefix = `accounts/${userId}/`;
  const outer = (name: string) => (prefix + name).replace(/\/$/, '');
  const inner = (key: string) => key.slice(prefix.length);
  return {
    storage: {
      getItem: (key) => storage.getItem(outer(key)),
      setItem: (key, value) => storage.setItem(outer(key), value),
      getAllKeys: async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(inner),
      // AsyncStorage refuses an empty list of keys.
      multiGet: async (keys) =>
        keys.length === 0
          ? []
          : (await storage.multiGet(keys.map(outer))).map(([key, value]) => [inner(key), value] as const),
      multiRemove: async (keys) => (keys.length === 0 ? undefined : storage.multiRemove(keys.map(outer))),
    },
    files: {
      readText: (name) => files.readText(outer(name)),
      readBytes: (name) => files.readBytes(outer(name)),
      getUri: (name) => files.getUri(outer(name)),
      write: (name, content) => files.write(outer(name), content),
      remove: (name) => files.remove(outer(name)),
      list: (folder) => files.list(outer(folder)),
    },
  };
}

/** Keeps unreadable data where a later version can rescue it. */
export function setAside(files: FileStorage, name: string, content: string | Uint8Array): Promise<void> {
  return files.write(`unreadable/${Date.now()}-${name.replaceAll('/', '-')}`, content);
}

export async function eraseAccountStorage({ storage, files }: AccountStorage): Promise<void> {
  await storage.multiRemove(await storage.getAllKeys());
  await files.remove('');
}

import type { FileStorage, KeyValueStorage, SecureStorage } from '@bikeskilog/mobile/src/lib/services/base';

/** Called before each change to storage. Throwing makes that change fail. */
export type BeforeWrite = (name: string, bytes: number) => void | Promise<void>;

export function memoryStorage(
  values = new Map<string, string>(),
  beforeWrite?: BeforeWrite,
): KeyValueStorage & SecureStorage {
  async function multiRemove(keys: readonly string[]) {
    await beforeWrite?.(keys[0], 0);
    for (const key of keys) values.delete(key);
  }
  return {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove,
    removeItem: (key) => multiRemove([key]),
    async setItem(key, value) {
      await beforeWrite?.(key, value.length);
      values.set(key, value);
    },
  };
}

export function memoryFiles(files = new Map<string, Uint8Array>(), beforeWrite?: BeforeWrite): FileStorage {
  const inside = (folder: string) => [...files.keys()].filter((name) => name.startsWith(`${folder}/`));
  return {
    readBytes: async (name) => files.get(name) ?? null,
    readText: async (name) => (files.has(name) ? new TextDecoder().decode(files.get(name)) : null),
    getUri: async (name) => (files.has(name) ? `memory:${name}` : null),
    list: async (folder) =>
      inside(folder)
        .map((name) => name.slice(folder.length + 1))
        .filter((name) => !name.includes('/')),
    async write(name, content) {
      await beforeWrite?.(name, content.length);
      files.set(name, typeof content === 'string' ? new TextEncoder().encode(content) : content);
    },
    async remove(name) {
      await beforeWrite?.(name, 0);
      for (const entry of [name, ...inside(name)]) files.delete(entry);
    },
  };
}

import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FileStorage, KeyValueStorage, SecureStorage } from '@bikeskilog/mobile/src/lib/services/base';

export function localKeyValues(prefix: string): KeyValueStorage & SecureStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
    multiGet: async (names) => names.map((key) => [key, localStorage.getItem(prefix + key)]),
    multiRemove: async (names) => names.forEach((key) => localStorage.removeItem(prefix + key)),
  };
}

export function indexedDbFiles(): FileStorage {
  const store = createStore('documents', 'files');
  const readBytes = async (name: string) => (await get<Uint8Array>(name, store)) ?? null;
  const inside = async (folder: string) => (await keys<string>(store)).filter((name) => name.startsWith(`${folder}/`));
  return {
    readBytes,
    readText: (name) => readBytes(name).then((bytes) => bytes && new TextDecoder().decode(bytes)),
    getUri: (name) => readBytes(name).then((bytes) => bytes && URL.createObjectURL(new Blob([bytes as BlobPart]))),
    write: (name, content) =>
      set(name, typeof content === 'string' ? new TextEncoder().encode(content) : content, store),
    remove: async (name) => delMany([name, ...(await inside(name))], store),
    list: async (folder) =>
      (await inside(folder)).map((name) => name.slice(folder.length + 1)).filter((name) => !name.includes('/')),
  };
}

import type * as ExpoFileSystem from 'expo-file-system';
import { inTurn } from '../lib/inTurn';
import type { FileStorage } from '../lib/services/base';

export type FileSystemModule = Pick<typeof ExpoFileSystem, 'File' | 'Directory' | 'Paths'>;

/**
 * The library replaces a file by deleting it and then moving the new one in. So a write goes to `.part`, is renamed
 * to `.whole` once complete, and only then replaces the file. If a crash falls in between, `.whole` is read instead.
 */
export function createFileStorage({ File, Directory, Paths }: FileSystemModule): FileStorage {
  const turn = inTurn();
  const fileAt = (name: string) => new File(Paths.document, name);
  const existing = (name: string) => [fileAt(name), fileAt(`${name}.whole`)].find((file) => file.exists);

  return {
    readText: (name) => turn(async () => (await existing(name)?.text()) ?? null),
    readBytes: (name) => turn(async () => (await existing(name)?.bytes()) ?? null),
    getUri: (name) => turn(async () => existing(name)?.uri ?? null),

    write: (name, content) =>
      turn(async () => {
        const file = fileAt(`${name}.part`);
        file.create({ intermediates: true, overwrite: true });
        file.write(content);
        await file.move(fileAt(`${name}.whole`), { overwrite: true });
        await file.move(fileAt(name), { overwrite: true });
      }),

    remove: (name) =>
      turn(async () => {
        for (const entry of [fileAt(`${name}.whole`), fileAt(name), new Directory(Paths.document, name)]) {
          if (entry.exists) entry.delete();
        }
      }),

    list: (folder) =>
      turn(async () => {
        const directory = new Directory(Paths.document, folder);
        const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
        return [...new Set(files.flatMap(({ name }) => (name.endsWith('.part') ? [] : name.replace(/\.whole$/, ''))))];
      }),
  };
}

import { expect, test } from 'vitest';
import { createFileStorage } from './files';

/** Models expo-file-system: a write is not atomic, and a move deletes its target first. `onStep` runs between steps. */
function createFakeFileSystem(contents = new Map(), onStep = () => {}) {
  class File {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return contents.has(this.uri);
    }
    async text() {
      return contents.get(this.uri);
    }
    create() {
      onStep();
      contents.set(this.uri, '');
    }
    write(content) {
      contents.set(this.uri, content.slice(0, 1));
      onStep();
      contents.set(this.uri, content);
    }
    delete() {
      onStep();
      contents.delete(this.uri);
    }
    async move(target) {
      target.delete();
      onStep();
      contents.set(target.uri, contents.get(this.uri));
      contents.delete(this.uri);
      this.uri = target.uri;
    }
  }
  class Directory {
    exists = true;
    constructor(...segments) {
      this.uri = `${segments.join('/')}/`;
    }
    list() {
      return [...contents.keys()].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
    }
  }
  return { File, Directory, Paths: { document: 'documents' } };
}

/** Overwrites "old" with "new" in a process that is killed at `crashStep`, and returns the next process's storage. */
async function crashDuringWrite(crashStep) {
  const contents = new Map([['documents/records/gear', 'old']]);
  let stepCount = 0;
  const crashingFileSystem = createFakeFileSystem(contents, () => {
    if (++stepCount === crashStep) throw new Error('killed');
  });
  await expect(createFileStorage(crashingFileSystem).write('records/gear', 'new')).rejects.toThrow('killed');
  return createFileStorage(createFakeFileSystem(contents));
}

const CRASH_STEPS = [1, 2, 3, 4, 5, 6];

test.each(CRASH_STEPS)('a crash at step %i leaves the old or the new content', async (crashStep) => {
  const storage = await crashDuringWrite(crashStep);
  expect(['old', 'new']).toContain(await storage.readText('records/gear'));
});

test.each(CRASH_STEPS)('a crash at step %i leaves no temporary name in the listing', async (crashStep) => {
  expect(await (await crashDuringWrite(crashStep)).list('records')).toEqual(['gear']);
});

test('concurrent writes are applied in call order', async () => {
  const storage = createFileStorage(createFakeFileSystem());
  await Promise.all([storage.write('gear', 'first'), storage.write('gear', 'second')]);
  expect(await storage.readText('gear')).toBe('second');
});

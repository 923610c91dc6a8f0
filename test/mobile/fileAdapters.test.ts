import { posix } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { createFileDownloader, createFilePicker } from '@bikeskilog/mobile/src/device/fileTransfer';
import { createShare } from '@bikeskilog/mobile/src/device/share';

/** What expo-file-system escapes when it joins a path segment. */
const ESCAPED_IN_SEGMENT = /[%\\ ?#]/g;
/** What `java.net.URI`, through which Android opens every file, rejects in a path. */
const ILLEGAL_IN_JAVA_URI = /[ "<>[\\\]^`{|}]/;

/** Models expo-file-system on Android, and a share sheet. `contents` is keyed by decoded path. */
function createDevice(response = { status: 200, body: 'zip' }) {
  const contents = new Map();
  const requests = [];
  const sharedFiles = [];

  function joinUri([base, ...segments]) {
    const url = new URL(base.uri ?? base);
    const escaped = segments.map((segment) => segment.replace(ESCAPED_IN_SEGMENT, encodeURIComponent));
    url.pathname = posix.join(url.pathname, ...escaped);
    return url.href;
  }

  function toPath(uri) {
    if (ILLEGAL_IN_JAVA_URI.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
    return decodeURIComponent(new URL(uri).pathname);
  }

  class Directory {
    constructor(...parts) {
      this.uri = joinUri(parts).replace(/\/?$/, '/');
    }
  }

  class File {
    constructor(...parts) {
      this.uri = joinUri(parts);
    }
    get exists() {
      return contents.has(toPath(this.uri));
    }
    get size() {
      return contents.get(toPath(this.uri)).length;
    }
    create({ overwrite }) {
      if (this.exists && !overwrite) throw new Error('The file already exists');
      this.write('');
    }
    write(content) {
      contents.set(toPath(this.uri), content);
    }
    delete() {
      if (!contents.delete(toPath(this.uri))) throw new Error('The file does not exist');
    }
    async upload(url, { headers, signal, onProgress }) {
      signal?.throwIfAborted();
      requests.push({ url, headers, body: contents.get(toPath(this.uri)) });
      onProgress({ bytesSent: this.size, totalBytes: this.size });
      return response;
    }
    static async downloadFileAsync(url, file, { headers, signal, idempotent, onProgress }) {
      signal?.throwIfAborted();
      requests.push({ url, headers });
      file.create({ overwrite: idempotent });
      file.write(response.body);
      onProgress({ bytesWritten: file.size, totalBytes: -1 });
      return file;
    }
  }

  async function shareAsync(uri, { mimeType }) {
    sharedFiles.push({ name: posix.basename(toPath(uri)), mimeType, content: contents.get(toPath(uri)) });
  }

  const fileSystem = { File, Directory, Paths: { cache: new Directory('file:///cache') } };
  return { fileSystem, sharing: { shareAsync }, contents, requests, sharedFiles };
}

const createRequest = (overrides?) => ({
  uri: 'https://api.example.com/transfer',
  headers: { Authorization: 'Bearer token' },
  signal: new AbortController().signal,
  onProgress: vi.fn(),
  ...overrides,
});

describe('share', () => {
  const GPX_FILE = { name: 'Ride.gpx', mimeType: 'application/gpx+xml', content: '<gpx/>' };

  test.each(['Trail bike', 'Enduro [2024]', 'Up^Down {x}', 'No #1, 100%', 'Vélo d’été 🚲'])(
    'a file named "%s" keeps its name and content',
    async (title) => {
      const { fileSystem, sharing, sharedFiles } = createDevice();
      const file = { ...GPX_FILE, name: `${title}.gpx` };
      await createShare(fileSystem, sharing)(file);
      expect(sharedFiles).toEqual([file]);
    },
  );

  test('a second export under one name replaces the first', async () => {
    const { fileSystem, sharing, sharedFiles } = createDevice();
    const share = createShare(fileSystem, sharing);
    await share(GPX_FILE);
    await share({ ...GPX_FILE, content: 'second' });
    expect(sharedFiles[1].content).toBe('second');
  });
});

describe('pickFiles', () => {
  async function pickFile({ fileSystem, contents }) {
    contents.set('/cache/DocumentPicker/3f2a.fit', 'fit data');
    const assets = [{ name: 'Morning ride.fit', uri: 'file:///cache/DocumentPicker/3f2a.fit' }];
    const [file] = await createFilePicker({ getDocumentAsync: async () => ({ assets }) }, fileSystem)();
    return file;
  }

  test('cancelling gives no files', async () => {
    const documentPicker = { getDocumentAsync: async () => ({ canceled: true, assets: null }) };
    expect(await createFilePicker(documentPicker, createDevice().fileSystem)()).toEqual([]);
  });

  test('a file has its original name and the size of its copy', async () => {
    expect(await pickFile(createDevice())).toMatchObject({ name: 'Morning ride.fit', sizeBytes: 8 });
  });

  test('an upload sends the file as the body, with the token', async () => {
    const device = createDevice();
    const request = createRequest();
    await (await pickFile(device)).upload(request);
    const headers = { ...request.headers, 'Content-Type': 'application/octet-stream' };
    expect(device.requests).toEqual([{ url: request.uri, headers, body: 'fit data' }]);
  });

  test('an upload reports the bytes sent', async () => {
    const request = createRequest();
    await (await pickFile(createDevice())).upload(request);
    expect(request.onProgress).toHaveBeenLastCalledWith(8);
  });

  test('a refused upload resolves with the server’s response', async () => {
    const file = await pickFile(createDevice({ status: 413, body: 'too large' }));
    const response = await file.upload(createRequest());
    expect([response.status, await response.text()]).toEqual([413, 'too large']);
  });

  test('an aborted upload rejects', async () => {
    const file = await pickFile(createDevice());
    await expect(file.upload(createRequest({ signal: AbortSignal.abort() }))).rejects.toThrow('aborted');
  });

  test('deleteCopy removes the copy and can be repeated', async () => {
    const device = createDevice();
    const file = await pickFile(device);
    file.deleteCopy();
    file.deleteCopy();
    expect(device.contents.size).toBe(0);
  });
});

describe('downloadFile', () => {
  const ZIP_FILE = { name: 'rides.zip', mimeType: 'application/zip' };
  const downloadZip = ({ fileSystem, sharing }, request = createRequest()) =>
    createFileDownloader(fileSystem, sharing)(request, ZIP_FILE);

  test('the download is shared under its name', async () => {
    const device = createDevice();
    await (await downloadZip(device)).share();
    expect(device.sharedFiles).toEqual([{ ...ZIP_FILE, content: 'zip' }]);
  });

  test('the request carries the token', async () => {
    const device = createDevice();
    await downloadZip(device);
    expect(device.requests[0].headers).toEqual({ Authorization: 'Bearer token' });
  });

  test('a second download replaces the first', async () => {
    const device = createDevice();
    await downloadZip(device);
    await downloadZip(device);
    expect([...device.contents.keys()]).toEqual(['/cache/rides.zip']);
  });

  test('a download reports the bytes written', async () => {
    const request = createRequest();
    await downloadZip(createDevice(), request);
    expect(request.onProgress).toHaveBeenLastCalledWith(3);
  });

  test('an aborted download rejects', async () => {
    await expect(downloadZip(createDevice(), createRequest({ signal: AbortSignal.abort() }))).rejects.toThrow(
      'aborted',
    );
  });
});

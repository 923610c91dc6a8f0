import { fromByteArray } from 'base64-js';
import { ApiError, unreachable, type ApiClient, type RequestOptions } from '../../api/client';
import type { FileStorage } from '../../lib/services/base';
import { trackFile } from '../tracks';
import { createHold } from './dependencies';
import { judge } from './policy';
import type { Queue } from './queue';
import type { Write } from './write';

const WRITE_TIMEOUT_MS = 20_000;

interface Sender {
  api: ApiClient;
  files: FileStorage;
  queue: Queue;
  stopped(): boolean;
  onRefused(write: Write, error: ApiError): void;
}

async function requestBody({ body, trackRef, upload }: Write, files: FileStorage): Promise<RequestOptions> {
  async function stored(name: string) {
    const bytes = await files.readBytes(name);
    if (!bytes) throw new ApiError(410, 'fileMissing', 'Its file is no longer on this phone');
    return bytes;
  }
  if (upload) return { upload: { bytes: await stored(upload.file), mimeType: upload.mimeType } };
  return { json: trackRef ? { ...body, track: fromByteArray(await stored(trackFile(trackRef))) } : body };
}

async function readRevision(response: Response): Promise<number> {
  await response.text();
  const revision = response.headers.get('X-Revision');
  // A hotel's Wi-Fi page can answer 200 too. Only our server sends a revision.
  if (revision === null) throw unreachable();
  return Number(revision);
}

/** Tries one write and records how it went. Resolves with the error if it is to be tried again. */
async function attempt({ api, files, queue, onRefused }: Sender, write: Write): Promise<ApiError | undefined> {
  try {
    const options = { ...(await requestBody(write, files)), timeoutMs: WRITE_TIMEOUT_MS };
    const revision = await api.request(write.method, write.path, options, readRevision);
    await queue.amend(write.seq, { state: 'sent', revision, problem: undefined });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const verdict = judge(write.method, error);
    if (verdict === 'signIn') throw error;
    if (verdict === 'retry') {
      if (error.status > 0) await queue.amend(write.seq, { state: 'pending', problem: error.message });
      return error;
    }
    await queue.amend(write.seq, verdict === 'done' ? { state: 'sent' } : { state: 'failed', problem: error.message });
    if (verdict === 'failed') onRefused(write, error);
  }
}

/**
 * Sends the pending writes in order, uploads only if `withUploads`. Resolves with the error that calls for another
 * try later, if there was one, and rejects on a 401.
 */
export async function sendPending(sender: Sender, withUploads: boolean): Promise<ApiError | undefined> {
  const hold = createHold();
  let setback: ApiError | undefined;
  for (const { seq } of sender.queue.all()) {
    const write = sender.queue.find(seq);
    if (sender.stopped()) break;
    if (!write) continue;
    if (write.state === 'pending' && (withUploads || !write.upload) && !hold.stops(write)) {
      const error = await attempt(sender, write);
      if (error && !write.upload) return error;
      setback ??= error;
    }
    if (sender.queue.find(seq)?.state !== 'sent') hold.add(write);
  }
  return setback;
}

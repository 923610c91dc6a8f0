import { toPhotoId } from '@bikeskilog/core/api';
import { unreachable } from '../../api/client';
import type { Account } from '../../store/account';
import { selectAll } from '../../store/selectors';

const PHOTO_DIRECTORY = 'photos';
const DOWNLOAD_TIMEOUT_MS = 60_000;

export const getPhotoFileName = (photoUrl: string): string => `${PHOTO_DIRECTORY}/${toPhotoId(photoUrl)}.jpg`;

async function readJpeg(response: Response): Promise<Uint8Array> {
  // A captive portal also answers 200, and its page must not be cached as the photo.
  if (response.headers.get('Content-Type') !== 'image/jpeg') throw unreachable();
  const jpeg = new Uint8Array(await response.arrayBuffer());
  // On Android, Expo's fetch resolves with the partial body of an interrupted or aborted response.
  if (jpeg.length < Number(response.headers.get('Content-Length'))) throw unreachable();
  return jpeg;
}

/** Resolves with the URI of the photo's local file, which is downloaded first if this phone lacks it. */
export async function loadPhotoUri({ api, files }: Account, photoUrl: string): Promise<string | null> {
  const fileName = getPhotoFileName(photoUrl);
  const cachedUri = await files.getUri(fileName);
  if (cachedUri) return cachedUri;
  await files.write(fileName, await api.request('GET', photoUrl, { timeoutMs: DOWNLOAD_TIMEOUT_MS }, readJpeg));
  return files.getUri(fileName);
}

/** Removes the photo files that no service record and no queued upload references. */
export async function removeUnusedPhotoFiles({ files, store }: Account): Promise<void> {
  const fileNames = (await files.list(PHOTO_DIRECTORY)).map((name) => `${PHOTO_DIRECTORY}/${name}`);
  const state = store.getState();
  const usedFileNames = new Set([
    ...selectAll.serviceRecords(state).map(({ photoUrl }) => photoUrl && getPhotoFileName(photoUrl)),
    ...state.queue.map(({ upload }) => upload?.file),
  ]);
  for (const fileName of fileNames) if (!usedFileNames.has(fileName)) await files.remove(fileName);
}

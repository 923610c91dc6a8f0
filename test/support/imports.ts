import type { ImportResultsPage } from '@bikeskilog/core/api';
import type { Reply, Rider } from './rider';
import { waitUntil } from './waitUntil';

export function uploadFile(rider: Rider, name: string, content: Uint8Array, timeZone = 'UTC'): Promise<Reply> {
  return rider.post(`/imports?${new URLSearchParams({ name, timeZone })}`, content);
}

/** Waits until no file is pending, and returns the first page of results. */
export async function waitForImports(rider: Rider): Promise<ImportResultsPage> {
  const fetchResults = () => rider.must<ImportResultsPage>('GET', '/imports');
  await waitUntil(async () => !(await fetchResults()).counts.pending);
  return fetchResults();
}

/** Uploads one file and returns the newest result. */
export async function importFile(rider: Rider, name: string, content: Uint8Array, timeZone?: string) {
  const { status } = await uploadFile(rider, name, content, timeZone);
  if (status !== 202) throw new Error(`POST /imports returned status=${status} for name=${name}`);
  return (await waitForImports(rider)).files[0];
}

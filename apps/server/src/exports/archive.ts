import { extname } from 'node:path';
import { eq } from 'drizzle-orm';
import { Zip, type ZipInputFile } from 'fflate';
import type { ExportFormat } from '@bikeskilog/core/export';
import type { Account } from '../account/account';
import { activities, tracks } from '../activities/tables';
import { gear } from '../gear/tables';
import type { WorkerPool } from '../workers/pool';

/** Appends a counter until `name` is not in `usedNames`. Case is ignored, as most file systems ignore it. */
function reserveFileName(name: string, usedNames: Set<string>): string {
  const extension = extname(name);
  let uniqueName = name;
  for (let counter = 2; usedNames.has(uniqueName.toLowerCase()); counter++) {
    uniqueName = `${name.slice(0, -extension.length)} (${counter})${extension}`;
  }
  usedNames.add(uniqueName.toLowerCase());
  return uniqueName;
}

async function findActivityWithTrack(account: Account, activityId: string) {
  const rows = await account.db
    .select({ activity: activities, blob: tracks.blob, gearName: gear.name })
    .from(activities)
    .innerJoin(tracks, eq(tracks.id, activities.trackRef))
    .leftJoin(gear, eq(gear.id, activities.gearId))
    .where(account.owns(activities, eq(activities.id, activityId)));
  return rows.at(0);
}

/** Yields the bytes of a zip. It holds one track at a time and skips activities deleted during the export. */
export async function* streamArchive(
  account: Account,
  workers: WorkerPool,
  activityIds: string[],
  format: ExportFormat,
): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const usedNames = new Set<string>();
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  for (const activityId of activityIds) {
    const row = await findActivityWithTrack(account, activityId);
    if (!row) continue;
    const { name, data, ...header } = await workers.run('createZipEntry', row.activity, row.blob, row.gearName, format);
    const entry: ZipInputFile = { ...header, filename: reserveFileName(name, usedNames) };
    zip.add(entry);
    entry.ondata!(null, data, true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}

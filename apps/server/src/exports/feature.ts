import { pipeline } from 'node:stream/promises';
import { isNotNull } from 'drizzle-orm';
import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { Account } from '../account/account';
import { activities } from '../activities/tables';
import { riderId } from '../auth/sessions';
import type { Context, Feature } from '../context';
import { HttpError, parseInput } from '../http/errors';
import { createRateLimit } from '../http/rateLimit';
import { streamArchive } from './archive';

const EXPORTS_PER_HOUR = 20;
/** fflate does not write Zip64. */
const MAX_ZIP_ENTRY_COUNT = 65_535;

const exportQuery = z.object({ format: z.enum(['fit', 'gpx'], 'Choose fit or gpx').default('fit') });

async function listExportableIds(account: Account): Promise<string[]> {
  const rows = await account.db
    .select({ id: activities.id })
    .from(activities)
    .where(account.owns(activities, isNotNull(activities.trackRef)))
    .orderBy(activities.startAt);
  if (rows.length > MAX_ZIP_ENTRY_COUNT) throw new HttpError(413, 'tooLarge', 'A zip holds at most 65,535 activities');
  return rows.map((row) => row.id);
}

export function createExportsFeature(context: Context): Feature {
  const limitExports = createRateLimit(context, 'export-all', EXPORTS_PER_HOUR, 3600);

  const exportAllActivities: RequestHandler = async (req, res) => {
    const { format } = parseInput(exportQuery, req.query);
    const account = new Account(context.db, riderId(res));
    await limitExports(account.userId);
    const activityIds = await listExportableIds(account);
    res.attachment(`bike-ski-log-${format}.zip`);
    try {
      await pipeline(streamArchive(account, context.workers, activityIds, format), res);
    } catch (error) {
      const isCancelledByClient = (error as NodeJS.ErrnoException).code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!isCancelledByClient) throw error;
    }
  };

  return { routes: Router().get('/export/all', exportAllActivities) };
}

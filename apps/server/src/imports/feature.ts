import { Router, type RequestHandler } from 'express';
import { importResultsQuery, importSportInput, importUploadQuery } from '@bikeskilog/core/api';
import { Account } from '../account/account';
import { riderId } from '../auth/sessions';
import type { Context, Feature } from '../context';
import { parseInput } from '../http/errors';
import { reading, writing } from '../http/handlers';
import { createRateLimit } from '../http/rateLimit';
import { deleteExpiredImportResults, importPendingFiles, resumeImports } from './jobs';
import { clearImportResults, listImportResults, setImportSport } from './results';
import { receiveUpload } from './upload';

const UPLOADS_PER_HOUR = 2000;

export function createImportsFeature(context: Context): Feature {
  const { db } = context;
  const limitUploads = createRateLimit(context, 'import-upload', UPLOADS_PER_HOUR, 3600);

  const uploadFile: RequestHandler = async (req, res) => {
    const query = parseInput(importUploadQuery, req.query);
    await limitUploads(riderId(res));
    res.status(202).json({ fileCount: await receiveUpload(new Account(db, riderId(res)), req, query) });
  };
  const listResults = reading(db, (account, req) =>
    listImportResults(account, parseInput(importResultsQuery, req.query)),
  );
  const setSport = writing(db, (account, req) => setImportSport(account, parseInput(importSportInput, req.body)));

  return {
    routes: Router()
      .post('/imports', uploadFile)
      .get('/imports', listResults)
      .patch('/imports', setSport)
      .delete('/imports', writing(db, clearImportResults)),
    tasks: {
      importPendingFiles: (payload) => importPendingFiles(context, (payload as { userId: string }).userId),
      resumeImports: () => resumeImports(db),
      deleteExpiredImportResults: () => deleteExpiredImportResults(db),
    },
    schedule: [
      { task: 'resumeImports', match: '* * * * *' },
      { task: 'deleteExpiredImportResults', match: '43 * * * *' },
    ],
  };
}

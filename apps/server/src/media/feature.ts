import { randomUUID } from 'node:crypto';
import express, { Router, type RequestHandler } from 'express';
import { MAX_PHOTO_MEGABYTES, photoUploadQuery, toPhotoUrl } from '@bikeskilog/core/api';
import { Account } from '../account/account';
import { riderId } from '../auth/sessions';
import type { Context, Feature } from '../context';
import { parseInput } from '../http/errors';
import { createPreparedWriteHandler } from '../http/handlers';
import { createUserRateLimit } from '../http/rateLimit';
import { createPhotoError, normalizePhoto } from './normalizePhoto';
import { deleteUnattachedPhotos, storePhoto } from './photos';
import { photos } from './tables';

const UPLOADS_PER_MINUTE = 60;

type Handler = RequestHandler<Record<string, string>>;

const parseRawBody = express.raw({ type: () => true, limit: `${MAX_PHOTO_MEGABYTES}mb`, inflate: false });

const readPhotoBody: Handler = (req, res, next) =>
  parseRawBody(req, res, (error?: { status?: number }) =>
    next(error?.status === 413 ? createPhotoError(413, `The photo is larger than ${MAX_PHOTO_MEGABYTES} MB`) : error),
  );

async function parsePhotoUpload({ query, body }: { query: unknown; body: unknown }) {
  const { id = randomUUID() } = parseInput(photoUploadQuery, query);
  return { id, jpeg: await normalizePhoto(body) };
}

export function createMediaFeature(context: Context): Feature {
  const { db } = context;
  const limitUploads = createUserRateLimit(context, 'photoUpload', UPLOADS_PER_MINUTE, 60);

  const uploadPhoto = createPreparedWriteHandler(db, parsePhotoUpload, async (account, { id, jpeg }, res) => {
    await storePhoto(account, id, jpeg);
    res.status(201);
    return { id, url: toPhotoUrl(id) };
  });

  const sendPhoto: Handler = async (req, res) => {
    const { jpeg } = await new Account(db, riderId(res)).get(photos, req.params.id);
    res.type('image/jpeg').send(jpeg);
  };

  return {
    routes: Router().post('/media', limitUploads, readPhotoBody, uploadPhoto).get('/media/:id', sendPhoto),
    tasks: { deleteUnattachedPhotos: () => deleteUnattachedPhotos(db) },
    schedule: [{ task: 'deleteUnattachedPhotos', match: '41 3 * * *' }],
  };
}

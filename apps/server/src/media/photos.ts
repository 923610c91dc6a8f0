import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import { DAY_MS, PHOTO_URL_PREFIX, toPhotoId } from '@bikeskilog/core/api';
import { oneOf, type Account } from '../account/account';
import type { AccountWrite } from '../account/write';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { notFound } from '../http/errors';
import { serviceRecords } from '../serviceRecords/tables';
import { photos } from './tables';

/** A phone can go offline between uploading a photo and attaching it to its record. */
const UNATTACHED_RETENTION_MS = 30 * DAY_MS;

const ownsPhoto = async (account: Account, id: string): Promise<boolean> =>
  (await account.db.$count(photos, account.owns(photos, eq(photos.id, id)))) > 0;

/** Idempotent by `id`: a repeated upload keeps the first content. */
export async function storePhoto(account: AccountWrite, id: string, jpeg: Uint8Array): Promise<void> {
  await account.db.insert(photos).values({ id, userId: account.userId, jpeg, createdAt: now() }).onConflictDoNothing();
  if (!(await ownsPhoto(account, id))) throw notFound('id');
}

export async function checkPhotoOwnership(account: Account, photoUrl: string | null | undefined): Promise<void> {
  if (photoUrl && !(await ownsPhoto(account, toPhotoId(photoUrl)))) throw notFound('photoUrl');
}

const isUnreferenced = (db: Db) =>
  notExists(
    db
      .select({ id: serviceRecords.id })
      .from(serviceRecords)
      .where(
        and(
          eq(serviceRecords.userId, photos.userId),
          eq(serviceRecords.photoUrl, sql`${PHOTO_URL_PREFIX} || ${photos.id}`),
        ),
      ),
  );

/** Deletes the photos that `formerRecords` referenced, unless a stored record still references them. */
export async function deleteDetachedPhotos(
  account: AccountWrite,
  formerRecords: readonly { photoUrl: string | null }[],
): Promise<void> {
  const ids = formerRecords.flatMap(({ photoUrl }) => (photoUrl ? toPhotoId(photoUrl) : []));
  if (ids.length === 0) return;
  await account.db.delete(photos).where(account.owns(photos, oneOf(photos.id, ids), isUnreferenced(account.db)));
}

export async function deleteUnattachedPhotos(db: Db): Promise<void> {
  await db.delete(photos).where(and(lt(photos.createdAt, now(-UNATTACHED_RETENTION_MS)), isUnreferenced(db)));
}

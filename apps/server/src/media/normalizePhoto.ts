import sharp from 'sharp';
import { MAX_PHOTO_EDGE_PX } from '@bikeskilog/core/api';
import { HttpError } from '../http/errors';

/** Bounds the memory that decoding needs, since a small file can declare any dimensions. */
const MAX_MEGAPIXELS = 110;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

export const createPhotoError = (status: 413 | 415, message: string): HttpError =>
  new HttpError(status, status === 413 ? 'tooLarge' : 'unsupportedMedia', message, { fields: { photo: message } });

/** Re-encodes `body` as an upright JPEG of at most `MAX_PHOTO_EDGE_PX` per edge. sharp writes no metadata by default. */
export async function normalizePhoto(body: unknown): Promise<Buffer> {
  const image =
    Buffer.isBuffer(body) && body.length > 0
      ? sharp(body, { failOn: 'truncated', limitInputPixels: false })
      : undefined;
  const metadata = await image?.metadata().catch(() => undefined);
  if (!image || !metadata || !ACCEPTED_FORMATS.includes(metadata.format)) {
    throw createPhotoError(415, 'The file is not a JPEG, PNG or WebP photo');
  }
  if (metadata.width * metadata.height > MAX_MEGAPIXELS * 1e6) {
    throw createPhotoError(413, `The photo has more than ${MAX_MEGAPIXELS} megapixels`);
  }

  try {
    return await image
      .autoOrient()
      .resize(MAX_PHOTO_EDGE_PX, MAX_PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  } catch {
    throw createPhotoError(415, 'The photo is damaged or incomplete');
  }
}

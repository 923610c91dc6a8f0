import { createHash, createHmac, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Enough for a random token, which is too long to guess. */
export const tokenHash = (token: string): string => createHash('sha256').update(token).digest('base64url');

/** For short codes and addresses, which a plain hash would give away to anyone who tried them all. */
export const keyedHash = (key: string, text: string): string =>
  createHmac('sha256', key).update(text).digest('base64url');

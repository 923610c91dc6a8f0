import { createHash, createHmac, timingSafeEqual } from 'node:crypto';
import type { z } from 'zod';
import { WebhookError } from './errors';
import { parseJson } from './json';

/** For webhooks that carry ids and summaries, not tracks. */
export const MAX_NOTIFICATION_BYTES = 256 * 1024;

const hashText = (text: string) => createHash('sha256').update(text).digest();

/** Compares in constant time, whatever the lengths. */
export function isEqualSecret(actual: unknown, expected: string): boolean {
  return typeof actual === 'string' && timingSafeEqual(hashText(actual), hashText(expected));
}

/** Throws unless `signature` is the HMAC-SHA256 of `body`, in hex or base64. */
export function verifySignature(signature: unknown, body: Buffer, secret: string): void {
  const digest = createHmac('sha256', secret).update(body).digest();
  const encodings = [digest.toString('hex'), digest.toString('hex').toUpperCase(), digest.toString('base64')];
  if (!encodings.some((expected) => isEqualSecret(signature, expected))) throw new WebhookError('forged');
}

export function parseWebhookBody<S extends z.ZodType>(schema: S, body: Buffer): z.infer<S> {
  const value = parseJson(schema, body);
  if (value === undefined) throw new WebhookError('malformed');
  return value;
}

import { createHash } from 'node:crypto';
import { z } from 'zod';
import { makeLenient, makeLenientArray, remoteIdField } from '../json';
import type { ActivityReference, WebhookEvent, WebhookRequest } from '../types';
import { parseWebhookBody } from '../webhooks';
import { summarySchema, type Summary } from './activities';

export type GarminReference = ActivityReference &
  (
    | { variant: 'summary' | 'details'; payload: { summary: Summary; samples?: unknown } }
    /** A ping's URL yields summaries or details. A file link's URL yields a FIT, TCX or GPX file. */
    | { variant: 'ping' | 'fileLink'; payload: { url: string } }
    | { variant: 'file'; payload: { base64: string } }
  );

/** One activity arrives once for each summary type, each time under another `summaryId`. */
const idsSchema = z.object({ summaryId: remoteIdField, activityId: makeLenient(remoteIdField) });
const getExternalId = (ids: z.infer<typeof idsSchema>) =>
  ids.activityId ?? ids.summaryId.replace(/-(detail|file)$/, '');

const summaryEntrySchema = idsSchema.extend(summarySchema.shape).transform((summary): GarminReference => ({
  externalId: getExternalId(summary),
  variant: 'summary',
  payload: { summary },
}));

/** The samples are validated during the import, so that the webhook is answered first. */
const detailsEntrySchema = idsSchema
  .extend({ summary: summarySchema, samples: z.unknown().optional() })
  .transform(({ summary, samples, ...ids }): GarminReference => ({
    externalId: getExternalId(ids),
    variant: 'details',
    payload: { summary, samples },
  }));

const fileEntrySchema = idsSchema
  .extend({ callbackURL: z.string() })
  .transform(({ callbackURL: url, ...ids }): GarminReference => ({
    externalId: getExternalId(ids),
    variant: 'fileLink',
    payload: { url },
  }));

/** A ping names no activity, so the hash of its URL identifies it. */
const pingEntrySchema = z.object({ callbackURL: z.string() }).transform(({ callbackURL: url }): GarminReference => ({
  externalId: createHash('sha256').update(url).digest('hex'),
  variant: 'ping',
  payload: { url },
}));

export const pingResponseSchema = makeLenientArray(z.union([detailsEntrySchema, summaryEntrySchema]));

const pushOrPingEntrySchema = z.union([detailsEntrySchema, summaryEntrySchema, pingEntrySchema]);
const entriesSchema = makeLenientArray(z.looseObject({ userId: remoteIdField })).default([]);
const notificationSchema = z.object({
  activities: entriesSchema,
  activityDetails: entriesSchema,
  activityFiles: entriesSchema,
  deregistrations: entriesSchema,
  userPermissionsChange: entriesSchema,
});

function createActivityEvents(entries: z.infer<typeof entriesSchema>, schema: z.ZodType<GarminReference>) {
  return entries.flatMap((entry): WebhookEvent[] => {
    const reference = schema.safeParse(entry).data;
    return reference ? [{ kind: 'activity', providerUserId: entry.userId, reference }] : [];
  });
}

export function parseNotification({ body }: WebhookRequest): WebhookEvent[] {
  const notification = parseWebhookBody(notificationSchema, body);
  return [
    ...createActivityEvents([...notification.activities, ...notification.activityDetails], pushOrPingEntrySchema),
    ...createActivityEvents(notification.activityFiles, fileEntrySchema),
    ...notification.userPermissionsChange.map(({ userId }): WebhookEvent => ({ kind: 'poll', providerUserId: userId })),
    ...notification.deregistrations.map(({ userId }): WebhookEvent => ({ kind: 'revoked', providerUserId: userId })),
  ];
}

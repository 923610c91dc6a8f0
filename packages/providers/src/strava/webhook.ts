import { z } from 'zod';
import { WebhookError } from '../errors';
import { makeLenient, remoteIdField } from '../json';
import type { Webhook } from '../types';
import { isEqualSecret, MAX_NOTIFICATION_BYTES, parseWebhookBody } from '../webhooks';

export interface StravaWebhookOptions {
  /** Both the last segment of the webhook's path and the subscription's `verify_token`. */
  webhookSecret: string;
  /** When set, events of any other subscription are rejected. */
  subscriptionId?: string;
}

/** Polls and `create` events share this variant, so an activity that both report is fetched once. */
export const CREATED_VARIANT = 'created';

const eventSchema = z.object({
  object_type: z.string(),
  object_id: remoteIdField,
  aspect_type: z.string(),
  owner_id: remoteIdField,
  subscription_id: remoteIdField,
  updates: makeLenient(z.object({ type: z.string().regex(/^\w{1,50}$/) })),
});

export function createStravaWebhook({ webhookSecret, subscriptionId }: StravaWebhookOptions): Webhook {
  return {
    pathSecret: webhookSecret,
    maxBodyBytes: MAX_NOTIFICATION_BYTES,

    answerHandshake(query) {
      if (!isEqualSecret(query['hub.verify_token'], webhookSecret)) throw new WebhookError('forged');
      return { 'hub.challenge': query['hub.challenge'] };
    },

    parseEvents({ body }) {
      const event = parseWebhookBody(eventSchema, body);
      if (subscriptionId && event.subscription_id !== subscriptionId) throw new WebhookError('forged');
      const { owner_id: providerUserId, object_id: externalId } = event;
      // Events are unsigned, so a deauthorization takes effect only once a poll confirms it.
      if (event.object_type !== 'activity') return [{ kind: 'poll', providerUserId }];
      // Of the updates, only a new type matters: it can turn a skipped activity into a ride.
      const variant = event.aspect_type === 'create' ? CREATED_VARIANT : event.updates?.type;
      return variant ? [{ kind: 'activity', providerUserId, reference: { externalId, variant } }] : [];
    },
  };
}

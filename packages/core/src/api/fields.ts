import { z } from 'zod';

export const DAY_MS = 86_400_000;

/** Ids are made on the phone, so that a write can be repeated safely. */
export const idField = z.uuid('Not a valid id').toLowerCase();

/** Any ISO instant comes out in one UTC form, so stored instants sort and compare as plain strings. */
export const instantField = z.iso
  .datetime({ offset: true, error: 'Enter a date and time such as 2026-09-12T08:30:00Z' })
  .transform((text) => new Date(text).toISOString())
  .refine((instant) => instant >= '1970' && instant < '2200', 'Enter a date after 1970');

/** Allows a day for a phone whose clock runs ahead. */
export const pastInstantField = instantField.refine(
  (instant) => Date.parse(instant) <= Date.now() + DAY_MS,
  'The date cannot be in the future',
);

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const textField = (maxLength: number) =>
  z
    .string('Enter some text')
    .trim()
    .refine((text) => [...text].length <= maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'Remove the unreadable characters');

export const nameField = textField(60).refine((text) => text.length > 0, 'Enter a name');

export function rangeField(min: number, max: number, unit = '') {
  const message = `Enter a number from ${min} to ${max}${unit}`;
  return z.number(message).min(min, message).max(max, message);
}

/** The body of every refusal. `fields` maps a field's path to what is wrong with it. */
export const errorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() }),
});
export type ErrorReply = z.infer<typeof errorReply>;

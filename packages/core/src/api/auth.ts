import { z } from 'zod';
import { profileRecord, unitsField } from './profile';

export const emailField = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter an address such as name@example.com').max(254, 'This address is too long'));

export const codeField = z
  .string('Enter the six-digit code')
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Enter the six-digit code');

/** Without `code` it asks for one; with it, it opens a session. `units` applies to a new account only. */
export const sessionInput = z.strictObject({
  email: emailField,
  code: codeField.optional(),
  units: unitsField.default('metric'),
});

export const sessionReply = z.object({ token: z.string(), user: profileRecord });
export type SessionReply = z.infer<typeof sessionReply>;

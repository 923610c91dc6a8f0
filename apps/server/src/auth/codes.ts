import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { now } from '../db/columns';
import { HttpError } from '../http/errors';
import { keyedHash } from './secrets';
import { signInCodes } from './tables';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

const hashes = ({ settings }: Context, email: string, code: string) => ({
  emailHash: keyedHash(settings.SECRET_KEY, email),
  codeHash: keyedHash(settings.SECRET_KEY, `${email} ${code}`),
});

/** A new code replaces the one before. */
export async function sendCode(context: Context, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = { ...hashes(context, email, code), tries: 0, expiresAt: now(CODE_MINUTES * 60_000) };
  await context.db.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
  try {
    await context.mailer.send({
      to: email,
      subject: 'Your Bike Ski Log sign-in code',
      text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
    });
  } catch (err) {
    context.log.error({ err }, 'could not send a sign-in code');
    throw new HttpError(503, 'mailFailed', 'The code could not be sent. Try again in a moment');
  }
}

/** Counts the try before looking at the code, so that guesses sent at once cannot pass the limit. */
export async function redeemCode(context: Context, email: string, code: string): Promise<boolean> {
  const { emailHash, codeHash } = hashes(context, email, code);
  const forAddress = eq(signInCodes.emailHash, emailHash);
  const tried = await context.db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(and(forAddress, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, now())))
    .returning();
  if (tried.length === 0) return false;
  const used = await context.db
    .delete(signInCodes)
    .where(and(forAddress, eq(signInCodes.codeHash, codeHash)))
    .returning();
  return used.length === 1;
}

import { eq } from 'drizzle-orm';
import { keyedHash } from '../auth/secrets';
import { signInCodes } from '../auth/tables';
import { revokeAllConnections } from '../connections/revokeAll';
import type { Context } from '../context';
import { users } from './tables';

/** Revokes the provider tokens of `userId`, then deletes the user. Foreign keys cascade to every row that they own. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await revokeAllConnections(context, userId);
  await context.db.transaction(async (tx) => {
    const [user] = await tx.delete(users).where(eq(users.id, userId)).returning({ email: users.email });
    if (!user) return;
    await tx.delete(signInCodes).where(eq(signInCodes.emailHash, keyedHash(context.settings.SECRET_KEY, user.email)));
  });
}

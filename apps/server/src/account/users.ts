import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { RuleError } from '@bikeskilog/core/activity';
import { DEFAULT_GEAR_FIELD, profileRecord, type Profile, type ProfilePatch, type Units } from '@bikeskilog/core/api';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { chosenGearType } from '../gear/lookup';
import { users } from './tables';
import { writeAccount, type AccountWrite } from './write';

export function findOrCreateUser(db: Db, email: string, units: Units): Promise<Profile> {
  return db.transaction(async (tx) => {
    const displayName = email.split('@')[0].slice(0, 60);
    const [user] = await tx
      .insert(users)
      .values({ id: randomUUID(), email, displayName, units, createdAt: now() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    if (user.revision === 0) await writeAccount(tx, user.id, (account) => updateProfile(account, { units }));
    return profileRecord.parse(user);
  });
}

export async function updateProfile(account: AccountWrite, patch: ProfilePatch): Promise<Profile> {
  for (const [type, field] of Object.entries(DEFAULT_GEAR_FIELD)) {
    const chosen = await chosenGearType(account, patch[field], field);
    if (chosen && chosen !== type) throw new RuleError(field, 'This gear is for another sport');
  }
  if (Object.keys(patch).length > 0) await account.db.update(users).set(patch).where(eq(users.id, account.userId));
  account.announce('profile', [account.userId]);
  return account.profile();
}

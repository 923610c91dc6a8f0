import { randomInt, randomUUID } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { LINK_CODE_ALPHABET, LINK_CODE_LENGTH, LINK_CODE_LIFETIME_MIN, type LinkCodeReply } from '@bikeskilog/core/api';
import { writeAccount, type AccountWrite } from '../account/write';
import { keyedHash } from '../auth/secrets';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { gear } from '../gear/tables';
import { HttpError } from '../http/errors';
import { recordLinkEvent } from './access';
import { matchPendingEstimates } from './estimates';
import { shopLinkCodes, shopLinks, type Shop } from './tables';

const hashLinkCode = (secretKey: string, code: string) => keyedHash(secretKey, `shop-link ${code}`);

const pickCodeCharacter = () => LINK_CODE_ALPHABET[randomInt(LINK_CODE_ALPHABET.length)];

/** Replaces the gear's previous code. Only a keyed hash is stored, so the code cannot be shown again. */
export async function issueLinkCode(account: AccountWrite, gearId: string, secretKey: string): Promise<LinkCodeReply> {
  await account.get(gear, gearId);
  const code = Array.from({ length: LINK_CODE_LENGTH }, pickCodeCharacter).join('');
  const expiresAt = now(LINK_CODE_LIFETIME_MIN * 60_000);
  const row = { gearId, userId: account.userId, codeHash: hashLinkCode(secretKey, code), expiresAt };
  await account.db.insert(shopLinkCodes).values(row).onConflictDoUpdate({ target: shopLinkCodes.gearId, set: row });
  return { code: `${code.slice(0, LINK_CODE_LENGTH / 2)}-${code.slice(LINK_CODE_LENGTH / 2)}`, expiresAt };
}

/** Wrong, expired and used codes get the same response. */
function createWrongCodeError(): HttpError {
  const message = 'That code is wrong or has expired. Ask the customer for a new one';
  return new HttpError(404, 'wrongLinkCode', message, { fields: { code: message } });
}

/** Consumes `code` and links its gear to `shop`. Returns the gear's id. */
export async function redeemLinkCode(db: Db, shop: Shop, code: string, secretKey: string): Promise<string> {
  const matchesCode = and(
    eq(shopLinkCodes.codeHash, hashLinkCode(secretKey, code)),
    gt(shopLinkCodes.expiresAt, now()),
  );
  const [issued] = await db.select().from(shopLinkCodes).where(matchesCode);
  if (!issued) throw createWrongCodeError();
  const { gearId, userId } = issued;

  await writeAccount(db, userId, async (owner) => {
    const { rowCount } = await owner.db.delete(shopLinkCodes).where(matchesCode);
    if (rowCount === 0) throw createWrongCodeError();
    const isLinked = await recordLinkEvent(owner, shop.id, gearId);
    if (isLinked) return;
    const createdAt = now();
    const link = { id: randomUUID(), gearId, shopId: shop.id, shopName: shop.name, createdAt, lastEventAt: createdAt };
    await owner.insert('shopLinks', link);
  });
  return gearId;
}

/** Also declines the shop's pending estimates for that gear, because the shop could no longer read an approval. */
export async function revokeLink(account: AccountWrite, id: string): Promise<void> {
  const link = await account.get(shopLinks, id);
  await account.update('estimates', matchPendingEstimates(link), { state: 'declined', respondedAt: now() });
  await account.remove('shopLinks', id);
}

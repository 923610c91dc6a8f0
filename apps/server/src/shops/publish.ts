import { isDeepStrictEqual } from 'node:util';
import { eq, max } from 'drizzle-orm';
import { RuleError } from '@bikeskilog/core/activity';
import { DAY_MS, MAX_SHOP_WORK_AGE_DAYS, type EstimateInput, type ShopWorkInput } from '@bikeskilog/core/api';
import type { Account } from '../account/account';
import { activities } from '../activities/tables';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { HttpError } from '../http/errors';
import { checkPartsOf } from '../serviceRecords/records';
import { writeLinkedGear } from './access';
import type { Shop } from './tables';

/** A repeated submission succeeds without a write. One that was edited in between responds 409 instead of being lost. */
function assertSameContent(published: Record<string, unknown>, content: Record<string, unknown>): void {
  if (Object.entries(content).every(([field, value]) => isDeepStrictEqual(published[field], value))) return;
  const message = 'An earlier version of this was already published. Check it before you publish again';
  throw new HttpError(409, 'alreadyPublished', message);
}

/** Work on a past day counts from the end of that day. Today's counts from now, and follows every known activity. */
async function resolveServiceInstant(owner: Account, gearId: string, work: ShopWorkInput): Promise<string> {
  const nowMs = Date.now();
  const dayStartMs = Date.parse(work.date) - work.utcOffsetMin * 60_000;
  const ageDays = Math.floor((nowMs - dayStartMs) / DAY_MS);
  if (ageDays < 0) throw new RuleError('date', 'The date cannot be in the future');
  if (ageDays > MAX_SHOP_WORK_AGE_DAYS) {
    throw new RuleError('date', `Choose a date in the last ${MAX_SHOP_WORK_AGE_DAYS} days`);
  }
  if (ageDays > 0) return new Date(dayStartMs + DAY_MS - 1).toISOString();

  const [{ latestStartAt }] = await owner.db
    .select({ latestStartAt: max(activities.startAt) })
    .from(activities)
    .where(owner.owns(activities, eq(activities.gearId, gearId)));
  return new Date(Math.max(nowMs, latestStartAt ? Date.parse(latestStartAt) + 1 : 0)).toISOString();
}

/** Adds a work order or an inspection to the gear's history. */
export function publishWork(db: Db, shop: Shop, gearId: string, work: ShopWorkInput): Promise<void> {
  const { id, kind, note, date } = work;
  const content = { gearId, shopName: shop.name, kind, note, date, partIds: [...new Set(work.partIds)] };
  return writeLinkedGear(db, shop, gearId, async (owner) => {
    const published = await owner.earlier('serviceRecords', id);
    if (published) return assertSameContent(published, content);
    await checkPartsOf(owner, gearId, content.partIds);
    const servicedAt = await resolveServiceInstant(owner, gearId, work);
    await owner.insert('serviceRecords', { ...content, id, servicedAt, source: 'shop' });
  });
}

export function publishEstimate(db: Db, shop: Shop, gearId: string, { id, items }: EstimateInput): Promise<void> {
  const content = { gearId, shopId: shop.id, shopName: shop.name, currency: shop.currency, items };
  return writeLinkedGear(db, shop, gearId, async (owner) => {
    const published = await owner.earlier('estimates', id);
    if (published) return assertSameContent(published, content);
    const total = items.reduce((sum, item) => sum + item.price, 0);
    await owner.insert('estimates', { ...content, id, total, state: 'pending', createdAt: now() });
  });
}

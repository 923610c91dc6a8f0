import { and, desc, eq, sql } from 'drizzle-orm';
import { linkedGearDetailReply, type LinkedGearDetail, type LinkedGearList } from '@bikeskilog/core/api';
import { partLabel } from '@bikeskilog/core/format';
import { Account } from '../account/account';
import { users } from '../account/tables';
import type { Db } from '../db/connect';
import { describeGear } from '../gear/describe';
import { gear, parts } from '../gear/tables';
import { serviceRecords } from '../serviceRecords/tables';
import { getLinkedOwnerId } from './access';
import { estimates, shopLinks, type Shop } from './tables';

const MAX_LIST_LENGTH = 50;

/** The shop's linked gear, latest event first. Each word of `search` must occur in a name, the brand or the model. */
export async function listLinkedGear(db: Db, shop: Shop, search: string): Promise<LinkedGearList> {
  const { id, type, name, brand, model, year, suspension } = gear;
  const ownerName = users.displayName;
  const searchedText = sql`lower(concat_ws(' ', ${ownerName}, ${name}, ${brand}, ${model}))`;
  const wordConditions = (search.match(/\S+/g) ?? []).map((word) => sql`strpos(${searchedText}, lower(${word})) > 0`);
  const latestEstimate = db
    .select({ state: estimates.state })
    .from(estimates)
    .where(and(eq(estimates.gearId, shopLinks.gearId), eq(estimates.shopId, shop.id)))
    .orderBy(desc(estimates.createdAt))
    .limit(1)
    .as('latest_estimate');

  const rows = await db
    .select({ id, type, name, brand, model, year, suspension, ownerName, latestEstimateState: latestEstimate.state })
    .from(shopLinks)
    .innerJoin(gear, eq(gear.id, shopLinks.gearId))
    .innerJoin(users, eq(users.id, shopLinks.userId))
    .leftJoinLateral(latestEstimate, sql`true`)
    .where(and(eq(shopLinks.shopId, shop.id), ...wordConditions))
    .orderBy(desc(shopLinks.lastEventAt))
    .limit(MAX_LIST_LENGTH + 1);
  return { gear: rows.slice(0, MAX_LIST_LENGTH), truncated: rows.length > MAX_LIST_LENGTH };
}

export async function readLinkedGear(db: Db, shop: Shop, gearId: string): Promise<LinkedGearDetail> {
  const owner = new Account(db, await getLinkedOwnerId(db, shop, gearId));
  const item = await owner.get(gear, gearId);
  const [[described], profile, allParts, services, shopEstimates] = await Promise.all([
    describeGear(owner, [item]),
    owner.profile(),
    owner.list(parts, eq(parts.gearId, gearId)),
    owner.list(serviceRecords, eq(serviceRecords.gearId, gearId)),
    owner.list(estimates, eq(estimates.gearId, gearId), eq(estimates.shopId, shop.id)),
  ]);

  // Parsing drops every field that the schema does not name.
  return linkedGearDetailReply.parse({
    ...described,
    ownerName: profile.displayName,
    parts: described.parts.filter((part) => part.enabled),
    services: services
      .sort((a, b) => b.servicedAt.localeCompare(a.servicedAt))
      .map((service) => ({
        ...service,
        partLabels: allParts.filter((part) => service.partIds.includes(part.id)).map(partLabel),
      })),
    estimates: shopEstimates.sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
  } satisfies LinkedGearDetail);
}

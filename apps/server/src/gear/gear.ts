import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { RuleError } from '@bikeskilog/core/activity';
import { GEAR_COLLECTIONS, suspensionProblem, type GearInput, type GearPatch } from '@bikeskilog/core/api';
import { inheritsStartingHours, standardParts } from '@bikeskilog/core/wear';
import { oneOf } from '../account/account';
import { TABLES, type Row } from '../account/collections';
import type { AccountWrite } from '../account/write';
import { activities } from '../activities/tables';
import { now } from '../db/columns';
import { deleteDetachedPhotos } from '../media/photos';
import { serviceRecords } from '../serviceRecords/tables';
import { gear, parts } from './tables';

export async function createGear(
  account: AccountWrite,
  { id = randomUUID(), ...fields }: GearInput,
): Promise<Row<'gear'>> {
  const earlier = await account.earlier('gear', id);
  if (earlier) return earlier;
  const [item] = await account.insert('gear', { ...fields, id, retired: false, createdAt: now() });
  await account.insert('parts', ...standardParts(item));
  return item;
}

export async function editGear(account: AccountWrite, id: string, patch: GearPatch): Promise<Row<'gear'>> {
  const { partsFittedAt = now(), ...fields } = patch;
  const before = await account.target('gear', id);
  const [item] = await account.update('gear', id, fields);
  const retyped = item.type !== before.type;
  if (retyped && (await account.db.$count(activities, account.owns(activities, eq(activities.gearId, id)))) > 0) {
    throw new RuleError('type', 'The type cannot change once the gear has activities');
  }
  const problem = suspensionProblem(item);
  if (problem) throw new RuleError('suspension', problem);

  const existingParts = await account.list(parts, eq(parts.gearId, id));
  if (item.startingHours !== before.startingHours) {
    const inheritingIds = existingParts.filter((part) => inheritsStartingHours(part, before)).map((part) => part.id);
    await account.update('parts', oneOf(parts.id, inheritingIds), { startingHours: item.startingHours });
  }
  const existingIds = new Set(existingParts.map((part) => part.id));
  const requiredParts = standardParts(item, retyped ? null : partsFittedAt);
  await account.insert('parts', ...requiredParts.filter((part) => !existingIds.has(part.id)));
  return item;
}

/** Its activities stay, and show their gear as "removed". */
export async function deleteGear(account: AccountWrite, id: string): Promise<void> {
  await account.get(gear, id);
  const services = await account.list(serviceRecords, eq(serviceRecords.gearId, id));
  for (const collection of GEAR_COLLECTIONS) {
    await account.remove(collection, eq(TABLES[collection].gearId, id));
  }
  await account.remove('gear', id);
  await deleteDetachedPhotos(account, services);
}

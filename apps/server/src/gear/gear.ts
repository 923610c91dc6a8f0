import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { RuleError } from '@bikeskilog/core/activity';
import { GEAR_COLLECTIONS, suspensionProblem, type GearInput, type GearPatch } from '@bikeskilog/core/api';
import { standardParts } from '@bikeskilog/core/wear';
import { TABLES, type Row } from '../account/collections';
import type { AccountWrite } from '../account/write';
import { activities } from '../activities/tables';
import { now } from '../db/columns';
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

  const had = new Set((await account.list(parts, eq(parts.gearId, id))).map((part) => part.id));
  const needed = standardParts(item, retyped ? null : partsFittedAt);
  await account.insert('parts', ...needed.filter((part) => !had.has(part.id)));
  return item;
}

/** Its activities stay, and show their gear as "removed". */
export async function deleteGear(account: AccountWrite, id: string): Promise<void> {
  await account.get(gear, id);
  for (const collection of GEAR_COLLECTIONS) {
    await account.remove(collection, eq(TABLES[collection].gearId, id));
  }
  await account.remove('gear', id);
}

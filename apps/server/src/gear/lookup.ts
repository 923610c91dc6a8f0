import type { GearType } from '@bikeskilog/core/api';
import type { AccountWrite } from '../account/write';
import { notFound } from '../http/errors';
import { gear } from './tables';

/** The type of the gear that a write points to. Gear that was deleted on another phone is allowed, and has none. */
export async function chosenGearType(
  account: AccountWrite,
  gearId: string | null | undefined,
  field = 'gearId',
): Promise<GearType | undefined> {
  if (!gearId) return undefined;
  const item = await account.find(gear, gearId);
  if (!item && !(await account.wasDeleted('gear', gearId))) throw notFound(field);
  return item?.type;
}

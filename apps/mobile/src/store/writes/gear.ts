import { GEAR_COLLECTIONS, type Gear, type GearInput, type GearPatch } from '@bikeskilog/core/api';
import { inheritsStartingHours, standardParts } from '@bikeskilog/core/wear';
import { removeUnusedPhotoFiles } from '../../lib/wear/photoFiles';
import type { Account } from '../account';
import { changedFields, merge, put, remove } from '../queue/write';
import { selectAll, selectRecord } from '../selectors';

export async function addGear(account: Account, input: GearInput): Promise<Gear> {
  const body = { ...input, id: input.id ?? account.newId() };
  const gear = { ...body, retired: false, createdAt: new Date(account.clock.now()).toISOString() };
  const effects = [put('gear', gear), ...standardParts(gear).map((part) => put('parts', part))];
  await account.write({ title: `Add ${gear.name}`, method: 'POST', path: '/gear', body, effects });
  return gear;
}

export async function editGear(account: Account, gear: Gear, patch: Omit<GearPatch, 'partsFittedAt'>): Promise<void> {
  const fields = changedFields(gear, patch);
  if (Object.keys(fields).length === 0) return;
  const partsFittedAt = new Date(account.clock.now()).toISOString();
  const added = standardParts({ ...gear, ...fields }, fields.type ? null : partsFittedAt).filter(
    (part) => !selectRecord(account.store.getState(), 'parts', part.id),
  );
  const effects = [merge('gear', [gear.id], fields), ...added.map((part) => put('parts', part))];
  if (fields.startingHours !== undefined) {
    const inheriting = selectAll.parts(account.store.getState()).filter((part) => inheritsStartingHours(part, gear));
    const inheritingIds = inheriting.map((part) => part.id);
    effects.push(merge('parts', inheritingIds, { startingHours: fields.startingHours }));
  }
  await account.write({
    title: `Edit ${gear.name}`,
    method: 'PATCH',
    path: `/gear/${gear.id}`,
    body: added.length > 0 ? { ...fields, partsFittedAt } : fields,
    effects,
  });
}

export async function deleteGear(account: Account, gear: Gear): Promise<void> {
  const state = account.store.getState();
  const childRemovals = GEAR_COLLECTIONS.map((collection) =>
    remove(
      collection,
      selectAll[collection](state).flatMap(({ id, gearId }) => (gearId === gear.id ? id : [])),
    ),
  );
  const effects = [remove('gear', [gear.id]), ...childRemovals];
  await account.write({ title: `Delete ${gear.name}`, method: 'DELETE', path: `/gear/${gear.id}`, effects });
  await removeUnusedPhotoFiles(account);
}

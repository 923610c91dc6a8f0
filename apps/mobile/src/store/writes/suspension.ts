import type { SuspensionSetup, SuspensionSetupPatch, SuspensionSetupValues } from '@bikeskilog/core/api';
import type { Account } from '../account';
import { put, remove } from '../queue/write';
import { selectAll } from '../selectors';
import { queueEdit } from './edit';

/** The new setup is always the newest, even if another phone with a faster clock saved the previous one. */
export function addSetup(account: Account, gearId: string, values: SuspensionSetupValues): Promise<void> {
  const createdMs = selectAll
    .suspensionSetups(account.store.getState())
    .filter((setup) => setup.gearId === gearId)
    .reduce((latestMs, setup) => Math.max(latestMs, Date.parse(setup.createdAt) + 1), account.clock.now());
  const setup = { ...values, id: account.newId(), gearId, createdAt: new Date(createdMs).toISOString() };
  return account.write({
    title: `Add setup ${setup.label}`,
    method: 'POST',
    path: '/suspension',
    body: setup,
    effects: [put('suspensionSetups', setup)],
    needs: [gearId],
  });
}

export function editSetup(account: Account, setup: SuspensionSetup, patch: SuspensionSetupPatch): Promise<void> {
  const request = { title: `Edit setup ${setup.label}`, path: `/suspension/${setup.id}` };
  return queueEdit(account, 'suspensionSetups', setup, patch, request);
}

export function deleteSetup(account: Account, setup: SuspensionSetup): Promise<void> {
  return account.write({
    title: `Delete setup ${setup.label}`,
    method: 'DELETE',
    path: `/suspension/${setup.id}`,
    effects: [remove('suspensionSetups', [setup.id])],
  });
}

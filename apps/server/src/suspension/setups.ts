import { randomUUID } from 'node:crypto';
import { RuleError } from '@bikeskilog/core/activity';
import { hasFork, hasShock, type SuspensionSetupInput, type SuspensionSetupPatch } from '@bikeskilog/core/api';
import type { Row } from '../account/collections';
import type { AccountWrite } from '../account/write';
import { now } from '../db/columns';
import { suspensionSetups } from './tables';

type SetupRow = Row<'suspensionSetups'>;

function validateShockPressure(gear: Row<'gear'>, { shockPsi = null }: SuspensionSetupPatch): void {
  if (shockPsi !== null && !hasShock(gear)) throw new RuleError('shockPsi', 'This bike has no rear shock');
}

export async function createSetup(account: AccountWrite, input: SuspensionSetupInput): Promise<SetupRow> {
  const { id = randomUUID(), createdAt = now(), ...fields } = input;
  const gear = await account.target('gear', fields.gearId, 'gearId');
  const existing = await account.earlier('suspensionSetups', id);
  if (existing) return existing;
  if (!hasFork(gear)) throw new RuleError('gearId', 'This gear has no suspension');
  validateShockPressure(gear, fields);
  const [setup] = await account.insert('suspensionSetups', { ...fields, id, createdAt });
  return setup;
}

export async function editSetup(account: AccountWrite, id: string, patch: SuspensionSetupPatch): Promise<SetupRow> {
  const { gearId } = await account.target('suspensionSetups', id);
  validateShockPressure(await account.target('gear', gearId), patch);
  const [setup] = await account.update('suspensionSetups', id, patch);
  return setup;
}

export async function deleteSetup(account: AccountWrite, id: string): Promise<void> {
  await account.get(suspensionSetups, id);
  await account.remove('suspensionSetups', id);
}

import { randomUUID } from 'node:crypto';
import { RuleError } from '@bikeskilog/core/activity';
import type { PartInput, PartPatch } from '@bikeskilog/core/api';
import type { Row } from '../account/collections';
import type { AccountWrite } from '../account/write';
import { now } from '../db/columns';

export async function createPart(account: AccountWrite, input: PartInput): Promise<Row<'parts'>> {
  const { id = randomUUID(), fittedAt = now(), ...fields } = input;
  await account.target('gear', fields.gearId, 'gearId');
  const earlier = await account.earlier('parts', id);
  return earlier ?? (await account.insert('parts', { ...fields, id, fittedAt, kind: 'custom', enabled: true }))[0];
}

export async function editPart(account: AccountWrite, id: string, patch: PartPatch): Promise<Row<'parts'>> {
  const part = await account.target('parts', id);
  for (const field of ['name', 'wearsOn'] as const) {
    if (part.kind !== 'custom' && patch[field]) throw new RuleError(field, 'Only a custom part can change this');
  }
  return (await account.update('parts', id, patch))[0];
}

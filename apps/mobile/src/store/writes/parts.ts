import type { Part, PartInput, PartPatch } from '@bikeskilog/core/api';
import { partLabel } from '@bikeskilog/core/format';
import type { Account } from '../account';
import { put } from '../queue/write';
import { queueEdit } from './edit';

export async function addCustomPart(account: Account, input: Required<Omit<PartInput, 'id'>>): Promise<Part> {
  const body = { ...input, id: account.newId() };
  const part: Part = { ...body, kind: 'custom', enabled: true };
  await account.write({
    title: `Add ${input.name}`,
    method: 'POST',
    path: '/parts',
    body,
    effects: [put('parts', part)],
    needs: [part.gearId],
  });
  return part;
}

export function editPart(account: Account, part: Part, patch: PartPatch): Promise<void> {
  return queueEdit(account, 'parts', part, patch, { title: `Edit ${partLabel(part)}`, path: `/parts/${part.id}` });
}

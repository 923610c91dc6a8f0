import { randomUUID } from 'node:crypto';
import { RuleError } from '@bikeskilog/core/activity';
import { DAY_MS, type ServiceRecordInput, type ServiceRecordPatch } from '@bikeskilog/core/api';
import { oneOf, type Account } from '../account/account';
import type { Row } from '../account/collections';
import type { AccountWrite } from '../account/write';
import { parts } from '../gear/tables';
import { HttpError, notFound } from '../http/errors';
import { checkPhotoOwnership, deleteDetachedPhotos } from '../media/photos';
import { serviceRecords } from './tables';

type ServiceRow = Row<'serviceRecords'>;

/** How far `servicedAt` may lie from midnight UTC of `date`: the day itself, any UTC offset, and clock skew. */
const MAX_INSTANT_OFFSET_MS = 3 * DAY_MS;

export async function checkPartsOf(account: Account, gearId: string, partIds: string[]): Promise<void> {
  const found = await account.list(parts, oneOf(parts.id, partIds));
  if (found.length < new Set(partIds).size) throw notFound('partIds');
  if (found.some((part) => part.gearId !== gearId)) throw new RuleError('partIds', 'Choose parts of this gear');
}

function checkOwnWork(record: ServiceRow): void {
  if (record.source === 'shop') throw new HttpError(403, 'shopRecord', 'A shop’s record cannot be changed');
}

function checkInstantMatchesDate({ date, servicedAt }: Pick<ServiceRow, 'date' | 'servicedAt'>): void {
  if (Math.abs(Date.parse(servicedAt) - Date.parse(date)) > MAX_INSTANT_OFFSET_MS) {
    throw new RuleError('servicedAt', 'The time of the service must be on its date');
  }
}

export async function createServiceRecord(account: AccountWrite, input: ServiceRecordInput): Promise<ServiceRow> {
  const { id = randomUUID(), ...fields } = input;
  await account.target('gear', fields.gearId, 'gearId');
  const earlier = await account.earlier('serviceRecords', id);
  if (earlier) return earlier;
  await checkPartsOf(account, fields.gearId, fields.partIds);
  await checkPhotoOwnership(account, fields.photoUrl);
  checkInstantMatchesDate(fields);
  return (await account.insert('serviceRecords', { ...fields, id, source: 'user', kind: 'service' }))[0];
}

export async function editServiceRecord(
  account: AccountWrite,
  id: string,
  patch: ServiceRecordPatch,
): Promise<ServiceRow> {
  const record = await account.target('serviceRecords', id);
  checkOwnWork(record);
  if (patch.partIds) await checkPartsOf(account, record.gearId, patch.partIds);
  await checkPhotoOwnership(account, patch.photoUrl);
  if (patch.date && patch.date !== record.date && !patch.servicedAt) {
    throw new RuleError('servicedAt', 'A new date needs the time of the service too');
  }
  checkInstantMatchesDate({ ...record, ...patch });
  const [edited] = await account.update('serviceRecords', id, patch);
  await deleteDetachedPhotos(account, [record]);
  return edited;
}

export async function deleteServiceRecord(account: AccountWrite, id: string): Promise<void> {
  checkOwnWork(await account.get(serviceRecords, id));
  await deleteDetachedPhotos(account, await account.remove('serviceRecords', id));
}

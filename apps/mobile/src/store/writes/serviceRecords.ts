import { toPhotoUrl, type ServiceRecord } from '@bikeskilog/core/api';
import { getPhotoFileName, removeUnusedPhotoFiles } from '../../lib/wear/photoFiles';
import type { Account } from '../account';
import { changedFields, merge, put, remove } from '../queue/write';
import { selectRecord } from '../selectors';

type ServiceFields = Pick<ServiceRecord, 'id' | 'gearId' | 'partIds' | 'date' | 'servicedAt' | 'note'>;
type ServicePatch = Partial<Pick<ServiceRecord, 'partIds' | 'date' | 'servicedAt' | 'note' | 'photoUrl'>>;

const describeService = (account: Account, { gearId }: Pick<ServiceRecord, 'gearId'>) =>
  `service of ${selectRecord(account.store.getState(), 'gear', gearId)?.name ?? 'removed gear'}`;

export async function addServiceRecord(account: Account, fields: ServiceFields): Promise<ServiceRecord> {
  const record: ServiceRecord = { ...fields, photoUrl: null, source: 'user', kind: 'service', shopName: null };
  await account.write({
    title: `Log ${describeService(account, record)}`,
    method: 'POST',
    path: '/service-records',
    body: fields,
    effects: [put('serviceRecords', record)],
    needs: [record.gearId, ...record.partIds],
  });
  return record;
}

export async function editServiceRecord(account: Account, record: ServiceRecord, patch: ServicePatch): Promise<void> {
  const changes = changedFields(record, patch);
  if (Object.keys(changes).length === 0) return;
  // `date` and `servicedAt` are sent as a pair, so that edits from two phones cannot leave them inconsistent.
  const { date, servicedAt } = record;
  const body = changes.date || changes.servicedAt ? { date, servicedAt, ...changes } : changes;
  await account.write({
    title: `Edit ${describeService(account, record)}`,
    method: 'PATCH',
    path: `/service-records/${record.id}`,
    body,
    effects: [merge('serviceRecords', [record.id], body)],
    needs: changes.partIds,
  });
}

/** Queues the upload, and then the edit that sets `photoUrl`. Only that edit waits for the upload. */
export async function attachPhoto(account: Account, record: ServiceRecord, jpeg: Uint8Array): Promise<void> {
  const photoId = account.newId();
  const photoUrl = toPhotoUrl(photoId);
  const file = getPhotoFileName(photoUrl);
  await account.files.write(file, jpeg);
  await account.write({
    title: `Upload photo for ${describeService(account, record)}`,
    method: 'POST',
    path: `/media?id=${photoId}`,
    upload: { id: photoId, file, mimeType: 'image/jpeg' },
    // The empty effect changes no field. It ties the upload's order and its pending or failed state to the record.
    effects: [merge('serviceRecords', [record.id], {})],
  });
  await account.write({
    title: `Add photo to ${describeService(account, record)}`,
    method: 'PATCH',
    path: `/service-records/${record.id}`,
    body: { photoUrl },
    effects: [merge('serviceRecords', [record.id], { photoUrl })],
    needs: [photoId],
  });
}

export async function deleteServiceRecord(account: Account, record: ServiceRecord): Promise<void> {
  await account.write({
    title: `Delete ${describeService(account, record)}`,
    method: 'DELETE',
    path: `/service-records/${record.id}`,
    effects: [remove('serviceRecords', [record.id])],
  });
  await removeUnusedPhotoFiles(account);
}

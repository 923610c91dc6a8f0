import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createPastDayField, serviceFields, type ServiceRecord } from '@bikeskilog/core/api';
import { deviceDay, localDay } from '@bikeskilog/core/format';
import { listEnabledParts, resolveServiceInstant, type ServiceOrder } from '@bikeskilog/core/wear';
import { useAccount } from '../../hooks/useAccount';
import { changedFields } from '../../store/queue/write';
import { selectRecord } from '../../store/selectors';
import type { GearWearWithRecords } from '../../store/wearSelectors';
import { addServiceRecord, attachPhoto, editServiceRecord } from '../../store/writes/serviceRecords';
import type { PhotoValue } from './PhotoField';

const createSchema = (today: string) =>
  z.object({
    partIds: serviceFields.partIds,
    date: createPastDayField(today),
    order: z.custom<ServiceOrder>(),
    note: serviceFields.note,
    photo: z.custom<PhotoValue>(),
  });
type ServiceValues = z.infer<ReturnType<typeof createSchema>>;

export interface ServiceFormProps {
  gearWear: GearWearWithRecords;
  /** The record being edited. Undefined when logging a new service. */
  record?: ServiceRecord;
  /** Preselected instead of the parts that are due. */
  partId?: string;
}

function buildInitialValues({ gearWear, record, partId }: ServiceFormProps, today: string): ServiceValues {
  if (record) {
    const { partIds, date, note, photoUrl, servicedAt } = record;
    const precedesActivity = gearWear.records.activities.some(
      (activity) => activity.startAt >= servicedAt && localDay(activity) === date,
    );
    return { partIds, date, note, photo: photoUrl, order: precedesActivity ? 'before' : 'after' };
  }
  const requested = gearWear.parts.filter(({ part }) => part.id === partId);
  const selected =
    requested.length > 0 ? requested : listEnabledParts(gearWear).filter(({ status }) => status === 'due');
  return { partIds: selected.map(({ part }) => part.id), date: today, note: '', photo: null, order: 'after' };
}

export function useServiceForm(props: ServiceFormProps) {
  const { gearWear, record } = props;
  const account = useAccount();
  const today = deviceDay(account.clock.now());
  const [initialValues] = useState(() => buildInitialValues(props, today));
  const [recordId] = useState(() => record?.id ?? account.newId());
  const form = useForm({ resolver: zodResolver(createSchema(today)), defaultValues: initialValues });

  function resolveServicedAt(date: string, order: ServiceOrder): string {
    if (record && date === initialValues.date && order === initialValues.order) return record.servicedAt;
    return resolveServiceInstant({ date, order, nowMs: account.clock.now(), activities: gearWear.records.activities });
  }

  /** Safe to repeat after a failure: a record that the first attempt queued is edited, not added again. */
  async function saveService({ photo, order, ...values }: ServiceValues): Promise<void> {
    const servicedAt = resolveServicedAt(values.date, order);
    const saved =
      selectRecord(account.store.getState(), 'serviceRecords', recordId) ??
      (await addServiceRecord(account, { ...values, servicedAt, id: recordId, gearId: gearWear.gear.id }));

    const edits = record ? changedFields(initialValues, values) : values;
    const isPhotoRemoved = photo === null && initialValues.photo !== null;
    await editServiceRecord(account, saved, { ...edits, servicedAt, ...(isPhotoRemoved && { photoUrl: null }) });
    if (photo && typeof photo === 'object') await attachPhoto(account, saved, photo.jpeg);
  }

  return { form, today, initialValues, recordId, resolveServicedAt, saveService };
}

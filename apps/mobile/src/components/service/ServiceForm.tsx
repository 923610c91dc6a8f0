import { useRef } from 'react';
import { useController } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import type { ServiceRecord } from '@bikeskilog/core/api';
import { localDay } from '@bikeskilog/core/format';
import { computeGearWear, type WearService } from '@bikeskilog/core/wear';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../lib/navigation';
import { deleteServiceRecord } from '../../store/writes/serviceRecords';
import { Button, DateField, Field, IconButton, Screen, Segmented, TextField, useDialog, useToast } from '../common';
import { getActivityNoun } from '../gear/wearText';
import { PartChecklist } from './PartChecklist';
import { PhotoField } from './PhotoField';
import { useServiceForm, type ServiceFormProps } from './useServiceForm';

function DeleteServiceButton({ record, onDeleting }: { record: ServiceRecord; onDeleting(): void }) {
  const account = useAccount();
  const { confirm } = useDialog();
  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this service?',
      message: 'Its parts get back the hours that it reset.',
      action: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    onDeleting();
    await deleteServiceRecord(account, record);
  });
  return <IconButton label="Delete service" icon="trash-can-outline" onPress={remove.run} />;
}

export function ServiceForm(props: ServiceFormProps) {
  const { gearWear, record } = props;
  const { gear, records } = gearWear;
  const { form, today, initialValues, recordId, resolveServicedAt, saveService } = useServiceForm(props);
  const { control, handleSubmit, formState } = form;
  const { value: partIds, onChange: setPartIds } = useController({ control, name: 'partIds' }).field;
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;
  const { value: order, onChange: setOrder } = useController({ control, name: 'order' }).field;
  const { value: photo, onChange: setPhoto } = useController({ control, name: 'photo' }).field;
  const releaseGuard = useLeaveGuard(formState.isDirty);
  const showToast = useToast();
  const scrollRef = useRef<ScrollView>(null);

  function changeDate(nextDate: string) {
    setDate(nextDate);
    setOrder(nextDate === initialValues.date ? initialValues.order : 'after');
  }

  function closeForm() {
    releaseGuard();
    goBack(`/gear/${gear.id}`);
  }

  const save = useAction(() =>
    handleSubmit(
      async (values) => {
        await saveService(values);
        showToast(record ? 'Service updated' : 'Service logged');
        closeForm();
      },
      (errors) => errors.partIds && scrollRef.current?.scrollTo({ y: 0, animated: false }),
    )(),
  );

  const draft: WearService = { kind: 'service', partIds, servicedAt: resolveServicedAt(date, order) };
  const otherServices = records.services.filter(({ id }) => id !== recordId);
  const needsOrder = date < today && records.activities.some((activity) => localDay(activity) === date);

  return (
    <Screen
      title={record ? 'Edit Service' : 'Log Service'}
      scrollRef={scrollRef}
      action={record && <DeleteServiceButton record={record} onDeleting={closeForm} />}
      footer={<Button label="Save" busy={save.busy} onPress={save.run} />}
    >
      <PartChecklist
        parts={gearWear.parts.filter(({ part }) => part.enabled || initialValues.partIds.includes(part.id))}
        preview={computeGearWear(gear, records.parts, records.activities, [...otherServices, draft])}
        value={partIds}
        onChange={setPartIds}
        error={formState.errors.partIds?.message}
      />
      <DateField label="Date" value={date} onChange={changeDate} error={formState.errors.date?.message} />
      {needsOrder && (
        <Field
          label={`Before or after that day’s ${getActivityNoun(gear)}?`}
          hint={order === 'before' ? 'That day counts toward the next service.' : 'That day’s wear is reset too.'}
        >
          <Segmented
            label="Before or after"
            options={{ before: 'Before', after: 'After' }}
            value={order}
            onChange={setOrder}
          />
        </Field>
      )}
      <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      <PhotoField value={photo} onChange={setPhoto} />
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { createPastDayField, partInput, type Part } from '@bikeskilog/core/api';
import { deviceDay, partLabel } from '@bikeskilog/core/format';
import { DEFAULT_INTERVAL_HOURS, findLastService, resolveServiceInstant } from '@bikeskilog/core/wear';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../lib/navigation';
import { changedFields } from '../../store/queue/write';
import type { GearWearWithRecords } from '../../store/wearSelectors';
import { addCustomPart, editPart } from '../../store/writes/parts';
import { Button, DateField, MissingScreen, NumberField, Screen, TextField } from '../common';
import { SegmentedField, StartingHoursField } from '../gear/FormFields';
import { useGearWear, usePartWear } from '../gear/useWear';

const NEW_PART = { kind: 'custom', intervalHours: 50, wearsOn: 'riding', startingHours: 0 } as const;
const WEARS_ON_OPTIONS: Record<Part['wearsOn'], string> = { riding: 'All riding', pedaling: 'Pedaling only' };

const createSchema = (today: string) =>
  partInput
    .pick({ name: true, intervalHours: true, wearsOn: true, startingHours: true })
    .extend({ fittedOn: createPastDayField(today) });

/** Edits `part`, or adds a custom part when `part` is undefined. */
function PartForm({ gearWear: { gear, records }, part }: { gearWear: GearWearWithRecords; part?: Part }) {
  const account = useAccount();
  const today = deviceDay(account.clock.now());
  const { kind, intervalHours, wearsOn, startingHours } = part ?? NEW_PART;
  const [defaultValues] = useState({
    name: part ? partLabel(part) : '',
    intervalHours,
    wearsOn,
    startingHours,
    fittedOn: part?.fittedAt ? deviceDay(Math.min(Date.parse(part.fittedAt), account.clock.now())) : today,
  });
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createSchema(today)),
    defaultValues,
  });
  const releaseGuard = useLeaveGuard(formState.isDirty);

  const resolveFittedAt = (date: string) =>
    resolveServiceInstant({ date, order: 'before', nowMs: account.clock.now(), activities: records.activities });

  const save = useAction(
    handleSubmit(async ({ fittedOn, ...values }) => {
      if (part) {
        const fittedAt = fittedOn === defaultValues.fittedOn ? undefined : resolveFittedAt(fittedOn);
        await editPart(account, part, { ...changedFields(defaultValues, values), fittedAt });
      } else {
        await addCustomPart(account, { ...values, gearId: gear.id, fittedAt: resolveFittedAt(fittedOn) });
      }
      releaseGuard();
      goBack(`/gear/${gear.id}`);
    }),
  );

  const hasBeenServiced = part && findLastService(part, records.services);
  return (
    <Screen
      title={part ? `Edit ${partLabel(part)}` : 'Add a part'}
      footer={<Button label="Save" busy={save.busy} onPress={save.run} />}
    >
      {kind === 'custom' && (
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder={gear.type === 'bike' ? 'Dropper post' : 'Binding check'}
        />
      )}
      <NumberField
        control={control}
        name="intervalHours"
        label="Service interval"
        unit="h"
        hint="From 1 to 500 h. The part reads Soon from 80% of it."
      />
      {kind !== 'custom' && (
        <Button
          label={`Reset to the default ${DEFAULT_INTERVAL_HOURS[kind]} h`}
          icon="restore"
          kind="secondary"
          size="thumb"
          onPress={() =>
            setValue('intervalHours', DEFAULT_INTERVAL_HOURS[kind], { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      {kind === 'custom' && gear.type === 'bike' && (
        <SegmentedField
          control={control}
          name="wearsOn"
          label="Wears on"
          options={WEARS_ON_OPTIONS}
          hint="Pedaling only leaves out time on lifts and shuttles."
        />
      )}
      {!hasBeenServiced && (
        <StartingHoursField
          control={control}
          name="startingHours"
          hint="Wear that the part already had. It counts until the first service."
        />
      )}
      {part?.fittedAt !== null && (
        <Controller
          control={control}
          name="fittedOn"
          render={({ field, fieldState }) => (
            <DateField
              label="Counts from"
              hint="The day it was fitted. Anything earlier adds no wear."
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
    </Screen>
  );
}

export function AddPartScreen({ gearId }: { gearId: string }) {
  const gearWear = useGearWear(gearId);
  return gearWear ? <PartForm gearWear={gearWear} /> : <MissingScreen what="gear" />;
}

export function EditPartScreen({ partId }: { partId: string }) {
  const wear = usePartWear(partId);
  return wear ? <PartForm gearWear={wear.gearWear} part={wear.partWear.part} /> : <MissingScreen what="part" />;
}

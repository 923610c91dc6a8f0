import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { gearInput, type Gear, type GearInput, type GearType, type Suspension } from '@bikeskilog/core/api';
import { GEAR_TYPE_LABELS } from '@bikeskilog/core/format';
import { useAccount, useRecord } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../lib/navigation';
import { changedFields } from '../../store/queue/write';
import { addGear, editGear } from '../../store/writes/gear';
import { Button, ButtonRow, Field, MissingScreen, NumberField, Screen, Segmented, TextField } from '../common';
import { SegmentedField, StartingHoursField } from './FormFields';
import { GearRemoval } from './GearRemoval';
import { useGearWear } from './useWear';

const resolver = zodResolver(gearInput);
const SUSPENSION_OPTIONS: Record<Suspension, string> = { rigid: 'Rigid', hardtail: 'Hardtail', full: 'Full' };
const NAME_PLACEHOLDERS: Record<GearType, string> = {
  bike: 'Trail bike',
  skis: 'Powder skis',
  snowboard: 'Park board',
};

const getDefaultSuspension = (type: GearType): Suspension | null => (type === 'bike' ? 'full' : null);

interface GearFormProps {
  defaultValues: GearInput;
  /** The item being edited. Undefined when adding. */
  gear?: Gear;
  isTypeLocked?: boolean;
}

function GearForm({ defaultValues, gear, isTypeLocked }: GearFormProps) {
  const account = useAccount();
  const { control, handleSubmit, setValue, formState } = useForm({ resolver, defaultValues });
  const type = useWatch({ control, name: 'type' });
  const releaseGuard = useLeaveGuard(formState.isDirty);

  const save = useAction(
    handleSubmit(async (values) => {
      if (gear) await editGear(account, gear, changedFields({ ...formState.defaultValues }, values));
      else await addGear(account, values);
      releaseGuard();
      goBack();
    }),
  );

  function changeType(nextType: GearType) {
    if (nextType === type) return;
    setValue('type', nextType, { shouldDirty: true });
    setValue('suspension', getDefaultSuspension(nextType));
  }

  return (
    <Screen
      title={gear ? 'Edit Gear' : 'Add Gear'}
      footer={<Button label="Save" busy={save.busy} onPress={save.run} />}
    >
      <Field label="Type" hint={isTypeLocked ? 'The type is fixed once the gear has activities.' : undefined}>
        <Segmented label="Type" options={GEAR_TYPE_LABELS} value={type} onChange={changeType} disabled={isTypeLocked} />
      </Field>
      <TextField control={control} name="name" label="Name" placeholder={NAME_PLACEHOLDERS[type]} />
      <TextField control={control} name="brand" label="Brand" placeholder="Optional" autoCapitalize="words" />
      <ButtonRow>
        <TextField control={control} name="model" label="Model" placeholder="Optional" autoCapitalize="words" />
        <NumberField control={control} name="year" label="Year" placeholder="Optional" inputMode="numeric" />
      </ButtonRow>
      {type === 'bike' && (
        <SegmentedField
          control={control}
          name="suspension"
          label="Suspension"
          options={SUSPENSION_OPTIONS}
          hint="Decides whether a fork and a shock are tracked."
        />
      )}
      <StartingHoursField
        control={control}
        name="startingHours"
        hint="For used gear. Every part starts here, and you can adjust each one later."
      />
      {gear && <GearRemoval gear={gear} onDeleting={releaseGuard} />}
    </Screen>
  );
}

/** The new item gets `requestedId` unless that id is taken. */
export function AddGearScreen({ type, requestedId }: { type: GearType; requestedId?: string }) {
  const id = useRecord('gear', requestedId) ? undefined : requestedId;
  const suspension = getDefaultSuspension(type);
  return (
    <GearForm defaultValues={{ id, type, name: '', brand: '', model: '', year: null, suspension, startingHours: 0 }} />
  );
}

export function EditGearScreen({ gearId }: { gearId: string }) {
  const wear = useGearWear(gearId);
  if (!wear) return <MissingScreen what="gear" />;
  const { type, name, brand, model, year, suspension, startingHours } = wear.gear;
  return (
    <GearForm
      gear={wear.gear}
      defaultValues={{ type, name, brand, model, year, suspension, startingHours }}
      isTypeLocked={wear.records.activities.length > 0}
    />
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  hasFork,
  hasShock,
  suspensionSetupValues,
  type Gear,
  type SuspensionSetting,
  type SuspensionSetup,
  type SuspensionSetupValues,
} from '@bikeskilog/core/api';
import { useAccount, useRecord } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { goBack } from '../../lib/navigation';
import { changedFields } from '../../store/queue/write';
import { addSetup, deleteSetup, editSetup } from '../../store/writes/suspension';
import {
  Button,
  ButtonRow,
  Hint,
  IconButton,
  MissingScreen,
  NumberField,
  Screen,
  TextField,
  useDialog,
} from '../common';
import { SETTINGS } from './settings';
import { useSetups } from './useSetups';

const resolver = zodResolver(suspensionSetupValues);

const EMPTY_VALUES: SuspensionSetupValues = {
  label: '',
  forkPsi: null,
  shockPsi: null,
  sagPct: null,
  reboundClicks: null,
  compressionClicks: null,
};

const getValues = ({ id: _id, gearId: _gearId, createdAt: _createdAt, ...values }: SuspensionSetup) => values;

interface SetupFormProps {
  gear: Gear;
  defaultValues: SuspensionSetupValues;
  /** The setup being edited. Undefined when adding. */
  setup?: SuspensionSetup;
}

function SetupForm({ gear, defaultValues, setup }: SetupFormProps) {
  const account = useAccount();
  const { confirm } = useDialog();
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues });
  const releaseGuard = useLeaveGuard(formState.isDirty);

  function closeForm() {
    releaseGuard();
    goBack(`/gear/${gear.id}?tab=suspension`);
  }

  const save = useAction(
    handleSubmit(async (values) => {
      if (setup) await editSetup(account, setup, changedFields({ ...formState.defaultValues }, values));
      else await addSetup(account, gear.id, values);
      closeForm();
    }),
  );

  const remove = useAction(async (target: SuspensionSetup) => {
    const message = 'Its pressures, sag and clicks are deleted for good.';
    if (!(await confirm({ title: `Delete ${target.label}?`, message, action: 'Delete', destructive: true }))) return;
    closeForm();
    await deleteSetup(account, target);
  });

  const renderField = (setting: SuspensionSetting, inputMode: 'decimal' | 'numeric' = 'decimal') => {
    const { label, unit } = SETTINGS[setting];
    return <NumberField control={control} name={setting} label={label} unit={unit} inputMode={inputMode} />;
  };

  return (
    <Screen
      title={setup ? 'Edit setup' : 'Add setup'}
      action={setup && <IconButton label="Delete setup" icon="trash-can-outline" onPress={() => remove.run(setup)} />}
      footer={<Button label="Save" busy={save.busy} onPress={save.run} />}
    >
      <TextField control={control} name="label" label="Name" placeholder="Bike park, wet roots" />
      <ButtonRow>
        {renderField('forkPsi')}
        {hasShock(gear) && renderField('shockPsi')}
      </ButtonRow>
      {renderField('sagPct')}
      <ButtonRow>
        {renderField('reboundClicks', 'numeric')}
        {renderField('compressionClicks', 'numeric')}
      </ButtonRow>
      <Hint>Count clicks out from fully closed. Leave blank whatever you do not track.</Hint>
    </Screen>
  );
}

/** A new setup starts from the current values, because riders usually change one setting at a time. */
export function AddSetupScreen({ gearId }: { gearId: string }) {
  const gear = useRecord('gear', gearId);
  const currentSetup = useSetups(gearId).at(0);
  if (!gear || !hasFork(gear)) return <MissingScreen what="bike" />;
  const values = currentSetup ? getValues(currentSetup) : EMPTY_VALUES;
  const shockPsi = hasShock(gear) ? values.shockPsi : null;
  return <SetupForm gear={gear} defaultValues={{ ...values, label: '', shockPsi }} />;
}

export function EditSetupScreen({ setupId }: { setupId: string }) {
  const setup = useRecord('suspensionSetups', setupId);
  const gear = useRecord('gear', setup?.gearId);
  if (!setup || !gear) return <MissingScreen what="setup" />;
  return <SetupForm gear={gear} setup={setup} defaultValues={getValues(setup)} />;
}

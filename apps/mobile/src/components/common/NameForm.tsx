import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { nameField } from '@bikeskilog/core/api';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { Button } from './Button';
import { TextField } from './Fields';
import { Screen } from './Screen';

const resolver = zodResolver(z.object({ name: nameField }));

interface NameFormProps<Result> {
  title: string;
  label: string;
  defaultName: string;
  placeholder?: string;
  onSave(name: string): Promise<Result>;
  /** Navigates away. It runs after the unsaved-changes guard is released. */
  onSaved(result: Result): void;
}

/** A screen that edits one name. `children` go below the field. */
export function NameForm<Result>(props: PropsWithChildren<NameFormProps<Result>>) {
  const { title, defaultName, onSave, onSaved, children, ...field } = props;
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { name: defaultName } });
  const releaseGuard = useLeaveGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async ({ name }) => {
      const result = await onSave(name);
      releaseGuard();
      onSaved(result);
    }),
  );
  return (
    <Screen title={title} footer={<Button label="Save" busy={save.busy} onPress={save.run} />}>
      <TextField {...field} control={control} name="name" returnKeyType="done" onSubmitEditing={() => save.run()} />
      {children}
    </Screen>
  );
}

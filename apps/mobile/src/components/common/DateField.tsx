import { deviceDay } from '@bikeskilog/core/format';
import { useServices } from '../../hooks/useServices';
import type { DateInputProps } from '../../lib/services/base';
import { Field } from './Fields';

/** A day, picked with the platform's own control. It offers no day after today unless `max` says otherwise. */
export function DateField({ hint, error, ...input }: DateInputProps & { hint?: string; error?: string }) {
  const { DateInput, clock } = useServices();
  return (
    <Field label={input.label} hint={hint} error={error}>
      <DateInput max={deviceDay(clock.now())} {...input} />
    </Field>
  );
}

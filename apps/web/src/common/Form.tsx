import { useId, type ComponentProps, type PropsWithChildren } from 'react';
import {
  FormProvider,
  useController,
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { toApiError } from '../shell/api';
import { Button } from './Button';
import { ErrorNotice } from './Status';

interface FormProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit(values: Output): Promise<void>;
  className?: string;
}

/** If `onSubmit` rejects, the error appears beside the field that it names, or else above the `SubmitButton`. */
export function Form<Values extends FieldValues, Output>(props: PropsWithChildren<FormProps<Values, Output>>) {
  const { form, onSubmit, className = 'stack', children } = props;

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
    } catch (error) {
      const { message, fields = {} } = toApiError(error);
      const fieldName = Object.keys(fields).find((name) => name in form.getValues());
      if (fieldName) form.setError(fieldName as FieldPath<Values>, { message: fields[fieldName] });
      else form.setError('root', { message });
    }
  }

  return (
    <FormProvider {...form}>
      <form className={className} noValidate onSubmit={form.handleSubmit(submitValues)}>
        {children}
      </form>
    </FormProvider>
  );
}

export function SubmitButton({ children }: PropsWithChildren) {
  const { errors, isSubmitting } = useFormState();
  return (
    <>
      <ErrorNotice error={errors.root?.message} />
      <Button type="submit" disabled={isSubmitting}>
        {children}
      </Button>
    </>
  );
}

interface TextFieldProps extends ComponentProps<'input'> {
  name: string;
  label: string;
  multiline?: boolean;
}

/** A labeled input bound to the enclosing `Form`, with its error beneath. */
export function TextField({ name, label, multiline, ...inputProps }: TextFieldProps) {
  const { field, fieldState } = useController({ name });
  const id = useId();
  const errorId = `${id}-error`;
  const controlProps = { ...field, id, 'aria-invalid': fieldState.invalid, 'aria-describedby': errorId };
  return (
    <div className="field stack">
      <label className="label" htmlFor={id}>
        {label}
      </label>
      {multiline ? (
        <textarea rows={3} {...controlProps} />
      ) : (
        <input autoComplete="off" {...inputProps} {...controlProps} />
      )}
      <p id={errorId} role="alert" className="field-error" hidden={!fieldState.error}>
        {fieldState.error?.message}
      </p>
    </div>
  );
}

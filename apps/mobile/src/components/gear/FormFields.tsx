import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, NumberField, Segmented } from '../common';

interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  hint: string;
}

export function StartingHoursField<Values extends FieldValues, Output>(props: FormFieldProps<Values, Output>) {
  return <NumberField {...props} label="Starting hours" unit="h" blank={0} placeholder="0" />;
}

/** One of `options` in a react-hook-form form. */
export function SegmentedField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & { label: string; options: Record<string, string> },
) {
  const { control, name, label, hint, options } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Segmented<string> label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

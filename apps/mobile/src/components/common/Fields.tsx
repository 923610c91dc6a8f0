import { useState, type PropsWithChildren, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { parseDecimal } from '@bikeskilog/core/format';
import { colors, fonts, radius, space, touch } from '../../constants/theme';
import { MAX_FONT_SCALE, Text } from './Text';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label over a control, with its error or hint beneath. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <Text kind="label">{label}</Text>
      {children}
      {error ? (
        <Text kind="detail" tone="due" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text kind="detail">{hint}</Text>
      )}
    </View>
  );
}

type InputProps = FieldProps & TextInputProps & { unit?: string; ref?: Ref<TextInput> };

function Input({ label, hint, error, unit, ...rest }: InputProps) {
  const [focused, setFocused] = useState(false);
  const borderColor = error ? colors.due : focused ? colors.action : colors.hairline;
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.box, { borderColor }]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.uplift}
          selectionColor={colors.action}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS scrolls the form to a multiline field's caret only if the field does not scroll itself.
          scrollEnabled={!rest.multiline}
          {...rest}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, rest.multiline && styles.multiline, rest.style]}
        />
        {unit ? <Text tone="secondary">{unit}</Text> : null}
      </View>
    </Field>
  );
}

type FormFieldProps<Values extends FieldValues, Output> = Omit<InputProps, 'error' | 'value'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A string in a react-hook-form form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return <Input {...input} ref={ref} value={value ?? ''} onChangeText={onChange} error={fieldState.error?.message} />;
}

/** A number in a react-hook-form form. It accepts "72,5", keeps what was typed, and gives `blank` when empty. */
export function NumberField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output> & { blank?: number | null },
) {
  const { control, name, blank = null, ...input } = props;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const read = (text: string) => parseDecimal(text) ?? blank;

  function type(text: string) {
    setTyped(text);
    onChange(read(text));
  }

  const shown = Object.is(read(typed), value) ? typed : String(value ?? '');
  return (
    <Input
      inputMode="decimal"
      // The iOS number pads have no return key. With this, React Native adds a Done button above them.
      returnKeyType="done"
      {...input}
      ref={ref}
      value={shown}
      onChangeText={type}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm, marginTop: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    backgroundColor: colors.card,
    borderRadius: radius.tile,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.button,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
});

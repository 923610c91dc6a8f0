import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { Platform, StyleSheet } from 'react-native';
import { deviceDay } from '@bikeskilog/core/format';
import { Button } from '../components/common/Button';
import { colors } from '../constants/theme';
import { useFormat } from '../hooks/useAccount';
import type { DateInputProps } from '../lib/services/base';

export function DateInput({ label, value, min, max, onChange }: DateInputProps) {
  const shown = useFormat().day(value, 'long');
  const picker = {
    value: parseISO(value),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(deviceDay(date.getTime())),
  };

  if (Platform.OS === 'android') {
    const open = () => DateTimePickerAndroid.open({ ...picker, mode: 'date' });
    return <Button label={shown} spokenLabel={`${label}: ${shown}`} icon="calendar" kind="secondary" onPress={open} />;
  }
  return (
    <DateTimePicker
      {...picker}
      mode="date"
      display="compact"
      themeVariant="dark"
      accentColor={colors.action}
      accessibilityLabel={label}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });

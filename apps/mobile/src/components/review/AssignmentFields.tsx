import { StyleSheet, View } from 'react-native';
import type { ActivityCategory, DayRange, GearAssignment, GearChoice } from '@bikeskilog/core/wear';
import { space } from '../../constants/theme';
import { DateField } from '../common';
import { GearPicker } from '../pickers/GearPicker';

export const NO_GEAR_CHOICE: GearChoice = { gearId: null, notMyGear: false };

export const CATEGORY_LABELS: Record<ActivityCategory, string> = { ride: 'Rides', indoor: 'Indoor', snow: 'Snow days' };
export const CATEGORY_NOUNS: Record<ActivityCategory, string> = {
  ride: 'ride',
  indoor: 'indoor ride',
  snow: 'snow day',
};

interface AssignmentFieldsProps {
  value: GearAssignment;
  /** Displayed for an end of the range that the user has not set. */
  defaultRange: DayRange;
  onChange(assignment: GearAssignment): void;
}

export function AssignmentFields({ value, defaultRange, onChange }: AssignmentFieldsProps) {
  const { from = defaultRange.from, to = defaultRange.to } = value;
  return (
    <>
      <GearPicker
        sport={value.category === 'snow' ? 'ski' : 'ride'}
        includeRetired
        value={value.choice}
        onChange={(choice) => onChange({ ...value, choice })}
      />
      <View style={styles.range}>
        <View style={styles.date}>
          <DateField label="From" value={from} onChange={(day) => onChange({ ...value, from: day })} />
        </View>
        <View style={styles.date}>
          <DateField
            label="To"
            value={to}
            onChange={(day) => onChange({ ...value, to: day })}
            error={to < from ? 'This is before the first day' : undefined}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  date: { flexGrow: 1, flexBasis: 160 },
});

import { StyleSheet, View } from 'react-native';
import type { FileOutcome, ImportResultsPage } from '@bikeskilog/core/api';
import { formatNumber } from '@bikeskilog/core/format';
import { colors, radius, space, touch } from '../../constants/theme';
import { Icon, Tap, Text } from '../common';
import { OUTCOME_STYLES } from './outcomeStyles';

const OUTCOMES = Object.keys(OUTCOME_STYLES) as FileOutcome[];

interface OutcomeFilterProps {
  counts: ImportResultsPage['counts'];
  value: FileOutcome | null;
  onChange(outcome: FileOutcome | null): void;
}

/** The file count of each outcome. Pressing one filters the list, and pressing it again clears the filter. */
export function OutcomeFilter({ counts, value, onChange }: OutcomeFilterProps) {
  return (
    <View role="group" aria-label="Results" style={styles.pills}>
      {OUTCOMES.filter((outcome) => counts[outcome]).map((outcome) => {
        const { label, icon, tone } = OUTCOME_STYLES[outcome];
        const isSelected = outcome === value;
        return (
          <Tap
            key={outcome}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : outcome)}
            style={[styles.pill, isSelected && styles.selected]}
          >
            <Icon name={icon} tone={tone} size={18} />
            <Text kind="chip">{`${label} ${formatNumber(counts[outcome] ?? 0)}`}</Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: touch.thumb,
    paddingHorizontal: space.md,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.raised, borderColor: colors.action },
});

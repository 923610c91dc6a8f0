import { format as formatDate } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { formatHours } from '@bikeskilog/core/format';
import { space } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useAccount';
import type { MonthItem } from '../../../lib/activity/listItems';
import { Text } from '../../common';

export function MonthHeading({ month }: { month: MonthItem }) {
  const format = useFormat();
  const totals = [
    month.movingSec > 0 && formatHours(month.movingSec / 3600, 1).text,
    month.distanceM > 0 && format.distance(month.distanceM).text,
  ];
  return (
    <View style={styles.heading}>
      <Text kind="label" role="heading">
        {formatDate(parseISO(month.key), 'MMMM yyyy')}
      </Text>
      <Text kind="detail">{totals.filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
});

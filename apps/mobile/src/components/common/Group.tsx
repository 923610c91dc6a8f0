import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { Text } from './Text';

/** A small spaced heading over its content. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <Text kind="label" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.item, styles.first, styles.last, styles.padded, style]} />;
}

/** One slice of a group, for lists that draw their rows one by one. */
export function GroupItem({ first, last, children }: PropsWithChildren<{ first: boolean; last: boolean }>) {
  return <View style={[styles.item, first && styles.first, last && styles.last]}>{children}</View>;
}

/** Rows on one card, with hairlines between them. */
export function Group({ children, ...rest }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...rest}>
      {rows.map((row, at) => (
        <GroupItem key={row.key} first={at === 0} last={at === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.xs },
  item: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card, borderBottomWidth: 1 },
  padded: { padding: 14, gap: space.sm },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../../constants/theme';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** For nothing to show, or an error. The children are the buttons for the next step. */
export function EmptyState({ icon, title, message, tone, children }: PropsWithChildren<EmptyStateProps>) {
  return (
    <View style={styles.state}>
      <IconTile name={icon} tone={tone} size={64} />
      <Text kind="headline" style={styles.centered}>
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" style={styles.centered}>
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
  centered: { textAlign: 'center', maxWidth: 300 },
  actions: { width: '100%', maxWidth: 260, gap: space.sm, marginTop: space.sm },
});

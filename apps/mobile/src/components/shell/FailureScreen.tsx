import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Button, EmptyState } from '../common';

/** For trouble so early or so deep that no navigation is on screen. */
export function FailureScreen({ title, message, onRetry }: { title: string; message: string; onRetry(): void }) {
  return (
    <View style={styles.screen}>
      <EmptyState icon="alert-circle-outline" tone="due" title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.canvas } });

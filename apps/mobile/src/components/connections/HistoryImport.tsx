import { StyleSheet, View } from 'react-native';
import { FULL_HISTORY_PROVIDER, type ImportStatus } from '@bikeskilog/core/api';
import { countOf, formatNumber } from '@bikeskilog/core/format';
import { space } from '../../constants/theme';
import { Button, Hint, Text } from '../common';
import { ProgressBar } from '../common/ProgressBar';
import { useSyncRequest } from './useSyncRequest';

export function HistoryImport({ history }: Pick<ImportStatus, 'history'>) {
  const request = useSyncRequest(FULL_HISTORY_PROVIDER, 'history');

  if (!history || history.phase === 'complete') {
    return (
      <View style={styles.stack}>
        {history && (
          <Hint icon="check-circle-outline">History finished: {countOf(history.totalCount, 'ride')} found</Hint>
        )}
        <Button
          label="Import full history"
          icon="history"
          kind="secondary"
          size="thumb"
          busy={request.busy}
          onPress={request.run}
        />
      </View>
    );
  }

  const { phase, processedCount, totalCount } = history;
  const isListing = phase === 'listing';
  return (
    <View style={styles.stack}>
      <Text kind="strong">
        {isListing
          ? 'Finding your rides…'
          : `Importing history: ${formatNumber(processedCount)} of ${formatNumber(totalCount)}`}
      </Text>
      <ProgressBar label="History import" fraction={isListing ? 0 : processedCount / totalCount} />
      <Text kind="detail">This continues if you close the app.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});

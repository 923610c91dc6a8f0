import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sportField, type FileOutcome, type FileResult } from '@bikeskilog/core/api';
import { countOf, SPORT_LABELS } from '@bikeskilog/core/format';
import { space } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { Button, EmptyState, GroupItem, Notice, Screen, Skeleton, useDialog } from '../common';
import { ReviewPrompt } from '../connections/ReviewPrompt';
import { ImportResultRow } from './ImportResultRow';
import { OutcomeFilter } from './OutcomeFilter';
import { TransferButton } from './TransferButton';
import { useFileUpload } from './useFileUpload';
import { useImportResults } from './useImportResults';

const SPORT_ANSWERS = sportField.options.map((sport) => ({
  label: SPORT_LABELS[sport],
  value: sport,
  kind: 'secondary' as const,
}));

const INTRODUCTION = (
  <EmptyState
    icon="tray-arrow-up"
    title="Bring in your past rides"
    message="Choose FIT, GPX or TCX files, or the zip that Strava or Garmin sends when you export your account."
  />
);

export function ImportScreen() {
  const { api } = useAccount();
  const { ask } = useDialog();
  const [outcomeFilter, setOutcomeFilter] = useState<FileOutcome | null>(null);
  const { results, hasLoadFailed, reloadResults, loadNextPage } = useImportResults(outcomeFilter);
  const { transfer, failures } = useFileUpload(reloadResults);
  const counts = results?.counts ?? {};
  const hasResults = Object.keys(counts).length > 0;
  const isFinished = hasResults && !counts.pending;
  if (outcomeFilter && !counts[outcomeFilter]) setOutcomeFilter(null);

  /** Without `file`, the answer applies to every file that needs a sport. */
  const chooseSport = useAction(async (file?: FileResult) => {
    const message = file?.name ?? 'This answers for all of these files. To answer for one, tap it in the list.';
    const sport = await ask({ title: 'Which sport was it?', message, answers: SPORT_ANSWERS });
    if (!sport) return;
    await api.send('PATCH', '/imports', { json: { id: file?.id, sport } });
    reloadResults();
  });

  const clearResults = useAction(async () => {
    await api.send('DELETE', '/imports');
    reloadResults();
  });

  const header = (
    <View style={styles.header}>
      {failures.map(({ name, reason }, index) => (
        <Notice key={index} icon="cloud-alert-outline" tone="due" title={`${name} was not uploaded`} detail={reason} />
      ))}
      {hasLoadFailed && (
        <Notice
          icon="cloud-off-outline"
          tone="secondary"
          title="Results cannot be loaded"
          detail="The app keeps trying."
        />
      )}
      {counts.pending !== undefined && (
        <Notice
          icon="timer-sand"
          tone="action"
          title={`${countOf(counts.pending, 'file')} to go`}
          detail="The import carries on if you leave this screen."
        />
      )}
      {counts.needsSport !== undefined && (
        <Notice
          icon="help-circle-outline"
          title={`Choose a sport for ${countOf(counts.needsSport, 'file')}`}
          onPress={() => chooseSport.run()}
        />
      )}
      {isFinished && <ReviewPrompt />}
      {hasResults && <OutcomeFilter counts={counts} value={outcomeFilter} onChange={setOutcomeFilter} />}
    </View>
  );
  const footer = <TransferButton label="Choose files" icon="folder-open-outline" transfer={transfer} />;

  if (!results || !hasResults) {
    return (
      <Screen title="Import files" footer={footer}>
        {header}
        {results || hasLoadFailed ? INTRODUCTION : <Skeleton />}
      </Screen>
    );
  }

  return (
    <Screen title="Import files" bare footer={footer}>
      <FlashList
        data={results.files}
        keyExtractor={(file) => file.id}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        ListHeaderComponent={header}
        ListFooterComponent={
          isFinished ? (
            <Button label="Clear this list" kind="plain" busy={clearResults.busy} onPress={clearResults.run} />
          ) : null
        }
        renderItem={({ item, index }) => (
          <GroupItem first={index === 0} last={index === results.files.length - 1}>
            <ImportResultRow file={item} onChooseSport={() => chooseSport.run(item)} />
          </GroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { gap: space.md, paddingBottom: space.md },
});

import { router } from 'expo-router';
import { countOf } from '@bikeskilog/core/format';
import { useAppSelector } from '../../hooks/useAccount';
import { selectUnresolvedActivities } from '../../store/wearSelectors';
import { Notice } from '../common';
import { useCloudConnections } from './useCloudConnections';

/** Leads to the review of imported history. It stays hidden during a history import, so that one review covers it all. */
export function ReviewPrompt() {
  const { inReview } = useAppSelector(selectUnresolvedActivities);
  const isImportingHistory = useCloudConnections().some(
    ({ importStatus }) => importStatus?.isSyncing && importStatus.history && importStatus.history.phase !== 'complete',
  );
  if (inReview.length === 0 || isImportingHistory) return null;
  return (
    <Notice
      icon="history"
      title={`Review ${countOf(inReview.length, 'imported activity', 'imported activities')}`}
      detail="Say which gear you used and when it was last serviced."
      onPress={() => router.push('/review')}
    />
  );
}

import { router } from 'expo-router';
import type { FileResult } from '@bikeskilog/core/api';
import { Icon, Row } from '../common';
import { OUTCOME_STYLES } from './outcomeStyles';

export function ImportResultRow({ file, onChooseSport }: { file: FileResult; onChooseSport(): void }) {
  const { label, icon, tone } = OUTCOME_STYLES[file.outcome];
  const openActivity = file.activityId ? () => router.push(`/activity/${file.activityId}`) : undefined;
  return (
    <Row
      testID="import-result"
      title={file.name}
      detail={file.reason ? `${label}. ${file.reason}` : label}
      leading={<Icon name={icon} tone={tone} />}
      onPress={file.outcome === 'needsSport' ? onChooseSport : openActivity}
    />
  );
}

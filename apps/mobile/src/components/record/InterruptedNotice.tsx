import { localDay, localTime } from '@bikeskilog/core/format';
import { useFormat } from '../../hooks/useAccount';
import { createActivityDraft } from '../../lib/recording/activityDraft';
import type { RecordingProgress } from '../../lib/recording/recording';
import { Notice } from '../common';
import { getSportNoun } from './labels';

export function InterruptedNotice({ progress }: { progress: RecordingProgress }) {
  const format = useFormat();
  const draft = createActivityDraft(progress);
  return (
    <Notice
      icon="history"
      title={`Your ${getSportNoun(draft.sport)} was interrupted`}
      detail={`It began on ${format.day(localDay(draft))} at ${localTime(draft)}. Everything it recorded is safe.`}
    />
  );
}

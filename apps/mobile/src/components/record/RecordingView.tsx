import { useIsFocused } from 'expo-router';
import { localDay, localTime } from '@bikeskilog/core/format';
import { useFormat } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { createActivityDraft } from '../../lib/recording/activityDraft';
import type { RecordingProgress } from '../../lib/recording/recording';
import { Chip, Notice } from '../common';
import { GearButton } from './GearButton';
import { getActivityNoun, GPS_BADGES, STATUS_BADGES } from './labels';
import { LiveStats } from './LiveStats';
import { RecordingControls } from './RecordingControls';
import { RecordLayout } from './RecordLayout';
import { useLocationAccess } from './useLocationAccess';
import { useRecordingProgress } from './useRecorder';
import { WarningNotice } from './WarningNotice';

function StatusChip({ progress: { header, gpsQuality } }: { progress: RecordingProgress }) {
  const { access } = useLocationAccess();
  if (header.status !== 'recording') return <Chip {...STATUS_BADGES[header.status]} />;
  if (access === 'denied' || access === 'servicesOff') return <Chip {...GPS_BADGES.lost} />;
  return <Chip {...GPS_BADGES[access === 'approximate' ? 'poor' : gpsQuality]} />;
}

function InterruptedNotice({ progress }: { progress: RecordingProgress }) {
  const format = useFormat();
  const draft = createActivityDraft(progress);
  return (
    <Notice
      icon="history"
      title={`Your ${getActivityNoun(draft.sport)} was interrupted`}
      detail={`It began on ${format.day(localDay(draft))} at ${localTime(draft)}. Everything it recorded is safe.`}
    />
  );
}

/** The Record tab from Start until Save or Discard. */
export function RecordingView() {
  const { recorder } = useServices();
  const progress = useRecordingProgress(useIsFocused());
  if (!progress) return null;

  const { header, track } = progress;
  return (
    <RecordLayout
      gearButton={
        <GearButton value={header} onChange={(choice) => void recorder.setChoices({ ...choice, notMyGear: false })} />
      }
      statusChip={<StatusChip progress={progress} />}
      controls={<RecordingControls header={header} />}
      track={track}
      position={track?.points.at(-1) ?? null}
    >
      {header.status === 'interrupted' && <InterruptedNotice progress={progress} />}
      <WarningNotice progress={progress} />
      <LiveStats sport={header.sport} progress={progress} />
    </RecordLayout>
  );
}

import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import type { RecordingHeader, StartOptions } from '../../lib/recording/header';
import { Button, Screen, Skeleton } from '../common';
import { DoubleTapGuard } from './DoubleTapGuard';
import { GearButton } from './GearButton';
import { InterruptedNotice } from './InterruptedNotice';
import { LiveStats } from './LiveStats';
import { RecordingChip } from './RecordingChip';
import { RecordingControls } from './RecordingControls';
import { RecordingMap } from './RecordingMap';
import { usePreviewFix } from './usePreviewFix';
import { useRecorderState, useRecordingProgress } from './useRecorder';
import { useStartRecording } from './useRecordingActions';
import { useStartOptions } from './useStartOptions';
import { WarningNotice } from './WarningNotice';

/** `recording` is null before Start. */
function LoadedRecordScreen({ recording }: { recording: RecordingHeader | null }) {
  const { recorder } = useServices();
  const isFocused = useIsFocused();
  const latestProgress = useRecordingProgress(isFocused);
  const progress = latestProgress?.header.id === recording?.id ? latestProgress : null;
  const needsPreview = !recording || (recording.status === 'recording' && !progress?.track);
  const previewFix = usePreviewFix(isFocused && needsPreview);
  const [startOptions, setStartOptions] = useStartOptions(recording !== null);
  const start = useStartRecording();

  function selectGear(choice: StartOptions) {
    if (recording) void recorder.setChoices({ ...choice, notMyGear: false });
    else setStartOptions(choice);
  }

  const header = (
    <View style={styles.header}>
      <GearButton value={recording ?? startOptions} onChange={selectGear} />
      <RecordingChip progress={progress} previewFix={previewFix} />
    </View>
  );
  const footer = recording ? (
    <DoubleTapGuard key={recording.status}>
      <RecordingControls header={recording} />
    </DoubleTapGuard>
  ) : (
    <Button label="Start" icon="play" size="glove" onPress={() => start.run(startOptions)} />
  );
  return (
    <Screen title="Record" tab header={header} footer={footer}>
      {progress?.header.status === 'interrupted' && <InterruptedNotice progress={progress} />}
      <WarningNotice progress={progress} />
      <LiveStats sport={(recording ?? startOptions).sport} progress={progress} />
      <RecordingMap progress={progress} previewPosition={previewFix} />
    </Screen>
  );
}

export function RecordScreen() {
  const { isLoaded, header } = useRecorderState();
  if (isLoaded) return <LoadedRecordScreen recording={header} />;
  return (
    <Screen title="Record" tab>
      <WarningNotice progress={null} />
      <Skeleton heights={[100, 64, 280]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
});

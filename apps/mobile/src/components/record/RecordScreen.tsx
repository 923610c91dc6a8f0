import { Screen, Skeleton } from '../common';
import { ReadyView } from './ReadyView';
import { RecordingView } from './RecordingView';
import { useRecorderState } from './useRecorder';
import { WarningNotice } from './WarningNotice';

export function RecordScreen() {
  const { isLoaded, header } = useRecorderState();
  if (header) return <RecordingView key={header.id} />;
  if (isLoaded) return <ReadyView />;
  return (
    <Screen title="Record" tab>
      <WarningNotice progress={null} />
      <Skeleton heights={[100, 64, 280]} />
    </Screen>
  );
}

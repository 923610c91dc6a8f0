import { router } from 'expo-router';
import { Button, EmptyState, Screen, Skeleton } from '../common';
import { SaveForm } from './SaveForm';
import { useRecorderState, useRecordingProgress } from './useRecorder';

function LoadedSaveScreen() {
  const progress = useRecordingProgress();
  if (progress) return <SaveForm progress={progress} />;
  return (
    <Screen title="Save">
      <EmptyState icon="check" title="Nothing to save" message="Your saved rides and snow days are under Activities.">
        <Button label="Open Activities" kind="secondary" onPress={() => router.dismissTo('/activities')} />
      </EmptyState>
    </Screen>
  );
}

export function SaveScreen() {
  const { isLoaded } = useRecorderState();
  if (isLoaded) return <LoadedSaveScreen />;
  return (
    <Screen title="Save">
      <Skeleton />
    </Screen>
  );
}

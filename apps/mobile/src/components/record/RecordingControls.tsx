import { router } from 'expo-router';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { isAwaitingSave, type RecordingHeader } from '../../lib/recording/header';
import { Button, ButtonRow } from '../common';
import { useDiscardRecording, useResumeRecording } from './useRecordingActions';

export function RecordingControls({ header }: { header: RecordingHeader }) {
  const { recorder, playHaptic } = useServices();
  const resume = useResumeRecording();
  const discard = useDiscardRecording(header);
  const pause = useAction(async () => {
    playHaptic('pause');
    await recorder.pause();
  });
  const stop = useAction(async () => {
    playHaptic('stop');
    await recorder.stop();
    router.navigate('/save');
  });

  const resumeButton = <Button label="Resume" icon="play" kind="secondary" size="glove" onPress={resume.run} />;
  if (isAwaitingSave(header)) {
    return (
      <>
        <ButtonRow>
          {resumeButton}
          <Button label="Save" icon="check" size="glove" onPress={() => router.navigate('/save')} />
        </ButtonRow>
        <Button label="Discard" kind="plain" size="thumb" onPress={discard.run} />
      </>
    );
  }
  return (
    <ButtonRow>
      {header.status === 'paused' ? (
        resumeButton
      ) : (
        <Button label="Pause" icon="pause" kind="secondary" size="glove" onPress={pause.run} />
      )}
      <Button label="Stop" icon="stop" size="glove" onPress={stop.run} />
    </ButtonRow>
  );
}

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { RecordingHeader, StartOptions } from '../../lib/recording/header';
import { useDialog } from '../common';
import { getSportNoun } from './labels';
import { useLocationAccess } from './useLocationAccess';

/** Only a denied permission prevents a start. Any lesser access starts with a warning. */
export function useStartRecording() {
  const { recorder, location, playHaptic } = useServices();
  const { setAccess } = useLocationAccess();
  return useAction(async (options: StartOptions) => {
    const access = await location.requestAccess();
    const isDenied = access === 'denied' || access === 'undetermined';
    setAccess(isDenied ? 'denied' : access);
    playHaptic(isDenied ? 'stop' : 'start');
    if (!isDenied) await recorder.start(options);
  });
}

export function useResumeRecording(onResumed?: () => void) {
  const { recorder, playHaptic } = useServices();
  return useAction(async () => {
    playHaptic('start');
    await recorder.resume();
    onResumed?.();
  });
}

export function useDiscardRecording({ sport }: RecordingHeader, onDiscarded?: () => void) {
  const { recorder } = useServices();
  const { confirm } = useDialog();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: `Discard this ${getSportNoun(sport)}?`,
      message: 'Its track and time are deleted, and it adds no wear. This cannot be undone.',
      action: 'Discard',
      cancel: 'Keep it',
      destructive: true,
    });
    if (!isConfirmed) return;
    await recorder.discard();
    onDiscarded?.();
  });
}

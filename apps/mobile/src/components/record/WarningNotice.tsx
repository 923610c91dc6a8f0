import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { RecordingProgress } from '../../lib/recording/recording';
import { Button, Notice, useDialog } from '../common';
import { useLocationAccess } from './useLocationAccess';
import { useRecordingWarning, WARNINGS } from './warnings';

/** The most serious problem with location or storage, and the action that resolves it. */
export function WarningNotice({ progress }: { progress: RecordingProgress | null }) {
  const { location, recorder } = useServices();
  const { confirm } = useDialog();
  const { setAccess } = useLocationAccess();
  const warning = useRecordingWarning(progress);

  const openSettings = useAction(location.openSettings);

  const restartUpdates = useAction(async () => {
    setAccess(await location.requestAccess());
    await recorder.handleForeground();
  });

  const requestBackgroundAccess = useAction(async () => {
    const access = await location.requestBackgroundAccess();
    setAccess(access);
    if (access !== 'whileInUse') return;
    const shouldOpenSettings = await confirm({
      title: 'Record with the screen locked',
      message: 'In Settings, allow location all the time. Bike Ski Log tracks you only between Start and Stop.',
      action: 'Open settings',
      cancel: 'Not now',
    });
    if (shouldOpenSettings) await location.openSettings(access);
  });

  if (!warning) return null;
  const { recordingDetail, detail, ...notice } = WARNINGS[warning];
  const size = progress ? 'glove' : 'button';
  return (
    <Notice
      {...notice}
      detail={progress ? (recordingDetail ?? detail) : detail}
      onPress={warning === 'whileInUse' ? requestBackgroundAccess.run : undefined}
    >
      {warning === 'denied' || warning === 'servicesOff' || warning === 'approximate' ? (
        <Button label="Open settings" kind="secondary" size={size} onPress={() => openSettings.run(warning)} />
      ) : (
        warning === 'location' && <Button label="Try again" kind="secondary" size={size} onPress={restartUpdates.run} />
      )}
    </Notice>
  );
}

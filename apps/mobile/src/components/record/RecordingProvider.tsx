import { router, usePathname } from 'expo-router';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useServices } from '../../hooks/useServices';
import { LocationAccessContext, useLocationAccessMonitor } from './useLocationAccess';
import { useRecorderState } from './useRecorder';

const CHECKPOINT_INTERVAL_MS = 1000;

/** Opens the Record tab at launch when there is an unsaved recording, unless a link opened another screen. */
function RecoveryRedirect() {
  const { isLoaded, header } = useRecorderState();
  const pathname = usePathname();
  const hasChecked = useRef(false);

  useEffect(() => {
    if (!isLoaded || hasChecked.current) return;
    hasChecked.current = true;
    if (header && pathname === '/') router.navigate('/record');
  }, [isLoaded, header, pathname]);

  return null;
}

/** Unmounting leaves the recording running: Android unmounts every screen when the app is swiped away. */
export function RecordingProvider({ children }: PropsWithChildren) {
  const { recorder, keepScreenAwake } = useServices();
  const account = useAccount();
  const isAppActive = useIsAppActive();
  const { isLoaded, header, hasStorageError } = useRecorderState();
  const isRecording = header?.status === 'recording';
  const locationAccess = useLocationAccessMonitor(isRecording);

  useEffect(() => void recorder.attachAccount(account), [recorder, account]);

  // Runs again at a change of access, because updates do not resume by themselves once access returns.
  useEffect(() => {
    if (isLoaded && isAppActive) void recorder.handleForeground();
  }, [recorder, isLoaded, isAppActive, locationAccess.access]);

  useEffect(() => {
    if (!isRecording && !hasStorageError) return;
    const timer = setInterval(() => void recorder.checkpoint(), CHECKPOINT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder, isRecording, hasStorageError]);

  useEffect(() => {
    if (isRecording && isAppActive) return keepScreenAwake();
  }, [keepScreenAwake, isRecording, isAppActive]);

  return (
    <LocationAccessContext value={locationAccess}>
      {children}
      <RecoveryRedirect />
    </LocationAccessContext>
  );
}

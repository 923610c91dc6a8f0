import { useRecorderState } from './useRecorder';

/** True from Start until Save or Discard. Sign-out stops such a recording and keeps it for the account's next sign-in. */
export const useHasUnsavedRecording = (): boolean => useRecorderState().header !== null;

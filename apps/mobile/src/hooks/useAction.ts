import { useRef, useState } from 'react';
import { useToast } from '../components/common/Toast';
import { errorText, isExplained } from '../lib/errorText';
import { useServices } from './useServices';

/** Runs what a button does: once at a time, so that a double tap acts once, and with any failure shown. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>) {
  const { crashes } = useServices();
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function perform(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      if (!isExplained(error)) crashes.report(error, 'action');
      toast(errorText(error), 'due');
    }
    running.current = false;
    setBusy(false);
  }

  return { run: (...args: Args) => void perform(...args), busy };
}

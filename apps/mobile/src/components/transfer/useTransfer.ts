import { useRef, useState } from 'react';
import { useAction } from '../../hooks/useAction';

type Transfer = (signal: AbortSignal, setProgressText: (text: string) => void) => Promise<void>;

/** Runs a cancellable upload or download. `progressText` is null while none is in progress. */
export function useTransfer(runTransfer: Transfer) {
  const controller = useRef<AbortController>(null);
  const [progressText, setProgressText] = useState<string | null>(null);

  const { run } = useAction(async () => {
    controller.current = new AbortController();
    const { signal } = controller.current;
    try {
      await runTransfer(signal, setProgressText);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setProgressText(null);
    }
  });

  return { progressText, startTransfer: run, cancelTransfer: () => controller.current?.abort() };
}

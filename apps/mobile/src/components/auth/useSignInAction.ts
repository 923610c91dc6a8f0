import { useState } from 'react';
import { useAction } from '../../hooks/useAction';

/** Like `useAction`, but the failure stays on the screen until the next try. */
export function useSignInAction() {
  const [error, setError] = useState<unknown>(null);
  const action = useAction(async (work: () => Promise<unknown>) => {
    setError(null);
    await work().catch(setError);
  });
  return { ...action, error };
}

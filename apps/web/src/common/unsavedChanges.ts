import { createContext, use, useEffect, useId } from 'react';
import { useConfirm } from './Confirm';

/** The ids of the mounted components that hold unsaved input. */
const UnsavedIdsContext = createContext(new Set<string>());

/** While `hasChanges`, closing the page and `useConfirmDiscard` both ask first. */
export function useUnsavedChangesGuard(hasChanges: boolean): void {
  const unsavedIds = use(UnsavedIdsContext);
  const id = useId();

  useEffect(() => {
    if (!hasChanges) return;
    const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    unsavedIds.add(id);
    window.addEventListener('beforeunload', preventUnload);
    return () => {
      unsavedIds.delete(id);
      window.removeEventListener('beforeunload', preventUnload);
    };
  }, [hasChanges, unsavedIds, id]);
}

/** Returns a function that resolves with true if nothing is unsaved or the user agrees to discard it. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const unsavedIds = use(UnsavedIdsContext);
  const confirm = useConfirm();
  const question = { title: 'Discard your changes?', message: 'What you entered here has not been saved.' };
  return async () =>
    unsavedIds.size === 0 || confirm({ ...question, action: 'Discard', cancel: 'Keep editing', destructive: true });
}

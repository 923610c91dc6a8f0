import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { Button } from './Button';

interface Question {
  title: string;
  message: string;
  action: string;
  cancel?: string;
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks in a modal dialog and resolves with true if the user chooses its action. */
export const useConfirm = (): Confirm => use(ConfirmContext)!;

const openModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [pending, setPending] = useState<(Question & { resolve(isConfirmed: boolean): void }) | null>(null);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setPending({ ...question, resolve })),
    [],
  );

  function resolvePending(isConfirmed: boolean) {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <dialog
          ref={openModal}
          className="dialog"
          aria-label={pending.title}
          onClose={(event) => resolvePending(event.currentTarget.returnValue === 'confirm')}
        >
          <form method="dialog" className="stack">
            <h2>{pending.title}</h2>
            <p className="secondary">{pending.message}</p>
            <Button type="submit" value="confirm" kind={pending.destructive ? 'destructive' : 'primary'}>
              {pending.action}
            </Button>
            <Button type="submit" kind="plain">
              {pending.cancel ?? 'Cancel'}
            </Button>
          </form>
        </dialog>
      )}
    </ConfirmContext>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { ConfirmProvider } from '../common/Confirm';
import { PageHeader } from './PageHeader';
import { useSessionState } from './session';
import { SignIn } from './SignIn';
import { createStore } from './store';
import '../common/base.css';
import '../common/components.css';
import './shell.css';

interface PageOptions {
  title: string;
  /** Shown above the sign-in form. */
  introduction: string;
  /** Each page has its own session, so that a mechanic can use the builder with a private address. */
  sessionKey: string;
}

function SessionGate({ title, introduction, children }: PropsWithChildren<PageOptions>) {
  const { current, isExpired } = useSessionState();
  return (
    <>
      {(!current || isExpired) && <SignIn title={title} introduction={introduction} />}
      {current && (
        <div key={current.user.id} className="page" hidden={isExpired}>
          <PageHeader title={title} email={current.user.email} />
          {children}
        </div>
      )}
    </>
  );
}

export function mountPage(page: ReactNode, options: PageOptions): void {
  createRoot(document.getElementById('root')!).render(
    <Provider store={createStore(options.sessionKey)}>
      <ConfirmProvider>
        <SessionGate {...options}>{page}</SessionGate>
      </ConfirmProvider>
    </Provider>,
  );
}

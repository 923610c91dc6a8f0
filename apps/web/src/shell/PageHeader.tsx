import { useDispatch } from 'react-redux';
import { Button } from '../common/Button';
import { useConfirmDiscard } from '../common/unsavedChanges';
import { api, useCloseSessionMutation } from './api';
import { Brand } from './Brand';
import { signedOut } from './session';

export function PageHeader({ title, email }: { title: string; email: string }) {
  const dispatch = useDispatch();
  const confirmDiscard = useConfirmDiscard();
  const [closeSession, { isLoading }] = useCloseSessionMutation();

  async function signOut() {
    if (!(await confirmDiscard())) return;
    // If the request fails, the token is not revoked, but its only copy is still deleted.
    await closeSession();
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
  }

  return (
    <header className="page-header">
      <Brand title={title} />
      <span className="detail account-email">{email}</span>
      <Button kind="plain" disabled={isLoading} onClick={signOut}>
        Sign out
      </Button>
    </header>
  );
}

import { ApiError } from '../../api/client';
import { errorText } from '../../lib/errorText';
import { Notice } from '../common';

export function SignInProblem({ error }: { error: unknown }) {
  if (!error) return null;
  if (error instanceof ApiError && error.status === 0) {
    return (
      <Notice
        icon="cloud-off-outline"
        title="The server is not answering"
        detail="Check your connection and try again."
      />
    );
  }
  return <Notice icon="alert-circle-outline" tone="due" title="Sign-in failed" detail={`${errorText(error)}.`} />;
}

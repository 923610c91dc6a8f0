import { countOf } from '@bikeskilog/core/format';
import { useAppSelector, useProfile } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { selectUnsent } from '../../store/selectors';
import { useDialog } from '../common';
import { useHasUnsavedRecording } from '../record/useHasUnsavedRecording';

/** Signs out after a confirmation that names any work that exists only on this phone. */
export function useSignOut() {
  const session = useSession();
  const { email } = useProfile();
  const { confirm } = useDialog();
  const unsentCount = useAppSelector(selectUnsent).length;
  const hasUnsavedRecording = useHasUnsavedRecording();

  return useAction(async () => {
    const warnings = [];
    if (unsentCount > 0) warnings.push(`You have ${countOf(unsentCount, 'change')} that did not upload yet.`);
    if (hasUnsavedRecording) warnings.push('You have a recording that is not saved.');
    const hasLocalWork = warnings.length > 0;
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: hasLocalWork
        ? `${warnings.join(' ')} This work stays on this phone only, until you sign in here again as ${email}.`
        : `Everything is uploaded. Sign in as ${email} to get it back.`,
      action: hasLocalWork ? 'Sign out anyway' : 'Sign out',
      destructive: hasLocalWork,
    });
    if (isConfirmed) await session.signOut();
  });
}

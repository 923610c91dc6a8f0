import { isCounted } from '@bikeskilog/core/activity';
import type { Activity, ActivityPatch } from '@bikeskilog/core/api';
import { SPORT_LABELS } from '@bikeskilog/core/format';
import { useAccount } from '../../../hooks/useAccount';
import { useAction } from '../../../hooks/useAction';
import { goBack } from '../../../lib/navigation';
import { deleteActivity, editActivity } from '../../../store/writes/activities';
import { useDialog, useToast } from '../../common';

/** An action that applies a patch to `activity`, then shows `successMessage` if one is given. */
export function useEditActivity(activity: Activity) {
  const account = useAccount();
  const showToast = useToast();
  return useAction(async (patch: ActivityPatch, successMessage?: string) => {
    await editActivity(account, activity, patch);
    if (successMessage) showToast(successMessage);
  });
}

/** An action that asks for confirmation, deletes `activity` and leaves the screen. */
export function useDeleteActivity(activity: Activity) {
  const account = useAccount();
  const { confirm } = useDialog();
  const showToast = useToast();
  const sportLabel = SPORT_LABELS[activity.sport];

  return useAction(async () => {
    const consequence = isCounted(activity)
      ? 'It leaves your stats, and its wear comes off your gear.'
      : 'It has not counted toward your wear or stats.';
    const isConfirmed = await confirm({
      title: `Delete this ${sportLabel.toLowerCase()}?`,
      message: `${consequence} This cannot be undone.`,
      action: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    // Navigating first avoids a flash of the "Not found" screen.
    goBack();
    await deleteActivity(account, activity);
    showToast(`${sportLabel} deleted`);
  });
}

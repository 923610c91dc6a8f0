import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { removeUnusedPhotoFiles } from '../../lib/wear/photoFiles';
import { watchReminder } from '../../lib/wear/reminder';
import { formatStatusChanges, watchStatusChanges } from '../../lib/wear/statusChanges';
import { useToast } from '../common';

/** Runs the wear feature's background effects for the signed-in account. */
export function WearWatcher() {
  const account = useAccount();
  const session = useSession();
  const { reminders, crashes } = useServices();
  const showToast = useToast();

  useEffect(
    () => watchStatusChanges(account.store, (parts) => showToast(formatStatusChanges(parts), parts[0].status)),
    [account, showToast],
  );

  useEffect(() => {
    const reportError = (error: unknown) => crashes.report(error, 'reminder');
    const unsubscribe = watchReminder(account, reminders, reportError);
    return () => {
      unsubscribe();
      // Android also unmounts the app when it destroys the activity, and the reminder must outlive that.
      const hasSignedOut = session.state.get().account !== account;
      if (hasSignedOut) reminders.cancel().catch(reportError);
    };
  }, [account, session, reminders, crashes]);

  useEffect(() => reminders.addTapListener(() => router.navigate('/due')), [reminders]);

  useEffect(() => {
    removeUnusedPhotoFiles(account).catch((error: unknown) => crashes.report(error, 'storage'));
  }, [account, crashes]);

  return null;
}

import { countOf } from '@bikeskilog/core/format';
import type { Tone } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAccount';
import { selectUnsent } from '../../store/selectors';
import type { IconName } from '../common';

interface SyncStatus {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

const KEPT = 'Everything you do is kept on this phone';

const PROBLEMS = {
  offline: {
    title: 'Offline',
    detail: `${KEPT} and uploads when you are back online.`,
    icon: 'cloud-off-outline',
    tone: 'secondary',
  },
  unreachable: {
    title: 'Cannot reach the server',
    detail: `${KEPT}, and the app keeps trying.`,
    icon: 'cloud-off-outline',
    tone: 'secondary',
  },
  server: {
    title: 'The server is having trouble',
    detail: `${KEPT}, and the app keeps trying.`,
    icon: 'cloud-alert-outline',
    tone: 'soon',
  },
  signIn: {
    title: 'Sign in again to sync',
    detail: `${KEPT} until you do.`,
    icon: 'account-alert-outline',
    tone: 'soon',
  },
  storage: {
    title: 'Cannot save to this phone',
    detail: 'Free up some space. The app keeps trying.',
    icon: 'content-save-alert-outline',
    tone: 'due',
  },
} satisfies Record<string, SyncStatus>;

/** What holds syncing up, in words, or null when nothing does. */
export function useSyncStatus(): SyncStatus | null {
  const { online, problem } = useAppSelector((state) => state.sync);
  const unsent = useAppSelector(selectUnsent);
  const failed = unsent.filter((write) => write.state === 'failed').length;

  if (failed > 0 && problem !== 'signIn') {
    const title = `${countOf(failed, 'change')} could not upload`;
    return { title, detail: 'Nothing is lost. Retry or discard each one.', icon: 'cloud-alert-outline', tone: 'due' };
  }
  const status = online ? problem && PROBLEMS[problem] : PROBLEMS.offline;
  if (!status || unsent.length === 0) return status;
  return { ...status, title: `${status.title} · ${countOf(unsent.length, 'change')} waiting` };
}

import { useAppSelector } from '../../hooks/useAccount';
import { selectUnsentById } from '../../store/selectors';
import { Chip } from '../common';

/** Whether a record has changes that wait or have failed. */
export const useUnsentState = (id: string) => useAppSelector((state) => selectUnsentById(state).get(id));

/** Shows on a record that its changes have not reached the server. */
export function SyncChip({ id }: { id: string }) {
  const state = useUnsentState(id);
  if (state === 'failed') return <Chip label="Upload failed" tone="due" icon="cloud-alert-outline" />;
  return state ? <Chip label="Waiting to upload" icon="cloud-upload-outline" /> : null;
}

import type { PropsWithChildren } from 'react';
import { useAppSelector } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
// Importing from `../common` would be circular, because its `MissingScreen` imports this module.
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';

/** Wraps an empty state, so that an account that has not arrived on this phone yet never reads as empty. */
export function WhenLoaded({ children }: PropsWithChildren) {
  const complete = useAppSelector((state) => state.records.complete);
  const heldUp = useAppSelector(({ sync }) => !sync.online || sync.problem !== null);
  const { refreshing, onRefresh } = useRefresh();

  if (complete) return children;
  if (!heldUp) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="secondary"
      title="Your log has not arrived yet"
      message="This phone needs a connection once to fetch your account."
    >
      <Button label="Try again" kind="secondary" busy={refreshing} onPress={onRefresh} />
    </EmptyState>
  );
}

import { use } from 'react';
import { AccountContext } from '../../hooks/useAccount';
import { goBack } from '../../lib/navigation';
import { WhenLoaded } from '../sync/WhenLoaded';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** The screen for an unknown route or a deleted record. `what` is a noun such as "activity". */
export function MissingScreen({ what }: { what: string }) {
  const isSignedIn = use(AccountContext) !== null;
  const message = (
    <EmptyState
      icon="map-marker-question-outline"
      tone="secondary"
      title={`This ${what} is not here`}
      message="It may have been deleted."
    >
      <Button label="Go back" kind="secondary" onPress={goBack} />
    </EmptyState>
  );
  // Until the first sync completes, a record can be absent only because it has not been downloaded.
  return (
    <Screen title={what[0].toUpperCase() + what.slice(1)}>
      {isSignedIn ? <WhenLoaded>{message}</WhenLoaded> : message}
    </Screen>
  );
}

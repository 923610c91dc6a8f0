import { Stack } from 'expo-router';
import { Provider } from 'react-redux';
import { ConnectionWatcher } from '../../src/components/connections/ConnectionWatcher';
import { WearWatcher } from '../../src/components/gear/WearWatcher';
import { HealthProvider } from '../../src/components/health/HealthProvider';
import { RecordingProvider } from '../../src/components/record/RecordingProvider';
import { AccountContext } from '../../src/hooks/useAccount';
import { useKeepInSync } from '../../src/hooks/useKeepInSync';
import { useObservable } from '../../src/hooks/useObservable';
import { useSession } from '../../src/hooks/useSession';

export const unstable_settings = { anchor: '(tabs)' };

/** The iOS back gesture is limited to the screen's edge, so it does not compete with map pans or chart scrubbing. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function SyncWatcher() {
  useKeepInSync();
  return null;
}

export default function AccountLayout() {
  const { account } = useObservable(useSession().state);
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <Provider store={account.store}>
        <RecordingProvider>
          <HealthProvider>
            <Stack screenOptions={SCREEN_OPTIONS} />
          </HealthProvider>
        </RecordingProvider>
        <SyncWatcher />
        <WearWatcher />
        <ConnectionWatcher />
      </Provider>
    </AccountContext>
  );
}

import { Stack } from 'expo-router';
import { Provider } from 'react-redux';
import { ConnectionWatcher } from '../../src/components/connections/ConnectionWatcher';
import { WearWatcher } from '../../src/components/gear/WearWatcher';
import { HealthWatcher } from '../../src/components/health/HealthWatcher';
import { RecordingProvider } from '../../src/components/record/RecordingProvider';
import { AccountContext } from '../../src/hooks/useAccount';
import { useKeepInSync } from '../../src/hooks/useKeepInSync';
import { useObservable } from '../../src/hooks/useObservable';
import { useSession } from '../../src/hooks/useSession';

export const unstable_settings = { anchor: '(tabs)' };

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
          <Stack screenOptions={{ headerShown: false }} />
        </RecordingProvider>
        <SyncWatcher />
        <WearWatcher />
        <ConnectionWatcher />
        <HealthWatcher />
      </Provider>
    </AccountContext>
  );
}

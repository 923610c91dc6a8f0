import { CLOUD_PROVIDERS } from '@bikeskilog/core/api';
import { useAppSelector } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import { Group, Hint, Screen, Section } from '../common';
import { HealthRow } from '../health/HealthRow';
import { WhenLoaded } from '../sync/WhenLoaded';
import { TransferSection } from '../transfer/TransferSection';
import { ConnectionBanner } from './ConnectionBanner';
import { ProviderRow } from './ProviderRow';
import { ReviewPrompt } from './ReviewPrompt';
import { useCloudConnections } from './useCloudConnections';
import { useConfiguredProviders } from './useConfiguredProviders';
import { useSignInFromLaunchLink } from './useSignIn';

export function ConnectionsScreen() {
  useSignInFromLaunchLink();
  const activeConnections = useCloudConnections().filter((connection) => connection.state !== 'off');
  const configuredProviders = useConfiguredProviders();
  const isOnline = useAppSelector((state) => state.sync.online);

  return (
    <Screen title="Connections" refresh={useRefresh()}>
      {!isOnline && (
        <Hint icon="cloud-off-outline">You are offline. Connecting or disconnecting needs the network.</Hint>
      )}
      <ConnectionBanner />
      <ReviewPrompt />
      <Section title="Automatic imports">
        <WhenLoaded>
          <Group>
            {CLOUD_PROVIDERS.map((provider) => (
              <ProviderRow
                key={provider}
                provider={provider}
                connection={activeConnections.find((connection) => connection.provider === provider)}
                isConfigured={configuredProviders?.includes(provider) ?? true}
              />
            ))}
          </Group>
          <HealthRow />
        </WhenLoaded>
        <Hint>A ride that arrives from two places counts once. For older rides, use Import files.</Hint>
      </Section>
      <TransferSection />
    </Screen>
  );
}

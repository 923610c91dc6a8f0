import { router } from 'expo-router';
import { useState } from 'react';
import { ROUTE_PROVIDERS, type RouteProviderName } from '@bikeskilog/core/api';
import { SOURCE_LABELS } from '@bikeskilog/core/format';
import { useAccount, useAppSelector, useRecords } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { errorText } from '../../lib/errorText';
import { Button, Group, Hint, Row, Section, Text } from '../common';

/** The server waits for the provider before it responds. */
const SEND_TIMEOUT_MS = 60_000;

export function SendRouteSection({ routeId }: { routeId: string }) {
  const connections = useRecords('connections');
  const isOnline = useAppSelector((state) => state.sync.online);
  const providers = ROUTE_PROVIDERS.filter((name) =>
    connections.some(({ provider, state }) => provider === name && state !== 'off'),
  );

  return (
    <Section title="Send to">
      <Group>
        {providers.map((provider) => (
          <SendRouteRow key={provider} routeId={routeId} provider={provider} disabled={!isOnline} />
        ))}
        {providers.length === 0 && (
          <Row
            title="Connect a GPS service"
            detail="Garmin, Wahoo, Karoo or Ride with GPS"
            onPress={() => router.push('/settings/connections')}
          />
        )}
      </Group>
      {providers.length > 0 && !isOnline && (
        <Hint icon="cloud-off-outline">Sending needs a connection. Export works offline.</Hint>
      )}
    </Section>
  );
}

interface SendRouteRowProps {
  routeId: string;
  provider: RouteProviderName;
  disabled: boolean;
}

function SendRouteRow({ routeId, provider, disabled }: SendRouteRowProps) {
  const { api } = useAccount();
  const [result, setResult] = useState<{ tone: 'ok' | 'due'; message: string } | null>(null);
  const label = SOURCE_LABELS[provider];

  const sendRoute = useAction(async () => {
    try {
      await api.send('POST', `/routes/${routeId}/send`, { json: { provider }, timeoutMs: SEND_TIMEOUT_MS });
      setResult({ tone: 'ok', message: `Sent to ${label}` });
    } catch (error) {
      setResult({ tone: 'due', message: errorText(error) });
    }
  });

  const button = (
    <Button
      label="Send"
      spokenLabel={`Send to ${label}`}
      icon="send-outline"
      kind="secondary"
      size="thumb"
      busy={sendRoute.busy}
      disabled={disabled}
      onPress={sendRoute.run}
    />
  );

  return (
    <Row title={label} trailing={button}>
      {result && (
        <Text kind="detail" tone={result.tone} role="alert">
          {result.message}
        </Text>
      )}
    </Row>
  );
}

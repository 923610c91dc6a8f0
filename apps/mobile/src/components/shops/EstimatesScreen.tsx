import { router } from 'expo-router';
import { useMemo } from 'react';
import type { ShopEstimate } from '@bikeskilog/core/api';
import { useRecords } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import { Button, EmptyState, Screen, Section } from '../common';
import { WhenLoaded } from '../sync/WhenLoaded';
import { EstimateCard } from './EstimateCard';

export function EstimatesScreen() {
  const records = useRecords('estimates');
  const estimates = useMemo(() => [...records].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1)), [records]);
  const refresh = useRefresh();

  return (
    <Screen title="Shop Estimates" refresh={refresh}>
      <EstimateSection
        title="Waiting for your answer"
        estimates={estimates.filter(({ state }) => state === 'pending')}
      />
      <EstimateSection title="Answered" estimates={estimates.filter(({ state }) => state !== 'pending')} />
      {estimates.length === 0 && (
        <WhenLoaded>
          <EmptyState
            icon="storefront-outline"
            title="No estimates yet"
            message="Open your gear in Quiver to link it to a shop. The shop’s estimates then arrive here for your approval."
          >
            <Button label="Open Quiver" kind="secondary" onPress={() => router.dismissTo('/')} />
          </EmptyState>
        </WhenLoaded>
      )}
    </Screen>
  );
}

function EstimateSection({ title, estimates }: { title: string; estimates: ShopEstimate[] }) {
  if (estimates.length === 0) return null;
  return (
    <Section title={title}>
      {estimates.map((estimate) => (
        <EstimateCard key={estimate.id} estimate={estimate} />
      ))}
    </Section>
  );
}

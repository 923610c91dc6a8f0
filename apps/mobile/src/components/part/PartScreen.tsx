import { router } from 'expo-router';
import type { Part } from '@bikeskilog/core/api';
import { partLabel } from '@bikeskilog/core/format';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { editPart } from '../../store/writes/parts';
import { Button, ButtonRow, Menu, MissingScreen, Notice, Screen, type MenuItem } from '../common';
import { usePartWear } from '../gear/useWear';
import { LogServiceButton } from '../service/LogServiceButton';
import { LedgerSection } from './LedgerSection';
import { PartSummary } from './PartSummary';
import { PastServicesSection } from './PastServicesSection';

export function PartScreen({ partId }: { partId: string }) {
  const account = useAccount();
  const wear = usePartWear(partId);
  const toggleEnabled = useAction((part: Part) => editPart(account, part, { enabled: !part.enabled }));
  if (!wear) return <MissingScreen what="part" />;

  const { gearWear, partWear } = wear;
  const { part } = partWear;
  const openEditor = () => router.push(`/part/${partId}/edit`);
  const menuItems: MenuItem[] = [
    { title: 'Edit part', detail: 'Interval and starting hours', icon: 'pencil-outline', onPress: openEditor },
    {
      title: 'Set last-service date',
      icon: 'calendar-check-outline',
      onPress: () => router.push(`/gear/${part.gearId}/last-services`),
    },
    { title: part.enabled ? 'Switch off' : 'Switch on', icon: 'power', onPress: () => toggleEnabled.run(part) },
  ];

  return (
    <Screen
      title={`${partLabel(part)} · ${gearWear.gear.name}`}
      action={<Menu title={partLabel(part)} items={menuItems} />}
      footer={
        <ButtonRow>
          <Button label="Edit interval" kind="secondary" onPress={openEditor} />
          <LogServiceButton gearId={part.gearId} partId={partId} />
        </ButtonRow>
      }
    >
      {!part.enabled && (
        <Notice
          icon="power"
          tone="secondary"
          title="Switched off"
          detail="Its hours still add up, but it never shows as due."
        >
          <Button label="Switch on" kind="secondary" onPress={() => toggleEnabled.run(part)} />
        </Notice>
      )}
      <PartSummary gearWear={gearWear} partWear={partWear} />
      <LedgerSection gearWear={gearWear} partWear={partWear} />
      <PastServicesSection gearWear={gearWear} part={part} />
    </Screen>
  );
}

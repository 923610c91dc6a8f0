import { router } from 'expo-router';
import { hasFork, type Gear } from '@bikeskilog/core/api';
import { formatHours, formatNumber } from '@bikeskilog/core/format';
import { sortServicesNewestFirst } from '@bikeskilog/core/wear';
import { useFormat } from '../../hooks/useAccount';
import type { GearWearWithRecords } from '../../store/wearSelectors';
import {
  Button,
  ButtonRow,
  IconButton,
  MissingScreen,
  Notice,
  Screen,
  Segmented,
  Stat,
  StatRow,
  Text,
} from '../common';
import { HistoryTab } from '../service/HistoryTab';
import { LogServiceButton } from '../service/LogServiceButton';
import { SuspensionTab } from '../suspension/SuspensionTab';
import { PartsTab } from './PartsTab';
import { useToggleRetired } from './GearRemoval';
import { useGearWear } from './useWear';

function GearTotals({ gearWear }: { gearWear: GearWearWithRecords }) {
  const format = useFormat();
  const isBike = gearWear.gear.type === 'bike';
  const lastService = sortServicesNewestFirst(gearWear.records.services).find(({ kind }) => kind === 'service');
  return (
    <StatRow>
      <Stat label={isBike ? 'Ridden' : 'On snow'} {...formatHours(gearWear.totalHours, 1)} />
      <Stat
        label={`${isBike ? 'Ride' : 'Snow day'}${gearWear.activityCount === 1 ? '' : 's'}`}
        value={formatNumber(gearWear.activityCount)}
      />
      <Stat label="Last service" value={lastService ? format.day(lastService.date, 'short') : 'None'} />
    </StatRow>
  );
}

function RetiredNotice({ gear }: { gear: Gear }) {
  const restore = useToggleRetired(gear);
  return (
    <Notice
      icon="archive-outline"
      tone="secondary"
      title="Retired"
      detail="It is left out of pickers and the due list."
    >
      <Button label="Restore" kind="secondary" busy={restore.busy} onPress={restore.run} />
    </Notice>
  );
}

export function GearScreen({ gearId, requestedTab }: { gearId: string; requestedTab?: string }) {
  const gearWear = useGearWear(gearId);
  if (!gearWear) return <MissingScreen what="gear" />;

  const { gear } = gearWear;
  const tabs = { parts: 'Parts', history: 'History', ...(hasFork(gear) && { suspension: 'Suspension' }) };
  const tab = Object.keys(tabs).find((name) => name === requestedTab) ?? 'parts';
  const description = [gear.year, gear.brand, gear.model].filter(Boolean).join(' ');

  return (
    <Screen
      title={gear.name}
      action={
        <IconButton label="Edit gear" icon="pencil-outline" onPress={() => router.push(`/gear/${gearId}/edit`)} />
      }
      footer={
        <ButtonRow>
          {gear.type === 'bike' && (
            <Button label="Problem Solver" kind="secondary" onPress={() => router.push(`/gear/${gearId}/solver`)} />
          )}
          <LogServiceButton gearId={gearId} />
        </ButtonRow>
      }
    >
      {gear.retired && <RetiredNotice gear={gear} />}
      {description ? <Text kind="detail">{description}</Text> : null}
      <GearTotals gearWear={gearWear} />
      <Segmented<string>
        tabs
        label="Gear sections"
        options={tabs}
        value={tab}
        onChange={(nextTab) => router.setParams({ tab: nextTab })}
      />
      {tab === 'parts' && <PartsTab gearWear={gearWear} />}
      {tab === 'history' && <HistoryTab gearWear={gearWear} />}
      {tab === 'suspension' && <SuspensionTab gear={gear} />}
    </Screen>
  );
}

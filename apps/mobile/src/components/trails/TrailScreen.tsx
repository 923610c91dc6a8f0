import { router } from 'expo-router';
import { useState } from 'react';
import type { Trail } from '@bikeskilog/core/api';
import { formatNumber, formatStopwatch, localDay, localTime } from '@bikeskilog/core/format';
import { compareEfforts } from '@bikeskilog/core/trails';
import { useAccount, useAppSelector, useFormat, useRecord } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useRefresh } from '../../hooks/useRefresh';
import { goBack } from '../../lib/navigation';
import { selectEfforts, selectPersonalBests, type EffortDetails } from '../../store/trailSelectors';
import { deleteTrail } from '../../store/writes/trails';
import {
  Button,
  EmptyState,
  Group,
  Hint,
  Menu,
  MissingScreen,
  Screen,
  Section,
  Segmented,
  Stat,
  StatRow,
  useDialog,
} from '../common';
import { usePagination } from '../gear/usePagination';
import { EffortRow } from './EffortRow';
import { TrailMap } from './TrailMap';
import { usePollAfterUpload } from './usePollAfterUpload';

const SORT_LABELS = { fastest: 'Fastest', newest: 'Newest' };
type SortOrder = keyof typeof SORT_LABELS;
const COMPARATORS: Record<SortOrder, typeof compareEfforts> = {
  fastest: compareEfforts,
  newest: (a, b) => (a.startAt < b.startAt ? 1 : -1),
};

function PrivateTrailMenu({ trail }: { trail: Trail }) {
  const account = useAccount();
  const { confirm } = useDialog();
  const remove = useAction(async () => {
    const message = 'Your times on it are deleted too. The rides stay.';
    if (!(await confirm({ title: `Delete ${trail.name}?`, message, action: 'Delete', destructive: true }))) return;
    goBack('/trail');
    await deleteTrail(account, trail);
  });
  return (
    <Menu
      title={trail.name}
      items={[
        { title: 'Rename', icon: 'pencil-outline', onPress: () => router.push(`/trail/${trail.id}/rename`) },
        { title: 'Delete trail', icon: 'trash-can-outline', tone: 'due', onPress: remove.run },
      ]}
    />
  );
}

function EffortList({ efforts }: { efforts: EffortDetails[] }) {
  const format = useFormat();
  const [sortOrder, setSortOrder] = useState<SortOrder>('fastest');
  const { visibleItems, hiddenItems, showMore } = usePagination([...efforts].sort(COMPARATORS[sortOrder]));
  return (
    <Section title="Your times · only you see these">
      {efforts.length > 1 && (
        <Segmented<SortOrder> label="Order" options={SORT_LABELS} value={sortOrder} onChange={setSortOrder} />
      )}
      <Group>
        {visibleItems.map((effort) => {
          const start = { startAt: effort.startAt, utcOffsetMin: effort.activity.utcOffsetMin };
          return (
            <EffortRow
              key={effort.id}
              effort={effort}
              title={format.day(localDay(start))}
              detail={`At ${localTime(start)}`}
              onPress={() => router.push(`/activity/${effort.activityId}`)}
            />
          );
        })}
      </Group>
      {hiddenItems.length > 0 && <Button label="Show more" kind="secondary" onPress={showMore} />}
    </Section>
  );
}

export function TrailScreen({ trailId }: { trailId: string }) {
  const format = useFormat();
  const refresh = useRefresh();
  const trail = useRecord('trails', trailId);
  const isUploaded = useAppSelector((state) => trailId in state.records.tables.trails);
  const efforts = useAppSelector(selectEfforts).filter((effort) => effort.trailId === trailId);
  const best = useAppSelector(selectPersonalBests).get(trailId);
  usePollAfterUpload(isUploaded && trail?.shared === false);
  if (!trail) return <MissingScreen what="trail" />;

  return (
    <Screen title={trail.name} refresh={refresh} action={!trail.shared && <PrivateTrailMenu trail={trail} />}>
      <TrailMap polyline={trail.polyline} />
      <StatRow>
        <Stat label="Best time" value={best ? formatStopwatch(best.elapsedSec) : 'None'} />
        <Stat label="Length" {...format.distance(trail.lengthM)} />
        <Stat label="Times ridden" value={formatNumber(efforts.length)} />
      </StatRow>
      {efforts.length > 0 ? (
        <EffortList efforts={efforts} />
      ) : (
        <EmptyState
          icon="timer-outline"
          title="No times yet"
          message="Ride it from start to end without pausing, and your time shows here."
        />
      )}
      {!isUploaded && <Hint icon="cloud-upload-outline">Your other rides are timed once this trail uploads.</Hint>}
    </Screen>
  );
}

import { router } from 'expo-router';
import type { Activity } from '@bikeskilog/core/api';
import { isTimedOnTrails } from '@bikeskilog/core/trails';
import { useAppSelector } from '../../hooks/useAccount';
import { selectEfforts, type EffortDetails } from '../../store/trailSelectors';
import { Group, Hint, Section } from '../common';
import { EffortRow } from './EffortRow';

function formatLap(effort: EffortDetails, rideEfforts: EffortDetails[]): string | undefined {
  const laps = rideEfforts.filter(({ trailId }) => trailId === effort.trailId);
  return laps.length > 1 ? `Lap ${laps.indexOf(effort) + 1}` : undefined;
}

export function TrailTimes({ activity }: { activity: Activity }) {
  const isUploaded = useAppSelector((state) => activity.id in state.records.tables.activities);
  const efforts = useAppSelector(selectEfforts)
    .filter(({ activityId }) => activityId === activity.id)
    .sort((a, b) => (a.startAt + a.id < b.startAt + b.id ? -1 : 1));
  const awaitsMatching = !isUploaded && activity.trackRef !== null && isTimedOnTrails(activity);
  if (efforts.length === 0 && !awaitsMatching) return null;

  return (
    <Section title="Trail times · only you see these">
      {efforts.length > 0 && (
        <Group>
          {efforts.map((effort) => (
            <EffortRow
              key={effort.id}
              effort={effort}
              title={effort.trail.name}
              detail={formatLap(effort, efforts)}
              onPress={() => router.push(`/trail/${effort.trailId}`)}
            />
          ))}
        </Group>
      )}
      {awaitsMatching && <Hint icon="cloud-upload-outline">This ride is timed on its trails once it uploads.</Hint>}
    </Section>
  );
}

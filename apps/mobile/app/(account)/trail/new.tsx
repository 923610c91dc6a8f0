import { useLocalSearchParams } from 'expo-router';
import { trailInput } from '@bikeskilog/core/api';
import { MissingScreen } from '../../../src/components/common';
import { NewTrailScreen } from '../../../src/components/trails/NewTrailScreen';

const paramsSchema = trailInput.pick({ activityId: true, startAt: true, endAt: true });

export default function NewTrailRoute() {
  const { activityId, startAt, endAt } = useLocalSearchParams();
  const params = paramsSchema.safeParse({ activityId, startAt, endAt }).data;
  return params ? <NewTrailScreen {...params} /> : <MissingScreen what="segment" />;
}

import { useLocalSearchParams } from 'expo-router';
import { TrailScreen } from '../../../../src/components/trails/TrailScreen';

export default function TrailRoute() {
  return <TrailScreen trailId={useLocalSearchParams<{ id: string }>().id} />;
}

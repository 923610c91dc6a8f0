import { useLocalSearchParams } from 'expo-router';
import { RenameTrailScreen } from '../../../../src/components/trails/RenameTrailScreen';

export default function RenameTrailRoute() {
  return <RenameTrailScreen trailId={useLocalSearchParams<{ id: string }>().id} />;
}

import { useLocalSearchParams } from 'expo-router';
import { AssignGearScreen } from '../../src/components/review/AssignGearScreen';

export default function AssignGearRoute() {
  return <AssignGearScreen gearId={useLocalSearchParams<{ gearId?: string }>().gearId} />;
}

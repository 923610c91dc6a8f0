import { useLocalSearchParams } from 'expo-router';
import { PartScreen } from '../../../../src/components/part/PartScreen';

export default function PartRoute() {
  return <PartScreen partId={useLocalSearchParams<{ id: string }>().id} />;
}

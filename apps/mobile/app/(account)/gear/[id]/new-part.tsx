import { useLocalSearchParams } from 'expo-router';
import { AddPartScreen } from '../../../../src/components/part/PartForm';

export default function AddPartRoute() {
  return <AddPartScreen gearId={useLocalSearchParams<{ id: string }>().id} />;
}

import { useLocalSearchParams } from 'expo-router';
import { EditPartScreen } from '../../../../src/components/part/PartForm';

export default function EditPartRoute() {
  return <EditPartScreen partId={useLocalSearchParams<{ id: string }>().id} />;
}

import { useLocalSearchParams } from 'expo-router';
import { EditGearScreen } from '../../../../src/components/gear/GearForm';

export default function EditGearRoute() {
  return <EditGearScreen gearId={useLocalSearchParams<{ id: string }>().id} />;
}

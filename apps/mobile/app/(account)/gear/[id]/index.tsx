import { useLocalSearchParams } from 'expo-router';
import { GearScreen } from '../../../../src/components/gear/GearScreen';

export default function GearRoute() {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return <GearScreen gearId={id} requestedTab={tab} />;
}

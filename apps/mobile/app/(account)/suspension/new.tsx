import { useLocalSearchParams } from 'expo-router';
import { AddSetupScreen } from '../../../src/components/suspension/SetupForm';

export default function AddSetupRoute() {
  return <AddSetupScreen gearId={useLocalSearchParams<{ gearId: string }>().gearId} />;
}

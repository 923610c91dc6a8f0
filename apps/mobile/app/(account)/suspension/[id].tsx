import { useLocalSearchParams } from 'expo-router';
import { EditSetupScreen } from '../../../src/components/suspension/SetupForm';

export default function EditSetupRoute() {
  return <EditSetupScreen setupId={useLocalSearchParams<{ id: string }>().id} />;
}

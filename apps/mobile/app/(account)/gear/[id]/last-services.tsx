import { useLocalSearchParams } from 'expo-router';
import { LastServicesScreen } from '../../../../src/components/review/LastServicesScreen';

export default function LastServicesRoute() {
  return <LastServicesScreen gearId={useLocalSearchParams<{ id: string }>().id} />;
}

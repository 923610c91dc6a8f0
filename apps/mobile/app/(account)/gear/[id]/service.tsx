import { useLocalSearchParams } from 'expo-router';
import { LogServiceScreen } from '../../../../src/components/service/ServiceScreens';

export default function LogServiceRoute() {
  const { id, partId } = useLocalSearchParams<{ id: string; partId?: string }>();
  return <LogServiceScreen gearId={id} partId={partId} />;
}

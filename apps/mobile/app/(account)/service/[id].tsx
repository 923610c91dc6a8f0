import { useLocalSearchParams } from 'expo-router';
import { ServiceRecordScreen } from '../../../src/components/service/ServiceScreens';

export default function ServiceRecordRoute() {
  return <ServiceRecordScreen recordId={useLocalSearchParams<{ id: string }>().id} />;
}

import { useLocalSearchParams } from 'expo-router';
import { SolverScreen } from '../../../../src/components/solver/SolverScreen';

export default function SolverRoute() {
  return <SolverScreen gearId={useLocalSearchParams<{ id: string }>().id} />;
}

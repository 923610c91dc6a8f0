import { useLocalSearchParams } from 'expo-router';
import { GEAR_OF_SPORT, idField, sportField } from '@bikeskilog/core/api';
import { AddGearScreen } from '../../../src/components/gear/GearForm';

export default function AddGearRoute() {
  const parameters = useLocalSearchParams();
  const sport = sportField.catch('ride').parse(parameters.sport);
  return <AddGearScreen type={GEAR_OF_SPORT[sport]} requestedId={idField.safeParse(parameters.id).data} />;
}

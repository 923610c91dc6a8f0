import { useLocalSearchParams } from 'expo-router';
import { GEAR_OF_SPORT, sportField } from '@bikeskilog/core/api';
import { AddGearScreen } from '../../../src/components/gear/GearForm';

export default function AddGearRoute() {
  const sport = sportField.catch('ride').parse(useLocalSearchParams().sport);
  return <AddGearScreen type={GEAR_OF_SPORT[sport]} />;
}

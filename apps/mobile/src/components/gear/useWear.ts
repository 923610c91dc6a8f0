import { useAppSelector, useRecord } from '../../hooks/useAccount';
import { selectWear } from '../../store/wearSelectors';

export const useGearWear = (gearId: string | null | undefined) =>
  useAppSelector((state) => (gearId ? selectWear(state).get(gearId) : undefined));

/** Undefined when the part does not exist or the gear's suspension type hides it. */
export function usePartWear(partId: string) {
  const gearWear = useGearWear(useRecord('parts', partId)?.gearId);
  const partWear = gearWear?.parts.find(({ part }) => part.id === partId);
  return gearWear && partWear && { gearWear, partWear };
}
